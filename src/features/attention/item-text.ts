import type { IconName, Tone } from '@/design-system';
import { SEQUENCE_DIGIT_COUNT } from '@/domain/bill-number';
import { padDigits } from '@/domain/digits';
import type { Formatter, Translator } from '@/i18n';
import type { Schemas } from '@/services/api/api-client';
import type { AttentionDetails } from '@/services/api/attention-api';
import { convertToThousandths } from '@/services/api/wire-format';

const NO_BREAK_SPACE = '\u00a0';

export const KIND_APPEARANCES: Record<AttentionDetails['kind'], { icon: IconName; tone: Tone }> = {
  oversold_chhapan: { icon: 'forest-outline', tone: 'danger' },
  duplicate_entry: { icon: 'account-multiple-outline', tone: 'warning' },
  entry_after_void: { icon: 'shield-alert-outline', tone: 'danger' },
  void_after_use: { icon: 'receipt-text-remove-outline', tone: 'warning' },
  unknown_code: { icon: 'cloud-question', tone: 'info' },
  clashing_numbers: { icon: 'content-duplicate', tone: 'warning' },
  missing_numbers: { icon: 'format-list-numbered', tone: 'info' },
  unlisted_price: { icon: 'tag-outline', tone: 'danger' },
};

export interface ItemText {
  title: string;
  /** What happened. */
  summary: string;
}

function describeOversold(
  details: Schemas['OversoldDetails'],
  t: Translator,
  { formatQuantity }: Formatter,
): ItemText {
  const volume = convertToThousandths(details.volumeCft);
  const sold = convertToThousandths(details.soldCft);
  const { markNo } = details;
  return {
    title: t('attention.kinds.oversold_chhapan.title', {
      markNo,
      excess: formatQuantity(sold - volume, 'cft'),
    }),
    summary: t('attention.kinds.oversold_chhapan.summary', {
      sold: formatQuantity(sold, 'cft'),
      volume: formatQuantity(volume, 'cft'),
    }),
  };
}

function describeCode(details: Schemas['CodeDetails'], t: Translator): ItemText {
  const { kind, itemKind, entries, entryCount } = details;
  const values = {
    item: t(`attention.itemKinds.${itemKind}`),
    entryCount,
    guardNames: [...new Set(entries.map(({ guardName }) => guardName))].join(', '),
    adminName: details.void?.adminName ?? '',
  };
  return {
    title: t(`attention.kinds.${kind}.title`, values),
    summary: t(`attention.kinds.${kind}.summary`, values),
  };
}

function describeNumbers(
  { kind, ranges, numberCount, deviceShort, numberDate }: Schemas['NumberDetails'],
  t: Translator,
  { formatDate }: Formatter,
): ItemText {
  const rangeTexts = ranges.map(({ first, last }) =>
    [...new Set([first, last])].map((value) => padDigits(value, SEQUENCE_DIGIT_COUNT)).join('–'),
  );
  const listedCount = ranges.reduce((sum, { first, last }) => sum + last - first + 1, 0);
  return {
    title: t(`attention.kinds.${kind}.title`, { count: numberCount }),
    summary: t(`attention.kinds.${kind}.summary`, {
      numbers: [...rangeTexts, ...(listedCount < numberCount ? ['…'] : [])].join(', '),
      deviceShort,
      date: formatDate(numberDate, 'short'),
    }),
  };
}

function describePrices(
  { clerkName, prices }: Schemas['PriceDetails'],
  t: Translator,
  { formatMoneyCompact, formatName }: Formatter,
): ItemText {
  const priceTexts = prices.map((charged) =>
    t(`attention.prices.${charged.field}`, {
      name: formatName(charged),
      price: formatMoneyCompact(charged.price).replace(' ', NO_BREAK_SPACE),
    }),
  );
  return {
    title: t('attention.kinds.unlisted_price.title'),
    summary: t('attention.kinds.unlisted_price.summary', {
      clerkName,
      prices: [...new Set(priceTexts)].join(', '),
    }),
  };
}

export function describeItem(
  details: AttentionDetails,
  t: Translator,
  formatter: Formatter,
): ItemText {
  switch (details.kind) {
    case 'oversold_chhapan':
      return describeOversold(details, t, formatter);
    case 'clashing_numbers':
    case 'missing_numbers':
      return describeNumbers(details, t, formatter);
    case 'unlisted_price':
      return describePrices(details, t, formatter);
    default:
      return describeCode(details, t);
  }
}
