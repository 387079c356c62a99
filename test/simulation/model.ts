/** What the staff did, and what must follow from it. It imports none of the app's rules. */

export interface ModelBill {
  kind: 'bill';
  id: string;
  billNo: string;
  clerkUid: string;
  businessDate: string;
  totalPaisa: number;
  code: { id: string; text: string; validityDate: string } | null;
  /** Thousandths of a cft by chhapan id. */
  drawnVolumes: [chhapanId: string, volume: number][];
}

export interface ModelEdit {
  kind: 'edit';
  id: string;
  entityId: string;
  changes: Record<string, unknown>;
}

export type ModelRecord =
  | ModelBill
  | ModelEdit
  | { kind: 'scan'; id: string; enteredCodeId: string | null; time: number }
  | { kind: 'void'; id: string; billId: string }
  | { kind: 'closing'; id: string; clerkUid: string; coveredBillCount: number };

const DATE_FORMAT = new Intl.DateTimeFormat('en-CA', { timeZone: 'Asia/Kathmandu' });

export function getNepalDate(time: number): string {
  return DATE_FORMAT.format(time);
}

export function calculateLinePaisa(thousandths: number, unitPricePaisa: number): number {
  return Number((BigInt(thousandths) * BigInt(unitPricePaisa) + 500n) / 1000n);
}

export class Model {
  readonly bills: ModelBill[] = [];
  readonly recordIds = {
    scan: new Set<string>(),
    void: new Set<string>(),
    closing: new Set<string>(),
  };
  readonly voidedBillIds = new Set<string>();
  readonly firstScans = new Map<string, { id: string; time: number }>();
  /** By `<phone name>/<clerk uid>`, the bills that no closing has covered. */
  readonly openBillCounts = new Map<string, number>();
  readonly copyCounts = new Map<string, number>();
  /** By `<entity id>/<field>`, each phone's latest value. One of them must win. */
  readonly candidateValues = new Map<string, Map<string, unknown>>();

  addRecord(record: ModelRecord, phoneName: string): void {
    if (record.kind === 'bill') this.bills.push(record);
    else if (record.kind === 'edit') this.addEdit(record, phoneName);
    else this.recordIds[record.kind].add(record.id);

    if (record.kind === 'bill' || record.kind === 'closing') {
      const key = `${phoneName}/${record.clerkUid}`;
      const difference = record.kind === 'bill' ? 1 : -record.coveredBillCount;
      this.openBillCounts.set(key, (this.openBillCounts.get(key) ?? 0) + difference);
    }
    if (record.kind === 'void') this.voidedBillIds.add(record.billId);
    if (record.kind === 'scan' && record.enteredCodeId !== null) {
      const first = this.firstScans.get(record.enteredCodeId);
      const isFirst =
        !first || record.time < first.time || (record.time === first.time && record.id < first.id);
      if (isFirst) this.firstScans.set(record.enteredCodeId, record);
    }
  }

  /** Records the value that all phones agree on, which any later edit supersedes. */
  settleValue(key: string, value: unknown): void {
    this.candidateValues.set(key, new Map([['', value]]));
  }

  listUnvoidedBills(): ModelBill[] {
    return this.bills.filter((bill) => !this.voidedBillIds.has(bill.id));
  }

  calculateDailyTotals(): Map<string, number> {
    return sumByKey(this.listUnvoidedBills().map((bill) => [bill.businessDate, bill.totalPaisa]));
  }

  calculateSoldVolumes(): Map<string, number> {
    return sumByKey(this.listUnvoidedBills().flatMap((bill) => bill.drawnVolumes));
  }

  private addEdit({ entityId, changes }: ModelEdit, phoneName: string): void {
    for (const [field, value] of Object.entries(changes)) {
      const key = `${entityId}/${field}`;
      const values = this.candidateValues.get(key) ?? new Map<string, unknown>();
      values.delete('');
      this.candidateValues.set(key, values.set(phoneName, value));
    }
  }
}

function sumByKey(entries: [string, number][]): Map<string, number> {
  const sums = new Map<string, number>();
  for (const [key, value] of entries) sums.set(key, (sums.get(key) ?? 0) + value);
  return sums;
}
