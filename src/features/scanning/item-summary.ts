import type { Kind } from '@/design-system';
import type { Unit } from '@/domain/catalog';
import type { CodeIdFields, PurjiIdFields } from '@/domain/code-id';
import type { Pass } from '@/domain/passes';
import { THOUSANDTHS_PER_UNIT } from '@/domain/quantity';
import type { Formatter, Translator } from '@/i18n';

export interface ItemSummary {
  kind: Kind;
  title: string;
  /** The party size or the quantity; null when the code stands for no single figure. */
  amount: { value: string; unit: string } | null;
}

function getPurjiQuantity(
  { quantity, unit }: PurjiIdFields,
  pass: Pass | null,
): { thousandths: number; unit: Unit } | null {
  if (pass?.itemKind !== 'purji') {
    return quantity === null ? null : { thousandths: quantity * THOUSANDTHS_PER_UNIT, unit };
  }
  if (pass.lines.some((line) => line.unit !== unit)) return null;
  return { thousandths: pass.lines.reduce((sum, line) => sum + line.qtyThousandths, 0), unit };
}

/** Says what a code admits, from its pass or, when the phone lacks it, from its id. */
export function summarizeItem(
  item: CodeIdFields & { pass: Pass | null },
  t: Translator,
  { formatCount, formatName, formatQuantity }: Formatter,
): ItemSummary {
  const { pass } = item;
  if (item.itemKind === 'ticket') {
    const { ticketKind, partySize: count } = item;
    return {
      kind: ticketKind,
      title: pass?.itemKind === 'ticket' ? formatName(pass) : t(`common.ticketKinds.${ticketKind}`),
      amount:
        count === null
          ? null
          : { value: formatCount(count), unit: t('scanning.item.people', { count }) },
    };
  }
  const quantity = getPurjiQuantity(item, pass);
  return {
    kind: 'grass',
    title: t('paper.pass.purji.title'),
    amount: quantity && {
      value: formatQuantity(quantity.thousandths),
      unit: t(`common.units.${quantity.unit}`),
    },
  };
}

/** `Canoe ride · 4 people`. */
export function formatItemSummary({ title, amount }: ItemSummary): string {
  return amount === null ? title : `${title} · ${amount.value} ${amount.unit}`;
}
