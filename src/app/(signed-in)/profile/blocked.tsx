export { BlockedUsersScreen as default } from '@/components/community/BlockedUsersScreen';
