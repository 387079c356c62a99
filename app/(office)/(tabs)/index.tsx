export { SellScreen as default } from '@/features/sales';
