import { router } from 'expo-router';
import { type ReactElement, useCallback } from 'react';

import { trySave } from '@/components/error-messages';
import { Badge, KindIcon, ListRow, Row } from '@/design-system';
import type { Bill } from '@/domain/bills';
import { getPartySize } from '@/domain/ticket';
import { type Formatter, type Translator, useFormatter, useTranslation } from '@/i18n';
import type { LocalDatabase } from '@/local-db/local-database';
import { useDatabaseQuery } from '@/store/database-hooks';
import { useOffice } from '@/store/office-context';

import { getHolderName, getShortBillNumber } from './bill-search';
import { type BillStatus, getBillStatus, type ListedBill } from './listed-bills';

const ICON_SIZE = 44;

function describeQuantities(bill: Bill, t: Translator, { formatQuantity }: Formatter): string {
  if (bill.type === 'ticket') return t('common.counts.people', { count: getPartySize(bill) });
  return bill.lines.map((line) => formatQuantity(line.qtyThousandths, line.unit)).join(', ');
}

function StatusBadges({ isVoided, isUnprinted, syncState }: BillStatus): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="xs" wraps>
      {isVoided && <Badge tone="danger" icon="cancel" label={t('bills.filters.voided')} />}
      {syncState === 'pending' && (
        <Badge tone="warning" icon="cloud-upload-outline" label={t('bills.filters.unsent')} />
      )}
      {syncState === 'conflict' && (
        <Badge tone="danger" icon="cloud-alert-outline" label={t('bills.rejected')} />
      )}
      {isUnprinted && <Badge icon="printer-off-outline" label={t('bills.filters.unprinted')} />}
    </Row>
  );
}

interface BillRowProps extends ListedBill {
  /** False shows the bill without opening its receipt. */
  isPressable?: boolean;
}

/** A row of a `ListGroup` or `CardList` that opens the bill's receipt. */
export function BillRow({ bill, serverBill, isPressable = true }: BillRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { database } = useOffice();
  const status = useDatabaseQuery(
    ['voids', 'outbox'],
    useCallback(
      (localDatabase: LocalDatabase) => getBillStatus(localDatabase, { bill, serverBill }),
      [bill, serverBill],
    ),
  );

  function openReceipt(): void {
    // The receipt reads the local database, which may have pruned this bill.
    const rows = serverBill && { bills: [serverBill.bill], voids: serverBill.voids };
    if (rows && !trySave(t, () => database.storeServerRows(rows))) return;
    router.navigate(`/receipt/${bill.id}`);
  }

  const items = bill.type === 'ticket' ? [bill] : bill.lines;
  const subtitleLines = [
    [describeQuantities(bill, t, formatter), getHolderName(bill)],
    [getShortBillNumber(bill.billNo), formatter.formatTime(bill.createdAt)],
  ];
  const hasBadges = status.isVoided || status.isUnprinted || status.syncState !== 'synced';
  return (
    <ListRow
      leading={items[0] && <KindIcon kind={items[0].kind} size={ICON_SIZE} />}
      title={items.map(formatter.formatName).join(', ')}
      subtitle={subtitleLines.map((parts) => parts.filter(Boolean).join(' · ')).join('\n')}
      value={formatter.formatMoneyCompact(bill.total)}
      trailing={null}
      onPress={isPressable ? openReceipt : undefined}
    >
      {hasBadges && <StatusBadges {...status} />}
    </ListRow>
  );
}
