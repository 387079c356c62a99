export { AttentionDetailScreen as default } from '@/features/attention';
