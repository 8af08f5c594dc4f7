export { AdminZonesScreen as default } from '@/components/admin/zones/AdminZonesScreen';
