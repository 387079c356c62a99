export { ClosingDetailScreen as default } from '@/features/closings';
