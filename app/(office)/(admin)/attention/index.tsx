export { AttentionListScreen as default } from '@/features/attention';
