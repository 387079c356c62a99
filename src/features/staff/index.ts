export { InviteStaffScreen } from './InviteStaffScreen';
export { StaffListScreen } from './StaffListScreen';
export { StaffMemberScreen } from './StaffMemberScreen';
