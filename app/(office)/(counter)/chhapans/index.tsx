export { ChhapanListScreen as default } from '@/features/chhapans';
