import { getBusinessDate } from '@/domain/business-date';
import type { Pass, TicketPass } from '@/domain/passes';
import type { Formatter, Translator } from '@/i18n';

import type { CheckpointVerdict } from './checkpoint';

const PARTY_BANDS = ['adults', 'children', 'saarc', 'foreigners'] as const;

export interface DetailRow {
  label: string;
  value: string;
}

/** Returns the line under the verdict's title: the date, the first use or the cause. */
export function getVerdictCaption(
  verdict: CheckpointVerdict,
  today: string,
  t: Translator,
  { formatDate, formatDateTime, formatTime }: Formatter,
): string {
  switch (verdict.status) {
    case 'valid':
    case 'unconfirmed': {
      const { validityDate } = verdict.item;
      const date = formatDate(validityDate, 'short');
      return t(`scanning.captions.${validityDate === today ? 'today' : 'validUntil'}`, { date });
    }
    case 'used': {
      const { at } = verdict.firstEntry;
      return getBusinessDate(new Date(at)) === today
        ? t('scanning.captions.usedToday', { time: formatTime(at) })
        : t('scanning.captions.usedEarlier', { time: formatDateTime(at) });
    }
    case 'not_valid_today':
    case 'expired':
      return t(`scanning.captions.${verdict.status}`, {
        date: formatDate(verdict.item.validityDate),
      });
    case 'invalid':
      return t(`scanning.captions.${verdict.reason}`);
    default:
      return t(`scanning.captions.${verdict.status}`);
  }
}

function formatParty(pass: TicketPass, t: Translator): string {
  return PARTY_BANDS.filter((band) => pass[band] > 0)
    .map((band) => t(`scanning.party.${band}`, { count: pass[band] }))
    .join(', ');
}

function getPassRows(pass: Pass, t: Translator, formatter: Formatter): DetailRow[] {
  if (pass.itemKind === 'ticket') {
    return [
      { label: t('paper.ticket.leadName'), value: pass.holderName ?? '' },
      { label: t('scanning.item.party'), value: formatParty(pass, t) },
      { label: t('paper.ticket.vehicleNo'), value: pass.vehicleNo ?? '' },
    ];
  }
  const lineRows = pass.lines.map((line) => ({
    label: formatter.formatName(line),
    value: formatter.formatQuantity(line.qtyThousandths, line.unit),
  }));
  return [
    { label: t('paper.sale.customer'), value: pass.holderName ?? '' },
    ...(lineRows.length > 1 ? lineRows : []),
  ];
}

export function getVerdictRows(
  verdict: CheckpointVerdict,
  t: Translator,
  formatter: Formatter,
): DetailRow[] {
  const pass = 'item' in verdict ? verdict.item.pass : null;
  const rows = pass === null ? [] : getPassRows(pass, t, formatter);
  if (verdict.status === 'used') {
    rows.push({ label: t('scanning.item.checkedBy'), value: verdict.firstEntry.guardName });
  }
  return rows.filter(({ value }) => value !== '');
}
