export { StaffMemberScreen as default } from '@/features/staff';
