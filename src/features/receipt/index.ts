export { printWithFeedback } from './print-feedback';
export { ReceiptScreen } from './ReceiptScreen';
export { subscribeToRepeatSale } from './repeat-sale';
export { useIssueBill } from './use-issue-bill';
