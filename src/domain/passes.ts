/** A pass is what a checkpoint knows about a ticket or purji. It holds no amounts. */
import type { Bill, Party } from './bills';
import type { LocalizedName, TicketKind, Unit } from './catalog';

export type ItemKind = 'ticket' | 'purji';

interface PassBase {
  /** The id in the QR payload. */
  id: string;
  /** The QR payload. */
  code: string;
  billId: string;
  billNo: string;
  /** A ticket's `visitDate` or a purji's `validUntil`. */
  validityDate: string;
  holderName: string | null;
}

export interface TicketPass extends PassBase, LocalizedName, Party {
  itemKind: 'ticket';
  kind: TicketKind;
  vehicleNo: string | null;
}

export interface PurjiPassLine extends LocalizedName {
  unit: Unit;
  qtyThousandths: number;
}

export interface PurjiPass extends PassBase {
  itemKind: 'purji';
  lines: PurjiPassLine[];
}

export type Pass = TicketPass | PurjiPass;

export function createPassFromBill(bill: Bill): Pass | null {
  const { id: billId, billNo } = bill;
  if (bill.type === 'ticket') {
    const { code, kind, nameEn, nameNe, adults, children, saarc, foreigners, vehicleNo } = bill;
    return {
      itemKind: 'ticket',
      id: bill.id,
      code,
      billId,
      billNo,
      validityDate: bill.visitDate,
      holderName: bill.leadName,
      kind,
      nameEn,
      nameNe,
      adults,
      children,
      saarc,
      foreigners,
      vehicleNo,
    };
  }
  if (bill.purji === null) return null;
  return {
    itemKind: 'purji',
    id: bill.purji.id,
    code: bill.purji.code,
    billId,
    billNo,
    validityDate: bill.purji.validUntil,
    holderName: bill.customerName,
    lines: bill.lines
      .filter((line) => line.kind === 'grass')
      .map(({ nameEn, nameNe, unit, qtyThousandths }) => ({
        nameEn,
        nameNe,
        unit,
        qtyThousandths,
      })),
  };
}
