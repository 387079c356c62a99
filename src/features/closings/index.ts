export { CloseDayScreen } from './CloseDayScreen';
export { ClosingDetailScreen } from './ClosingDetailScreen';
export { ClosingListScreen } from './ClosingListScreen';
