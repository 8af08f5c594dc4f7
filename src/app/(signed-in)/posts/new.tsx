export { ComposerScreen as default } from '@/components/community/ComposerScreen';
