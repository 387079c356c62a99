export { CloseDayScreen as default } from '@/features/closings';
