export { OfflineSettingsScreen as default } from '@/components/offline/OfflineSettingsScreen';
