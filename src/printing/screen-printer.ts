import type { Printer } from '@/services/printer';

/** The fallback for `printerType: 'none'`. The receipt screen shows the bill, so nothing is sent. */
export const screenPrinter: Printer = {
  printJob: () => Promise.resolve(),
  getStatus: () => Promise.resolve('no_printer'),
  printTestPage: () => Promise.resolve(),
};
