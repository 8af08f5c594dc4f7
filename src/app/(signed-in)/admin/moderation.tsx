export { ModerationScreen as default } from '@/components/admin/moderation/ModerationScreen';
