export { CreateOfficeScreen as default } from '@/features/auth';
