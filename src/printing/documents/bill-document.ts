import { formatAmountInWords } from '@/domain/amount-in-words';
import { convertToBikramSambat, type CalendarTable } from '@/domain/bikram-sambat';
import type { Bill, BillVoid } from '@/domain/bills';
import { getBusinessDate } from '@/domain/business-date';
import type { OfficeFields } from '@/domain/catalog';
import { createPassFromBill } from '@/domain/passes';
import { getShortCode } from '@/domain/qr-payload';

import { createOptionalRow, type PaperBlock, type PaperDocument } from '../paper-document';
import { createSaleLineBlocks, createTicketLineBlocks } from './bill-lines';
import { createOfficeHeader } from './office-header';
import {
  createPaperLocale,
  formatPaperDate,
  type PaperLocale,
  type PaperSettings,
} from './paper-locale';

/** What a bill shows besides its own fields. */
export interface BillPaperContext {
  office: OfficeFields;
  /** PNG bytes. */
  logo: Uint8Array | null;
  calendarTable: CalendarTable;
  billVoid: BillVoid | null;
}

export interface BillDocumentOptions extends BillPaperContext {
  settings: PaperSettings;
  /** 0, the default, is the original; a higher number is stamped COPY. */
  copyNumber?: number;
}

function createStampBlocks(options: BillDocumentOptions, { t }: PaperLocale): PaperBlock[] {
  const { billVoid, copyNumber = 0 } = options;
  const blocks: PaperBlock[] = [];
  if (billVoid) {
    blocks.push(
      { type: 'stamp', text: t('paper.bill.voidStamp') },
      { type: 'row', left: t('paper.bill.voidReason'), right: billVoid.reason },
      { type: 'row', left: t('paper.bill.voidedBy'), right: billVoid.adminName },
    );
  }
  if (copyNumber > 0)
    blocks.push({ type: 'stamp', text: t('paper.bill.copyStamp', { copyNumber }) });
  else if (billVoid) blocks.push({ type: 'divider' });
  return blocks;
}

function createDetailBlocks(bill: Bill, locale: PaperLocale): PaperBlock[] {
  const { t, formatter } = locale;
  const date = formatPaperDate(getBusinessDate(new Date(bill.createdAt)), bill.bsDate, locale);
  const holderRows =
    bill.type === 'sale'
      ? createOptionalRow(t('paper.sale.customer'), bill.customerName)
      : [
          ...createOptionalRow(t('paper.ticket.leadName'), bill.leadName),
          ...createOptionalRow(t('paper.ticket.vehicleNo'), bill.vehicleNo),
        ];
  return [
    { type: 'row', left: t('paper.bill.number'), right: bill.billNo },
    { type: 'row', left: date, right: formatter.formatTime(bill.createdAt) },
    ...holderRows,
    ...createOptionalRow(t('paper.bill.clerk'), bill.clerkName),
  ];
}

function createTotalBlocks(bill: Bill, { t, formatter }: PaperLocale): PaperBlock[] {
  const total = formatter.formatMoney(bill.total);
  const words = formatAmountInWords(bill.total, formatter.language);
  return [
    { type: 'row', left: t('common.labels.total'), right: total, size: 'title', isBold: true },
    { type: 'text', text: t('paper.bill.inWords', { words }), size: 'small' },
    { type: 'row', left: t('common.payment.label'), right: t(`common.payment.${bill.payment}`) },
    ...createOptionalRow(t('paper.bill.paymentReference'), bill.paymentReference),
  ];
}

function createPassBlocks(bill: Bill, table: CalendarTable, locale: PaperLocale): PaperBlock[] {
  const pass = createPassFromBill(bill);
  if (pass === null) return [];
  const { t } = locale;
  const { code, itemKind, validityDate } = pass;
  const isBillDate = validityDate === getBusinessDate(new Date(bill.createdAt));
  const bsDate = isBillDate ? bill.bsDate : convertToBikramSambat(validityDate, table);
  const date = formatPaperDate(validityDate, bsDate, locale);
  const title = t(`paper.pass.${itemKind}.title`);
  return [
    { type: 'divider' },
    { type: 'text', text: title, size: 'large', isBold: true, align: 'center' },
    { type: 'qr', payload: code, label: t('paper.pass.qrLabel', { title }) },
    { type: 'text', text: getShortCode(code), size: 'title', isBold: true, align: 'center' },
    { type: 'text', text: t(`paper.pass.${itemKind}.validity`, { date }), align: 'center' },
    { type: 'text', text: code, size: 'small', align: 'center' },
  ];
}

/** A voided bill has no QR code, since a checkpoint that has not synced would admit it. */
export function createBillDocument(bill: Bill, options: BillDocumentOptions): PaperDocument {
  const { office, logo, calendarTable, billVoid, settings } = options;
  const locale = createPaperLocale(settings, calendarTable);
  const lineBlocks =
    bill.type === 'sale'
      ? createSaleLineBlocks(bill.lines, locale)
      : createTicketLineBlocks(bill, locale);
  return {
    title: bill.billNo,
    language: settings.language,
    blocks: [
      ...createOfficeHeader(office, logo, locale.t),
      ...createStampBlocks(options, locale),
      ...createDetailBlocks(bill, locale),
      { type: 'divider' },
      ...lineBlocks,
      { type: 'divider' },
      ...createTotalBlocks(bill, locale),
      ...(billVoid ? [] : createPassBlocks(bill, calendarTable, locale)),
    ],
  };
}
