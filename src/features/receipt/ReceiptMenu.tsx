import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { ListGroup, ListRow } from '@/design-system';
import { VoidBillSheet } from '@/features/bills';
import { useTranslation } from '@/i18n';
import { renderDocumentHtml } from '@/printing';
import { useServices, useSettings } from '@/store/app-context';
import { usePermission } from '@/store/office-context';
import { showToast } from '@/store/toast.store';

import { SyncStateCaption } from './SyncState';
import type { Receipt } from './use-receipt';

/** The sync state and the less frequent actions, under the paper. */
export function ReceiptMenu({ receipt }: { receipt: Receipt }): ReactElement {
  const { t } = useTranslation();
  const { files } = useServices();
  const canVoid = usePermission('manageOffice');
  const hasPrinter = useSettings(({ printerType }) => printerType !== 'none');
  const [isSharing, setIsSharing] = useState(false);
  const [isVoidSheetOpen, setIsVoidSheetOpen] = useState(false);
  const { bill, billVoid, document } = receipt;

  async function sharePdf(): Promise<void> {
    setIsSharing(true);
    try {
      await files.sharePdf(`${bill.billNo}.pdf`, renderDocumentHtml(document));
    } catch {
      showToast({ tone: 'error', message: t('receipt.shareFailed') });
    }
    setIsSharing(false);
  }

  return (
    <>
      <SyncStateCaption billId={bill.id} />
      <ListGroup>
        <ListRow
          icon="share-variant-outline"
          title={t('receipt.sharePdf')}
          disabled={isSharing}
          onPress={() => void sharePdf()}
        />
        {!hasPrinter && (
          <ListRow
            icon="printer-settings"
            title={t('receipt.setUpPrinter')}
            onPress={() => router.navigate('/printer')}
          />
        )}
        {canVoid && !billVoid && (
          <ListRow
            icon="cancel"
            tone="danger"
            title={t('receipt.voidBill')}
            onPress={() => setIsVoidSheetOpen(true)}
          />
        )}
      </ListGroup>
      <VoidBillSheet
        bill={bill}
        isOpen={isVoidSheetOpen}
        onClose={() => setIsVoidSheetOpen(false)}
      />
    </>
  );
}
