export { CustomerDetailScreen } from './CustomerDetailScreen';
export { CustomerFormScreen } from './CustomerFormScreen';
export { CustomerPickerSheet } from './CustomerPickerSheet';
export { CustomersScreen } from './CustomersScreen';
