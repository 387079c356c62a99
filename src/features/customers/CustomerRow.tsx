import type { ReactElement, ReactNode } from 'react';

import { Avatar, Icon, ListRow } from '@/design-system';
import type { Customer } from '@/domain/catalog';
import { useFormatter, useTranslation } from '@/i18n';

interface CustomerRowProps {
  customer: Customer;
  isSelected?: boolean;
  onPress?: () => void;
  children?: ReactNode;
}

export function CustomerRow({ customer, isSelected, ...props }: CustomerRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDigits } = useFormatter();
  const { memberOfCfug, memberNo, ward, phone, address } = customer;
  const memberLabel = memberNo
    ? t('customers.number', { memberNo: formatDigits(memberNo) })
    : t('customers.member');
  const details = [
    ward && t('customers.wardWithNumber', { ward: formatDigits(ward) }),
    phone ? formatDigits(phone) : address,
  ];
  return (
    <ListRow
      {...props}
      leading={<Avatar name={customer.name} tone={memberOfCfug ? 'primary' : 'neutral'} />}
      title={customer.name}
      subtitle={details.filter(Boolean).join(' · ')}
      value={memberOfCfug ? memberLabel : undefined}
      trailing={isSelected ? <Icon name="check-circle" color="primary" /> : null}
    />
  );
}
