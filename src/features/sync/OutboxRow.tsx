import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { type IconName, ListRow, Text } from '@/design-system';
import type { Formatter, Translator } from '@/i18n';
import { useFormatter, useTranslation } from '@/i18n';
import { getAuthorUid, type OutboxEntry } from '@/local-db/outbox-entry';
import { type OfficeContainer, useOffice, usePermission } from '@/store/office-context';
import { canUpload } from '@/sync/upload-permission';

const ICONS: Record<OutboxEntry['type'], IconName> = {
  bill: 'receipt-text-outline',
  void: 'receipt-text-remove-outline',
  scan: 'qrcode-scan',
  closing: 'cash-check',
  edit: 'pencil-outline',
};

export function OutboxRow({ entry }: { entry: OutboxEntry }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const office = useOffice();
  const isRejected = entry.syncState === 'conflict';
  const explanation = getExplanation(entry, office, t);
  // A guard on a shared phone sees that a bill waits, but not its amount.
  const bill = usePermission('sell') && entry.type === 'bill' ? entry.data : null;

  return (
    <ListRow
      icon={ICONS[entry.type]}
      tone={isRejected ? 'danger' : 'warning'}
      title={getTitle(entry, t)}
      subtitle={getSubtitle(entry, formatter)}
      value={bill ? formatter.formatMoneyCompact(bill.total) : undefined}
      onPress={bill ? () => router.push(`/receipt/${bill.id}`) : undefined}
    >
      {explanation && (
        <Text preset="caption" color={isRejected ? 'danger' : 'muted'}>
          {explanation}
        </Text>
      )}
    </ListRow>
  );
}

function getTitle(entry: OutboxEntry, t: Translator): string {
  if (entry.type === 'bill') return t(`sync.records.${entry.data.type}`);
  if (entry.type === 'edit') return t(`sync.edits.${entry.data.entityType}`);
  return t(`sync.records.${entry.type}`);
}

function getSubtitle(entry: OutboxEntry, { formatDateTime }: Formatter): string {
  const time = formatDateTime(entry.type === 'scan' ? entry.data.at : entry.data.createdAt);
  return entry.type === 'bill' ? `${entry.data.billNo}\n${time}` : time;
}

function getExplanation(
  entry: OutboxEntry,
  { session, database }: OfficeContainer,
  t: Translator,
): string | null {
  const name = database.staff.get(getAuthorUid(entry))?.name ?? t('sync.unknownAuthor');
  const isBlockedByRole = entry.syncState === 'pending' && !canUpload(session.staff.role, entry);
  const reason = isBlockedByRole ? 'uploader_role' : entry.reason;
  return reason && t(`sync.reasons.${reason}`, { name });
}
