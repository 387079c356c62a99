export { OfficeProfileScreen as default } from '@/features/office';
