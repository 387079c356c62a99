export { detectBuiltInPrinter } from './detect-built-in-printer';
export { PairPrinterScreen } from './screens/PairPrinterScreen';
export { PrinterScreen } from './screens/PrinterScreen';
