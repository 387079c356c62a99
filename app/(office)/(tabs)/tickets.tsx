export { OfficeHeader as default } from '@/components/OfficeHeader';
