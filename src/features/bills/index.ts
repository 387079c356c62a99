export { getShortBillNumber } from './bill-search';
export { BillHistoryList } from './BillHistoryList';
export { BillRow } from './BillRow';
export { BillsScreen } from './BillsScreen';
export { VoidBillSheet } from './VoidBillSheet';
