export { ChooseOfficeScreen as default } from '@/features/auth';
