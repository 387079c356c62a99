export { ProductFormScreen as default } from '@/features/price-list';
