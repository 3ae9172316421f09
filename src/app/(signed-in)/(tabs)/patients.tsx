export { PatientsScreen as default } from '@/components/patients/PatientsScreen';
