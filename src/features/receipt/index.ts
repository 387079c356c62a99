export { printWithFeedback } from './print-feedback';
export { useIssueBill } from './use-issue-bill';
