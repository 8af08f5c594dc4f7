export { AdminEventListScreen as default } from '@/components/admin/events/AdminEventListScreen';
