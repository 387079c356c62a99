export { MemberImportScreen as default } from '@/features/member-import';
