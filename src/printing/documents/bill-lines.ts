import type { SaleLine, Ticket } from '@/domain/bills';
import { calculateLineTotal } from '@/domain/money';
import { getSpeciesName } from '@/domain/species';
import { getPartySize, getTicketBands } from '@/domain/ticket';

import type { PaperBlock } from '../paper-document';
import type { PaperLocale } from './paper-locale';

function createLineBlocks(line: SaleLine, locale: PaperLocale): PaperBlock[] {
  const { t, formatter } = locale;
  const quantity = formatter.formatQuantity(line.qtyThousandths, line.unit);
  const unitPrice = formatter.formatAmount(line.unitPrice);
  const lineTotal = calculateLineTotal(line.qtyThousandths, line.unitPrice);
  const notes = [
    line.markNo && `${t('paper.sale.markNo')} ${line.markNo}`,
    line.species && getSpeciesName(line.species, formatter.language),
    line.isMemberPrice && t('paper.sale.memberPrice'),
  ].filter(Boolean);

  const blocks: PaperBlock[] = [
    { type: 'text', text: formatter.formatName(line), isBold: true },
    {
      type: 'row',
      left: `${quantity} × ${unitPrice}`,
      right: formatter.formatAmount(lineTotal),
    },
  ];
  if (notes.length > 0) blocks.push({ type: 'text', text: notes.join(' · '), size: 'small' });
  return blocks;
}

export function createSaleLineBlocks(lines: SaleLine[], locale: PaperLocale): PaperBlock[] {
  return lines.flatMap((line, index): PaperBlock[] => {
    const blocks = createLineBlocks(line, locale);
    return index === 0 ? blocks : [{ type: 'spacer' }, ...blocks];
  });
}

export function createTicketLineBlocks(ticket: Ticket, locale: PaperLocale): PaperBlock[] {
  const { t, formatter } = locale;
  const blocks: PaperBlock[] = [
    {
      type: 'row',
      left: formatter.formatName(ticket),
      right: t('common.counts.people', { count: getPartySize(ticket) }),
      isBold: true,
    },
  ];
  for (const { band, count, unitPrice } of getTicketBands(ticket, ticket)) {
    const price = formatter.formatAmount(unitPrice);
    blocks.push({
      type: 'row',
      left: t(`paper.ticket.bands.${band}`, { headCount: count, price }),
      right: formatter.formatAmount(count * unitPrice),
    });
  }
  if (ticket.flatFee) {
    const right = formatter.formatAmount(ticket.flatFee);
    blocks.push({ type: 'row', left: t(`paper.ticket.flatFees.${ticket.kind}`), right });
  }
  return blocks;
}
