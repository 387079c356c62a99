export { InviteStaffScreen as default } from '@/features/staff';
