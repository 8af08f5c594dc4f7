export { MyEventsScreen as default } from '@/components/events/MyEventsScreen';
