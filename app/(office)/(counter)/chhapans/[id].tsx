export { ChhapanDetailScreen as default } from '@/features/chhapans';
