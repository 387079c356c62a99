import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ShortcutRow } from '@/design-system';
import { getSequenceText } from '@/domain/bill-number';
import { useFormatter, useTranslation } from '@/i18n';
import { useDatabaseQuery } from '@/store/database-hooks';
import { queryLastBill } from '@/store/home-queries';

export function LastBillRow(): ReactElement | null {
  const { t } = useTranslation();
  const { formatDigits, formatMoney } = useFormatter();
  const lastBill = useDatabaseQuery(['bills', 'voids'], queryLastBill);
  if (lastBill === null) return null;
  const { bill, isVoided } = lastBill;
  return (
    <ShortcutRow
      icon="receipt-text-outline"
      title={t('sales.lastBill', { sequence: formatDigits(getSequenceText(bill.billNo)) })}
      detail={isVoided ? t('receipt.voided') : formatMoney(bill.total)}
      onPress={() => router.navigate(`/receipt/${bill.id}`)}
    />
  );
}
