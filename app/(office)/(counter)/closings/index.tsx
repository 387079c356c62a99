export { ClosingListScreen as default } from '@/features/closings';
