export { ChhapanDetailScreen } from './ChhapanDetailScreen';
export { ChhapanFormScreen } from './ChhapanFormScreen';
export { ChhapanListScreen } from './ChhapanListScreen';
export { ChhapanPickerSheet } from './ChhapanPickerSheet';
