import { getCodeValidityDate } from '@/domain/code-id';
import { createPassFromBill, type Pass } from '@/domain/passes';
import { getSignature } from '@/domain/qr-payload';

import { DatedTable } from './dated-table';
import type { RepositoryContext } from './repository-context';
import { isPass } from './row-shapes';

/** Passes, partitioned by the validity date in their id, so a lookup is a single read. */
export class PassRepository {
  readonly table: DatedTable<Pass>;
  /** By validity date, the code ids by signature. A date is indexed at its first lookup. */
  private readonly signatureIndexes = new Map<string, Map<string, string>>();

  constructor(private readonly context: RepositoryContext) {
    this.table = new DatedTable(context.store, 'pass', isPass);
  }

  get(codeId: string): Pass | undefined {
    const [pendingBill] = this.context.outbox.listRecords('bill', codeId);
    if (pendingBill !== undefined) return createPassFromBill(pendingBill) ?? undefined;
    const validityDate = getCodeValidityDate(codeId);
    return validityDate === null ? undefined : this.table.getPartition(validityDate).get(codeId);
  }

  /** Finds the pass whose payload ends with `signature`; the latest validity date wins a tie. */
  findBySignature(signature: string): Pass | undefined {
    const suffix = `|${signature}`;
    for (const bill of this.context.outbox.listRecords('bill')) {
      const code = bill.type === 'ticket' ? bill.code : bill.purji?.code;
      if (code?.endsWith(suffix)) return createPassFromBill(bill) ?? undefined;
    }
    for (const date of this.table.listDates()) {
      const codeId = this.getSignatureIndex(date).get(signature);
      const pass = codeId === undefined ? undefined : this.table.getPartition(date).get(codeId);
      if (pass !== undefined) return pass;
    }
    return undefined;
  }

  store(pass: Pass): void {
    const date = getCodeValidityDate(pass.id) ?? pass.validityDate;
    this.table.getPartition(date).put(pass);
    this.signatureIndexes.get(date)?.set(getSignature(pass.code), pass.id);
    this.context.changes.publish('passes');
  }

  private getSignatureIndex(date: string): Map<string, string> {
    let index = this.signatureIndexes.get(date);
    if (index === undefined) {
      const passes = this.table.getPartition(date).listUncached();
      index = new Map(passes.map(({ id, code }) => [getSignature(code), id]));
      this.signatureIndexes.set(date, index);
    }
    return index;
  }
}
