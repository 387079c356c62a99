import { convertToBikramSambat } from '@/domain/bikram-sambat';
import type { Report } from '@/domain/report';
import { PARTY_BANDS } from '@/domain/report-rows';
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

import { describeGap, type ReportGap } from './report-gaps';
import { formatItemVolume, formatPaymentSplit } from './report-text';

export interface DaySummaryContext extends Omit<BillPaperContext, 'billVoid'> {
  settings: PaperSettings;
  /** Null when the report covers the whole office. */
  clerkName: string | null;
  gaps: ReportGap[];
  printedAt: Date;
}

function createEntry(name: string, amount: string, note: string): PaperBlock[] {
  return [createRow(name, amount, true), createNote(note)];
}

function createNote(text: string): PaperBlock {
  return { type: 'text', text, size: 'small' };
}

function createSection(title: string, blocks: PaperBlock[]): PaperBlock[] {
  if (blocks.length === 0) return [];
  return [
    { type: 'divider' },
    { type: 'text', text: title, isBold: true, align: 'center' },
    ...blocks,
  ];
}

function createBreakdown({ items, visitors, clerks }: Report, locale: PaperLocale): PaperBlock[] {
  const { t } = locale;
  const { formatAmount, formatCount, formatName } = locale.formatter;
  return [
    ...createSection(
      t('reports.sections.items'),
      items.flatMap((item) =>
        createEntry(
          formatName(item),
          formatAmount(item.total),
          `${formatItemVolume(item, locale)} · ${formatPaymentSplit(item, locale)}`,
        ),
      ),
    ),
    ...createSection(
      t('reports.sections.visitors'),
      PARTY_BANDS.filter((band) => visitors[band] > 0).map((band) =>
        createRow(t(`reports.bands.${band}`), formatCount(visitors[band])),
      ),
    ),
    ...createSection(
      t('reports.sections.clerks'),
      clerks.flatMap((clerk) => {
        const billsText = t('common.counts.bills', { count: clerk.billCount });
        const note = `${billsText} · ${formatPaymentSplit(clerk, locale)}`;
        return createEntry(clerk.name, formatAmount(clerk.total), note);
      }),
    ),
  ];
}

function createVoidSection(report: Report, { t, formatter }: PaperLocale): PaperBlock[] {
  const blocks = report.voidedBills.flatMap((bill) => [
    createRow(bill.billNo, formatter.formatAmount(bill.total)),
    createNote(bill.reason),
  ]);
  const unlistedCount = report.voidCount - report.voidedBills.length;
  if (unlistedCount > 0) {
    blocks.push(createNote(t('reports.voids.unlisted', { count: unlistedCount })));
  }
  return createSection(t('reports.paper.voids'), blocks);
}

export function createDaySummaryDocument(
  report: Report,
  { office, logo, calendarTable, settings, clerkName, gaps, printedAt }: DaySummaryContext,
): PaperDocument {
  const locale = createPaperLocale(settings, calendarTable);
  const { t, formatter } = locale;
  const { takings } = report;
  const date = report.range.startDate;
  const title = t('reports.paper.title');
  const dateText = formatPaperDate(date, convertToBikramSambat(date, calendarTable), locale);
  const printedText = t('reports.paper.printedAt', { time: formatter.formatDateTime(printedAt) });

  return {
    title: `${title} ${date}`,
    language: settings.language,
    blocks: [
      ...createOfficeHeader(office, logo, t),
      { type: 'text', text: title, size: 'large', isBold: true, align: 'center' },
      { type: 'text', text: dateText, align: 'center' },
      { type: 'text', text: clerkName ?? t('reports.scope.office'), align: 'center' },
      { type: 'divider' },
      createRow(t('reports.paper.billCount'), formatter.formatCount(takings.billCount)),
      createRow(t('common.payment.cash'), formatter.formatAmount(takings.cash)),
      createRow(t('common.payment.digital'), formatter.formatAmount(takings.digital)),
      {
        type: 'row',
        left: t('common.labels.total'),
        right: formatter.formatMoney(takings.total),
        size: 'large',
        isBold: true,
      },
      ...createBreakdown(report, locale),
      ...createVoidSection(report, locale),
      ...createSection(
        t('reports.gaps.title'),
        gaps.map((gap) => createNote(describeGap(gap, locale))),
      ),
      { type: 'divider' },
      { type: 'text', text: printedText, size: 'small', align: 'center' },
    ],
  };
}
