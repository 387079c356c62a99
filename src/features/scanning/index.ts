export { ScanLogScreen } from './ScanLogScreen';
export { ScanScreen } from './ScanScreen';
