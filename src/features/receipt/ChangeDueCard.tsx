import type { ReactElement } from 'react';

import { TotalsCard } from '@/design-system';
import { useFormatter, useTranslation } from '@/i18n';

import type { ReceiptLayoutProps } from './use-receipt';

export function ChangeDueCard({
  changeDuePaisa,
}: Pick<ReceiptLayoutProps, 'changeDuePaisa'>): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  if (changeDuePaisa === null) return null;
  return <TotalsCard label={t('receipt.changeDue')} amount={formatMoney(changeDuePaisa)} />;
}
