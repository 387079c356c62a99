export { ChhapanPickerSheet } from './ChhapanPickerSheet';
