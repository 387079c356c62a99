import type { Kind } from '@/design-system';
import type { Product, TicketType } from '@/domain/catalog';
import type { Formatter, Translator } from '@/i18n';

export interface PriceListRow {
  id: string;
  kind: Kind;
  name: string;
  /** The unit price, or the adult price. */
  price: string;
  details: string[];
  isActive: boolean;
}

const BANDS = ['priceChild', 'priceForeigner', 'priceSaarc', 'flatFee'] as const;

export function createProductRow(
  product: Product,
  t: Translator,
  { formatName, formatMoneyCompact }: Formatter,
): PriceListRow {
  const { id, kind, unit, memberPrice, purjiValidDays } = product;
  const details: string[] = [t(`priceList.products.perUnit.${unit}`)];
  if (memberPrice !== null) {
    details.push(t('priceList.products.members', { price: formatMoneyCompact(memberPrice) }));
  }
  if (kind === 'grass' && purjiValidDays > 1) {
    details.push(t('priceList.products.purjiLasts', { dayCount: purjiValidDays }));
  }
  const price = formatMoneyCompact(product.unitPrice);
  return { id, kind, name: formatName(product), price, details, isActive: product.active };
}

export function createTicketTypeRow(
  ticketType: TicketType,
  t: Translator,
  { formatName, formatAmountCompact, formatMoneyCompact }: Formatter,
): PriceListRow {
  const { id, kind } = ticketType;
  const details = BANDS.flatMap((band) => {
    const amount = ticketType[band];
    return amount === null
      ? []
      : `${t(`priceList.tickets.${band}`)} ${formatAmountCompact(amount)}`;
  });
  const price = formatMoneyCompact(ticketType.priceAdult);
  return { id, kind, name: formatName(ticketType), price, details, isActive: ticketType.active };
}
