import type { ReactElement } from 'react';

import { ChipGroup } from '@/design-system';
import type { PaymentMethod } from '@/domain/bills';
import { useTranslation } from '@/i18n';

interface PaymentMethodChipsProps {
  value: PaymentMethod;
  onChange: (value: PaymentMethod) => void;
}

export function PaymentMethodChips(props: PaymentMethodChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipGroup<PaymentMethod>
      {...props}
      label={t('common.payment.label')}
      options={[
        { value: 'cash', label: t('common.payment.cash'), icon: 'cash' },
        { value: 'digital', label: t('common.payment.digital'), icon: 'cellphone' },
      ]}
    />
  );
}
