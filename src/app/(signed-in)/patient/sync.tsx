export { SyncScreen as default } from '@/components/patients/sync/SyncScreen';
