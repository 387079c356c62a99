import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { goBack } from '@/components/navigation';
import { Button, IconButton, Screen, StateView } from '@/design-system';
import { useTranslation } from '@/i18n';
import { usePermission } from '@/store/office-context';

import { useCustomerIndex } from './customer-hooks';
import { CustomerSearchList } from './CustomerSearchList';

function openImport(): void {
  router.navigate('/member-import');
}

export function CustomersScreen(): ReactElement {
  const { t } = useTranslation();
  const canImport = usePermission('manageOffice');
  const index = useCustomerIndex();
  const customerCount = index?.length ?? 0;
  const isEmpty = index?.length === 0;
  const [queryText, setQueryText] = useState('');
  const importAction = {
    icon: 'file-upload-outline',
    label: t('customers.import'),
    onPress: openImport,
  } as const;

  return (
    <Screen
      title={t('customers.title')}
      subtitle={customerCount > 0 ? t('common.counts.people', { count: customerCount }) : undefined}
      onBack={goBack}
      actions={canImport && customerCount > 0 && <IconButton {...importAction} />}
      body={isEmpty ? 'scroll' : 'list'}
      footer={
        <>
          {canImport && isEmpty && <Button variant="secondary" {...importAction} />}
          <Button
            icon="account-plus-outline"
            label={t('customers.add')}
            onPress={() => router.navigate({ pathname: '/customer-form', params: { queryText } })}
          />
        </>
      }
    >
      <CustomerSearchList
        queryText={queryText}
        onQueryChange={setQueryText}
        onSelect={({ id }) => router.navigate(`/customers/${id}`)}
        emptyState={
          <StateView
            icon="account-group-outline"
            title={t('customers.empty.title')}
            message={t(canImport ? 'customers.empty.adminMessage' : 'customers.empty.message')}
          />
        }
      />
    </Screen>
  );
}
