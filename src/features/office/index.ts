export { OfficeProfileScreen } from './OfficeProfileScreen';
export { SetupChecklist } from './SetupChecklist';
