export {
  FormAmountField,
  FormChipGroup,
  FormNumberField,
  FormStepper,
  FormSwitchRow,
  FormTextField,
} from './FormFields';
export {
  createAmountSchema,
  createCountSchema,
  createEmailSchema,
  createOptionalAmountSchema,
  createOptionalTextSchema,
  createQuantitySchema,
  createTextSchema,
} from './schemas';
export { useSchemaForm } from './use-schema-form';
export { createValidationMessage, useValidationText } from './validation-message';
