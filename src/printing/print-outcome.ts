import type { PrinterFault } from '@/services/printer';

/** `app_error` is a failure on the phone, such as a full disk or fonts that did not load. */
export type PrintFault = PrinterFault | 'app_error';

/** `shown` means that no printer is set up, so the screen stands in for the paper. */
export type PrintOutcome =
  { state: 'printed' } | { state: 'shown' } | { state: 'failed'; fault: PrintFault };

/** `printing` includes waiting for an earlier job. */
export type PrintJobStatus = { state: 'printing' } | PrintOutcome;
