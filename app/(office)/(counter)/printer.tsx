export { PrinterScreen as default } from '@/features/printers';
