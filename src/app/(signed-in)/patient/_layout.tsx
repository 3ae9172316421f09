export { PatientNavigator as default } from '@/components/patients/PatientNavigator';
