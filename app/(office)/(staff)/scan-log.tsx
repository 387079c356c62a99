export { ScanLogScreen as default } from '@/features/scanning';
