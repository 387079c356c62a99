export { PairPrinterScreen as default } from '@/features/printers';
