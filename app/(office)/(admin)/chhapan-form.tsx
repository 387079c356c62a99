export { ChhapanFormScreen as default } from '@/features/chhapans';
