export { HomeMapScreen as default } from '@/components/map/HomeMapScreen';
