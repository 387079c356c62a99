export { getChangedFields } from './changed-fields';
export { FieldPair } from './FieldPair';
export {
  FormAmountField,
  FormChipGroup,
  FormNumberField,
  FormStepper,
  FormSwitchRow,
  FormTextField,
} from './FormFields';
export { FormScreen } from './FormScreen';
export { removeGrouping } from './input-text';
export {
  createAmountSchema,
  createCountSchema,
  createEmailSchema,
  createOptionalAmountSchema,
  createOptionalTextSchema,
  createQuantitySchema,
  createTextSchema,
} from './schemas';
export { type EntityForm, useEntityForm } from './use-entity-form';
export { useSchemaForm } from './use-schema-form';
export { createValidationMessage, useValidationText } from './validation-message';
