/** The body and footer that the form screen and the picker sheet share. */
import type { ReactElement } from 'react';

import { getErrorMessageKey } from '@/components/error-messages';
import { FieldPair, FormSwitchRow, FormTextField } from '@/components/form';
import { Badge, Banner, Button, ListGroup } from '@/design-system';
import type { Customer } from '@/domain/catalog';
import { useTranslation } from '@/i18n';

import { CustomerRow } from './CustomerRow';
import type { CustomerForm } from './use-customer-form';

const MAX_DUPLICATE_ROW_COUNT = 5;

function CustomerInputs({ control, markAsMember }: CustomerForm): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('customers.fields.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('customers.fields.phone')}
        inputMode="tel"
        isOptional
      />
      <ListGroup>
        <FormSwitchRow
          control={control}
          name="memberOfCfug"
          title={t('customers.fields.memberOfCfug')}
          subtitle={t('customers.form.memberHint')}
        />
      </ListGroup>
      <FieldPair>
        <FormTextField
          control={control}
          name="memberNo"
          label={t('customers.fields.memberNo')}
          // Otherwise a forgotten switch would cost the member their price.
          onChange={({ nativeEvent }) => nativeEvent.text !== '' && markAsMember()}
          autoCorrect={false}
          isOptional
        />
        <FormTextField
          control={control}
          name="ward"
          label={t('customers.fields.ward')}
          inputMode="numeric"
          isOptional
        />
      </FieldPair>
      <FormTextField
        control={control}
        name="address"
        label={t('customers.fields.address')}
        autoCapitalize="words"
        isOptional
      />
    </>
  );
}

interface CustomerFormBodyProps {
  form: CustomerForm;
  onSelectDuplicate: (customer: Customer) => void;
}

/** Shows the fields, or the likely duplicates in their place until the user decides. */
export function CustomerFormBody({ form, onSelectDuplicate }: CustomerFormBodyProps): ReactElement {
  const { t } = useTranslation();
  if (form.duplicates.length === 0) return <CustomerInputs {...form} />;
  return (
    <>
      <Banner
        tone="warning"
        icon="account-alert-outline"
        title={t('customers.duplicate.title')}
        message={t('customers.duplicate.message')}
      />
      <ListGroup>
        {form.duplicates.slice(0, MAX_DUPLICATE_ROW_COUNT).map(({ customer, cause }) => (
          <CustomerRow
            key={customer.id}
            customer={customer}
            onPress={() => onSelectDuplicate(customer)}
          >
            <Badge tone="warning" label={t(`customers.duplicate.causes.${cause}`)} />
          </CustomerRow>
        ))}
      </ListGroup>
    </>
  );
}

export function CustomerFormFooter({ form }: { form: CustomerForm }): ReactElement {
  const { t } = useTranslation();
  if (form.duplicates.length > 0) {
    // "Back" takes the position of "Save", so that a double tap cannot skip the warning.
    return (
      <>
        <Button
          variant="secondary"
          label={t('customers.duplicate.saveAnyway')}
          onPress={form.submitAnyway}
        />
        <Button
          icon="pencil-outline"
          label={t('customers.duplicate.back')}
          onPress={form.dismissDuplicates}
        />
      </>
    );
  }
  return (
    <>
      {form.saveError !== null && (
        <Banner tone="danger" message={t(getErrorMessageKey(form.saveError))} />
      )}
      <Button icon="check" label={t('customers.form.save')} onPress={form.submit} />
    </>
  );
}
