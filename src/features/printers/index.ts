export { detectBuiltInPrinter } from './detect-built-in-printer';
export { PairPrinterScreen } from './PairPrinterScreen';
export { PrinterScreen } from './PrinterScreen';
