export { ScienceScreen as default } from '@/components/admin/science/ScienceScreen';
