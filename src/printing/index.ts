export { renderDocumentHtml } from './document-html';
export {
  createBillDocument,
  type BillDocumentOptions,
  type BillPaperContext,
} from './documents/bill-document';
export { createOfficeHeader } from './documents/office-header';
export {
  createPaperLocale,
  formatPaperDate,
  type PaperLocale,
  type PaperSettings,
} from './documents/paper-locale';
export { createRow, type PaperBlock, type PaperDocument } from './paper-document';
export type { PrintFault, PrintJobStatus, PrintOutcome } from './print-outcome';
export { PrintQueue, type PrintQueueOptions } from './print-queue';
