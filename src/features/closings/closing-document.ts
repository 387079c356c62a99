import { formatAmountInWords } from '@/domain/amount-in-words';
import { convertToBikramSambat } from '@/domain/bikram-sambat';
import { getBusinessDate } from '@/domain/business-date';
import {
  calculateBanknoteTotal,
  calculateCashDifference,
  calculateExpectedCash,
  type Closing,
} from '@/domain/closings';
import {
  type BillPaperContext,
  createOfficeHeader,
  createPaperLocale,
  createRow,
  formatPaperDate,
  type PaperBlock,
  type PaperDocument,
  type PaperLocale,
  type PaperSettings,
} from '@/printing';

import { createBillRows, describeLateVoids } from './closing-text';

const DIVIDER: PaperBlock = { type: 'divider' };

function createCashBlocks(closing: Closing, { t, formatter }: PaperLocale): PaperBlock[] {
  const { formatAmount, formatCount, formatMoney, language } = formatter;
  const { balance, amount } = calculateCashDifference(closing);
  const words = formatAmountInWords(closing.countedCash, language);
  return [
    createRow(t('closings.fields.openingCash'), formatAmount(closing.openingCash)),
    createRow(t('closings.fields.cashSales'), formatAmount(closing.cashTotal)),
    createRow(t('closings.fields.expectedCash'), formatMoney(calculateExpectedCash(closing)), true),
    DIVIDER,
    ...closing.banknotes.map((banknote) =>
      createRow(
        `${formatCount(banknote.denomination)} × ${formatCount(banknote.count)}`,
        formatAmount(calculateBanknoteTotal([banknote])),
      ),
    ),
    createRow(t('closings.fields.countedCash'), formatMoney(closing.countedCash), true),
    { type: 'text', text: t('paper.bill.inWords', { words }), size: 'small' },
    { type: 'stamp', text: t(`closings.balance.${balance}`, { amount: formatMoney(amount) }) },
  ];
}

/** The slip that the clerk and the person who takes the cash both sign. */
export function createClosingDocument(
  closing: Closing,
  { office, logo, calendarTable }: Omit<BillPaperContext, 'billVoid'>,
  settings: PaperSettings,
): PaperDocument {
  const locale = createPaperLocale(settings, calendarTable);
  const { t, formatter } = locale;
  const date = getBusinessDate(new Date(closing.createdAt));
  const lateVoidText = describeLateVoids(closing, t, formatter);
  const lateVoidBlocks: PaperBlock[] = lateVoidText
    ? [{ type: 'text', text: lateVoidText, size: 'small' }]
    : [];
  return {
    title: t('closings.slip.title'),
    language: settings.language,
    blocks: [
      ...createOfficeHeader(office, logo, t),
      {
        type: 'text',
        text: t('closings.slip.title'),
        size: 'large',
        isBold: true,
        align: 'center',
      },
      createRow(
        formatPaperDate(date, convertToBikramSambat(date, calendarTable), locale),
        formatter.formatTime(closing.createdAt),
      ),
      createRow(t('paper.bill.clerk'), closing.clerkName),
      createRow(t('closings.fields.phone'), closing.deviceShort),
      DIVIDER,
      ...createCashBlocks(closing, locale),
      createRow(t('closings.fields.digitalSales'), formatter.formatAmount(closing.digitalTotal)),
      createRow(
        t('closings.fields.totalSales'),
        formatter.formatAmount(closing.cashTotal + closing.digitalTotal),
      ),
      ...createBillRows(closing, t, formatter).map(({ label, value }) => createRow(label, value)),
      ...lateVoidBlocks,
      { type: 'signature', label: t('closings.slip.handedOverBy') },
      { type: 'signature', label: t('closings.slip.receivedBy') },
    ],
  };
}
