import { useCallback, useEffect, useMemo, useState } from 'react';

import type { Bill, BillVoid } from '@/domain/bills';
import { StorageWriteError } from '@/local-db/json-store';
import type { LocalDatabase } from '@/local-db/local-database';
import { createBillDocument, type PaperDocument } from '@/printing';
import { useSettings } from '@/store/app-context';
import { getOfficePaperContext } from '@/store/bill-paper-context';
import { useDatabaseQuery } from '@/store/database-hooks';
import { useOffice } from '@/store/office-context';

export interface Receipt {
  bill: Bill;
  billVoid: BillVoid | null;
  document: PaperDocument;
  /** True when the screen opened because the bill was saved, not from a list. */
  isNew: boolean;
}

export interface ReceiptLayoutProps {
  receipt: Receipt;
  changeDuePaisa: number | null;
}

/** Returns null when the phone does not hold the bill. Records that its receipt has been shown. */
export function useReceipt(billId: string): Receipt | null {
  const { database } = useOffice();
  const [isNew] = useState(() => database.bills.getUnshown()?.id === billId);
  const queryBill = useCallback(({ bills }: LocalDatabase) => bills.get(billId), [billId]);
  const queryVoid = useCallback(({ voids }: LocalDatabase) => voids.find(billId) ?? null, [billId]);
  const bill = useDatabaseQuery(['bills'], queryBill);
  const billVoid = useDatabaseQuery(['voids'], queryVoid);
  const officeContext = useDatabaseQuery(['office'], getOfficePaperContext);
  const settings = useSettings((state) => state);

  useEffect(() => {
    try {
      database.bills.markShown(billId);
    } catch (error) {
      // On a full disk the receipt only opens once more at the next launch.
      if (!(error instanceof StorageWriteError)) throw error;
    }
  }, [database, billId]);

  return useMemo(() => {
    if (bill === undefined) return null;
    const document = createBillDocument(bill, { ...officeContext, billVoid, settings });
    return { bill, billVoid, document, isNew };
  }, [bill, billVoid, officeContext, settings, isNew]);
}
