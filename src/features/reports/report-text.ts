/** Wording that the screen and the printed summary share. */
import { type CalendarTable, getFiscalYearLabel } from '@/domain/bikram-sambat';
import type { Amounts, ReportItem } from '@/domain/report';
import { isSingleDay, type ReportPeriod } from '@/domain/report-period';
import type { PaperLocale } from '@/printing';

export function formatPeriod(
  period: ReportPeriod,
  table: CalendarTable,
  { t, formatter: { formatDate, formatDigits } }: PaperLocale,
): string {
  const { kind, startDate, endDate } = period;
  if (isSingleDay(period)) return formatDate(startDate);
  if (kind === 'month') return formatDate(startDate, 'month', 'bikram_sambat');
  const fiscalYear = kind === 'fiscalYear' && getFiscalYearLabel(startDate, table);
  if (fiscalYear) return t('reports.fiscalYearLabel', { year: formatDigits(fiscalYear) });
  const style = kind === 'week' ? 'short' : 'long';
  return `${formatDate(startDate, style)} – ${formatDate(endDate, style)}`;
}

/** `83 bhari`, or `14 people`. */
export function formatItemVolume(item: ReportItem, { t, formatter }: PaperLocale): string {
  return item.type === 'product'
    ? formatter.formatQuantity(item.qtyThousandths, item.unit)
    : t('common.counts.people', { count: item.visitorCount });
}

/** `Cash 3,400 · Digital 750`, without a method that took nothing. */
export function formatPaymentSplit(amounts: Amounts, { t, formatter }: PaperLocale): string {
  const methods = (['cash', 'digital'] as const).filter((method) => amounts[method] > 0);
  return methods
    .map((method) => {
      const amount = formatter.formatAmountCompact(amounts[method]);
      return `${t(`common.payment.${method}`)} ${amount}`.replace(/ /g, '\u00a0');
    })
    .join(' · ');
}
