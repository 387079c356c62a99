/** Text that the screens and the handover slip share. */
import {
  calculateCashDifference,
  type CashCount,
  type ClosingSummary,
  type ClosingTotals,
} from '@/domain/closings';
import type { Formatter, Translator } from '@/i18n';

export type CashFigures = Omit<CashCount, 'banknotes'> & Pick<ClosingTotals, 'cashTotal'>;

export interface LabeledValue {
  label: string;
  value: string;
}

/** `Short by Rs 50`, `Over by Rs 20` or `Cash matches`. */
export function describeCashDifference(
  figures: CashFigures,
  t: Translator,
  formatter: Formatter,
): string {
  const { balance, amount } = calculateCashDifference(figures);
  return t(`closings.balance.${balance}`, { amount: formatter.formatMoneyCompact(amount) });
}

export function createBillRows(
  summary: ClosingSummary,
  t: Translator,
  { formatCount }: Formatter,
): LabeledValue[] {
  const { firstBillNo, lastBillNo } = summary;
  return [
    { label: t('closings.fields.billCount'), value: formatCount(summary.billCount) },
    ...(firstBillNo ? [{ label: t('closings.fields.firstBill'), value: firstBillNo }] : []),
    ...(lastBillNo ? [{ label: t('closings.fields.lastBill'), value: lastBillNo }] : []),
    { label: t('closings.fields.voidCount'), value: formatCount(summary.voidCount) },
    { label: t('closings.fields.unsentCount'), value: formatCount(summary.unsentCount) },
  ];
}

/** Returns null when no bill of an earlier closing was voided since. */
export function describeLateVoids(
  { lateVoidCount, lateVoidCash }: ClosingTotals,
  t: Translator,
  formatter: Formatter,
): string | null {
  if (lateVoidCount === 0) return null;
  const notice = t('closings.lateVoids.notice', { count: lateVoidCount });
  if (lateVoidCash === 0) return notice;
  const amount = formatter.formatMoneyCompact(lateVoidCash);
  return `${notice} ${t('closings.lateVoids.refund', { amount })}`;
}
