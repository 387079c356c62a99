import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { goBack } from '@/components/navigation';
import { NotFoundScreen } from '@/components/NotFoundScreen';
import {
  Avatar,
  Badge,
  Card,
  Column,
  Divider,
  IconButton,
  KeyValueRow,
  Row,
  Screen,
  Text,
} from '@/design-system';
import type { Customer } from '@/domain/catalog';
import { BillHistoryList } from '@/features/bills';
import { useFormatter, useTranslation } from '@/i18n';

import { useCustomer } from './customer-hooks';

const DETAIL_FIELDS = ['memberNo', 'ward', 'phone', 'address'] as const;

function CustomerCard({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation();
  const { formatDigits } = useFormatter();
  const tone = customer.memberOfCfug ? 'primary' : 'neutral';
  const details = DETAIL_FIELDS.flatMap((field) => {
    const value = customer[field];
    const label = t(`customers.fields.${field}`);
    return value ? [<KeyValueRow key={field} label={label} value={formatDigits(value)} />] : [];
  });
  return (
    <Card>
      <Row>
        <Avatar name={customer.name} tone={tone} size={64} />
        <Column fills gap="xs">
          <Text preset="title">{customer.name}</Text>
          <Badge
            tone={tone}
            icon={customer.memberOfCfug ? 'check-decagram' : undefined}
            label={t(customer.memberOfCfug ? 'customers.member' : 'customers.nonMember')}
          />
        </Column>
      </Row>
      {details.length > 0 && (
        <>
          <Divider />
          <Column gap="sm">{details}</Column>
        </>
      )}
    </Card>
  );
}

export function CustomerDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const customer = useCustomer(id);
  if (!customer) return <NotFoundScreen title={t('customers.detail.title')} />;
  return (
    <Screen
      title={t('customers.detail.title')}
      onBack={goBack}
      actions={
        <IconButton
          icon="pencil-outline"
          label={t('common.actions.edit')}
          onPress={() => router.navigate({ pathname: '/customer-form', params: { id } })}
        />
      }
      body="list"
    >
      <BillHistoryList
        filter={{ customerId: id }}
        header={<CustomerCard customer={customer} />}
        emptyMessage={t('customers.detail.noSales')}
      />
    </Screen>
  );
}
