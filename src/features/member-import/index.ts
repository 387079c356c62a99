export { MemberImportScreen } from './MemberImportScreen';
