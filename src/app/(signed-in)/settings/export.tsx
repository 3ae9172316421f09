export { ExportDataScreen as default } from '@/components/account/ExportDataScreen';
