import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { IconButton, ListGroup, ListRow, Sheet } from '@/design-system';
import { VoidBillSheet } from '@/features/bills';
import { useTranslation } from '@/i18n';
import { renderDocumentHtml } from '@/printing';
import { useHasPrinter, useServices } from '@/store/app-context';
import { usePermission } from '@/store/office-context';
import { showToast } from '@/store/toast.store';

import { SyncStateCaption } from './SyncState';
import type { Receipt } from './use-receipt';

/** A button that opens the sync state and the less frequent actions. */
export function ReceiptMenu({ receipt }: { receipt: Receipt }): ReactElement {
  const { t } = useTranslation();
  const { files } = useServices();
  const canVoid = usePermission('manageOffice');
  const hasPrinter = useHasPrinter();
  const [openSheet, setOpenSheet] = useState<'menu' | 'void' | null>(null);
  const { bill, billVoid, document } = receipt;
  const closeSheet = (): void => setOpenSheet(null);

  function sharePdf(): void {
    closeSheet();
    files
      .sharePdf(`${bill.billNo}.pdf`, renderDocumentHtml(document))
      .catch(() => showToast({ tone: 'error', message: t('receipt.shareFailed') }));
  }

  function openPrinterSettings(): void {
    closeSheet();
    router.navigate('/printer');
  }

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        variant="outline"
        label={t('receipt.moreActions')}
        onPress={() => setOpenSheet('menu')}
      />
      <Sheet isOpen={openSheet === 'menu'} onClose={closeSheet} title={t('receipt.moreActions')}>
        <ListGroup>
          <ListRow icon="share-variant-outline" title={t('receipt.sharePdf')} onPress={sharePdf} />
          {!hasPrinter && (
            <ListRow
              icon="printer-settings"
              title={t('receipt.setUpPrinter')}
              onPress={openPrinterSettings}
            />
          )}
          {canVoid && !billVoid && (
            <ListRow
              icon="cancel"
              tone="danger"
              title={t('receipt.voidBill')}
              onPress={() => setOpenSheet('void')}
            />
          )}
        </ListGroup>
        <SyncStateCaption billId={bill.id} />
      </Sheet>
      <VoidBillSheet bill={bill} isOpen={openSheet === 'void'} onClose={closeSheet} />
    </>
  );
}
