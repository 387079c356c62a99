import type { ReactElement, ReactNode } from 'react';

import { Avatar, Icon, ListRow } from '@/design-system';
import type { Customer } from '@/domain/catalog';
import { type Formatter, type Translator, useFormatter, useTranslation } from '@/i18n';

/** What tells apart customers with one name: `Member 214 · Ward 5 · 9845012345`. */
function describeCustomer(
  { memberOfCfug, memberNo, ward, phone, address }: Customer,
  t: Translator,
  { formatDigits }: Formatter,
): string {
  const details = [
    memberOfCfug &&
      (memberNo
        ? t('customers.memberWithNumber', { memberNo: formatDigits(memberNo) })
        : t('customers.member')),
    ward && t('customers.wardWithNumber', { ward: formatDigits(ward) }),
    phone ? formatDigits(phone) : address,
  ];
  return details.filter(Boolean).join(' · ');
}

interface CustomerRowProps {
  customer: Customer;
  isSelected?: boolean;
  onPress?: () => void;
  children?: ReactNode;
}

export function CustomerRow({ customer, isSelected, ...props }: CustomerRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <ListRow
      {...props}
      leading={<Avatar name={customer.name} tone={customer.memberOfCfug ? 'primary' : 'neutral'} />}
      title={customer.name}
      subtitle={describeCustomer(customer, t, formatter)}
      trailing={isSelected ? <Icon name="check-circle" color="primary" /> : undefined}
    />
  );
}
