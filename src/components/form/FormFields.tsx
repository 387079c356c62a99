import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import {
  ChipGroup,
  type ChipGroupProps,
  Field,
  Stepper,
  type StepperProps,
  SwitchRow,
  type SwitchRowProps,
  TextField,
  type TextFieldProps,
} from '@/design-system';
import { useFormatter, useTranslation } from '@/i18n';

import { useValidationText } from './validation-message';

interface BindingProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

type BoundProp = 'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref';

interface FormTextFieldProps<Values extends FieldValues, Output>
  extends BindingProps<Values, Output>, Omit<TextFieldProps, BoundProp> {
  /** Shows "Optional" as the placeholder. */
  isOptional?: boolean;
}

function useTextBinding<Values extends FieldValues, Output>(
  binding: BindingProps<Values, Output>,
): Pick<StepperProps, BoundProp> {
  const { field, fieldState } = useController(binding);
  const error = useValidationText(fieldState.error?.message);
  const { value, onChange, onBlur, ref } = field;
  return { value, onChangeText: onChange, onBlur, ref, error };
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  isOptional = false,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const binding = useTextBinding({ control, name });
  return (
    <TextField
      placeholder={isOptional ? t('common.labels.optional') : undefined}
      {...props}
      {...binding}
    />
  );
}

/** A text field with the number pad. */
export function FormNumberField<Values extends FieldValues, Output>({
  allowsDecimals = false,
  ...props
}: FormTextFieldProps<Values, Output> & { allowsDecimals?: boolean }): ReactElement {
  return (
    <FormTextField
      inputMode={allowsDecimals ? 'decimal' : 'numeric'}
      selectTextOnFocus
      {...props}
    />
  );
}

export function FormAmountField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return <FormNumberField allowsDecimals prefix={t('common.currency')} {...props} />;
}

/** The field's value is text; parse it with `createCountSchema` or `createQuantitySchema`. */
export function FormStepper<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BindingProps<Values, Output> & Omit<StepperProps, BoundProp | 'numberingSystem'>): ReactElement {
  const { numberingSystem } = useFormatter();
  const binding = useTextBinding({ control, name });
  return <Stepper {...props} {...binding} numberingSystem={numberingSystem} />;
}

/** Place it in a `ListGroup`. */
export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BindingProps<Values, Output> & Omit<SwitchRowProps, 'value' | 'onValueChange'>): ReactElement {
  const { field } = useController({ control, name });
  return <SwitchRow {...props} value={field.value} onValueChange={field.onChange} />;
}

interface FormChipGroupProps<Values extends FieldValues, Output, Value>
  extends BindingProps<Values, Output>, Omit<ChipGroupProps<Value>, 'value' | 'onChange'> {
  hint?: string;
  isLabelHidden?: boolean;
  /** Called after the field has taken `value`. */
  onChange?: (value: Value) => void;
}

export function FormChipGroup<
  Values extends FieldValues,
  Output,
  Value extends string | number | boolean,
>({
  control,
  name,
  hint,
  isLabelHidden = false,
  onChange,
  ...props
}: FormChipGroupProps<Values, Output, Value>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const error = useValidationText(fieldState.error?.message);
  return (
    <Field label={isLabelHidden ? undefined : props.label} hint={hint} error={error}>
      <ChipGroup<Value>
        {...props}
        value={field.value}
        onChange={(value) => {
          field.onChange(value);
          onChange?.(value);
        }}
      />
    </Field>
  );
}
