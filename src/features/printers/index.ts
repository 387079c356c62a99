export { detectBuiltInPrinter } from './detect-built-in-printer';
export { usePrinterName } from './hooks/use-printer-name';
export { PairPrinterScreen } from './screens/PairPrinterScreen';
export { PrinterScreen } from './screens/PrinterScreen';
