import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { goBack, useDiscardGuard } from '@/components/navigation';
import { NotFoundScreen } from '@/components/NotFoundScreen';
import { Screen } from '@/design-system';
import type { Customer } from '@/domain/catalog';
import { useTranslation } from '@/i18n';
import { showToast } from '@/store/toast.store';

import { useCustomer } from './customer-hooks';
import { CustomerFormBody, CustomerFormFooter } from './CustomerFormParts';
import { useCustomerForm } from './use-customer-form';

export function CustomerFormScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, queryText } = useLocalSearchParams<{ id?: string; queryText?: string }>();
  const customer = useCustomer(id);
  if (id && !customer) return <NotFoundScreen title={t('customers.detail.title')} />;
  return <CustomerEditor customer={customer} queryText={queryText} />;
}

function CustomerEditor(props: { customer?: Customer; queryText?: string }): ReactElement {
  const { t } = useTranslation();
  const form = useCustomerForm({ ...props, onSaved: leaveForm });
  const allowLeaving = useDiscardGuard(form.isDirty);

  function leaveForm({ id }: Customer): void {
    allowLeaving();
    showToast({ tone: 'success', message: t('customers.form.saved') });
    if (props.customer) goBack();
    else router.replace(`/customers/${id}`);
  }

  return (
    <Screen
      title={t(props.customer ? 'customers.form.editTitle' : 'customers.form.addTitle')}
      onBack={goBack}
      footer={<CustomerFormFooter form={form} />}
    >
      <CustomerFormBody
        form={form}
        onSelectDuplicate={({ id }) => router.push(`/customers/${id}`)}
      />
    </Screen>
  );
}
