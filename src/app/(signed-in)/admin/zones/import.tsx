export { ZoneImportScreen as default } from '@/components/admin/zones/import/ZoneImportScreen';
