import { router } from 'expo-router';
import { type ReactElement, useCallback } from 'react';

import { Button } from '@/design-system';
import type { Bill } from '@/domain/bills';
import { useFormatter, useTranslation } from '@/i18n';
import type { LocalDatabase } from '@/local-db/local-database';
import { useDatabaseQuery } from '@/store/database-hooks';

import { requestRepeatSale } from './repeat-sale';

/** A longer product name would wrap the button onto more lines. */
const MAX_LABEL_NAME_LENGTH = 16;

/** Returns to the tab that issues this type of bill. */
export function goHome(bill: Bill): void {
  router.dismissTo(bill.type === 'ticket' ? '/tickets' : '/');
}

/** Starts another bill for the same product or ticket type, if it is still on sale. */
export function NextBillButton({ bill }: { bill: Bill }): ReactElement {
  const { t } = useTranslation();
  const { formatName } = useFormatter();
  const queryActiveItem = useCallback(
    ({ products, ticketTypes }: LocalDatabase) => {
      const item =
        bill.type === 'ticket'
          ? ticketTypes.get(bill.typeId)
          : products.get(bill.lines[0]?.productId ?? '');
      return item?.active ? item : undefined;
    },
    [bill],
  );
  const item = useDatabaseQuery(['product', 'ticketType'], queryActiveItem);

  function getLabel(): string {
    if (bill.type === 'ticket') return t('receipt.issueAnother');
    if (item === undefined) return t('receipt.newSale');
    const name = formatName(item);
    return name.length > MAX_LABEL_NAME_LENGTH
      ? t('receipt.sellSameAgain')
      : t('receipt.sellAgain', { name });
  }

  function startNextBill(): void {
    if (item && bill.type === 'ticket') {
      router.replace(`/issue-ticket/${item.id}`);
      return;
    }
    goHome(bill);
    if (item) requestRepeatSale(item.id);
  }

  return <Button icon="plus" label={getLabel()} onPress={startNextBill} />;
}
