/** Converts between the API's decimal quantities and the app's integer thousandths. */
import type { Bill, BillVoid, Sale } from '@/domain/bills';
import type { Chhapan, Customer, Edit, Office, Product, TicketType } from '@/domain/catalog';
import type { Closing } from '@/domain/closings';
import type { Pass } from '@/domain/passes';
import type { Scan } from '@/domain/scans';
import type { StaffMember } from '@/domain/staff';

import type { Schemas } from './api-client';

/** A record with the office revision at which the server first stored it. */
export type Accepted<Record> = Record & { acceptedRevision: number };

export interface ServerRows {
  offices: Office[];
  staff: StaffMember[];
  products: Product[];
  ticketTypes: TicketType[];
  customers: Customer[];
  chhapans: Chhapan[];
  bills: Accepted<Bill>[];
  voids: Accepted<BillVoid>[];
  passes: Pass[];
  scans: Accepted<Scan>[];
  closings: Accepted<Closing>[];
}

type WireRows = Schemas['PullRows'];

export function convertToThousandths(decimal: number): number {
  return Math.round(decimal * 1000);
}

export function decodeRows({
  sales = [],
  tickets = [],
  chhapans = [],
  passes = [],
  ...unchangedRows
}: Partial<WireRows>): Partial<ServerRows> {
  return {
    ...unchangedRows,
    bills: [...sales.map((sale) => ({ ...sale, lines: sale.lines.map(decodeLine) })), ...tickets],
    chhapans: chhapans.map(decodeChhapan),
    passes: passes.map((pass) =>
      pass.itemKind === 'purji' ? { ...pass, lines: pass.lines.map(decodeLine) } : pass,
    ),
  };
}

export function encodeSale(sale: Sale): Schemas['Sale'] {
  const lines = sale.lines.map(({ qtyThousandths, ...line }) => ({
    ...line,
    qty: qtyThousandths / 1000,
  }));
  return { ...sale, lines };
}

export function encodeEdit(edit: Edit): Schemas['PushedEdit']['data'] {
  if (edit.entityType !== 'chhapan') return edit;
  const { volumeCftThousandths, ...changes } = edit.changes;
  if (volumeCftThousandths === undefined) return { ...edit, changes };
  return { ...edit, changes: { ...changes, volumeCft: volumeCftThousandths / 1000 } };
}

export function decodeLine<Line extends { qty: number }>({
  qty,
  ...line
}: Line): Omit<Line, 'qty'> & { qtyThousandths: number } {
  return { ...line, qtyThousandths: convertToThousandths(qty) };
}

function decodeChhapan(row: WireRows['chhapans'][number]): Chhapan {
  const { id, revision, createdAt, markNo, species, retiredAt } = row;
  return {
    id,
    revision,
    createdAt,
    markNo,
    species,
    retiredAt,
    volumeCftThousandths: convertToThousandths(row.volumeCft),
    remainingCftThousandths: convertToThousandths(row.remainingCft),
  };
}
