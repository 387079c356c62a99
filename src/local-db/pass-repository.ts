import { getCodeValidityDate } from '@/domain/code-id';
import { createPassFromBill, type Pass } from '@/domain/passes';

import { DatedTable } from './dated-table';
import type { RepositoryContext } from './repository-context';
import { isPass } from './row-shapes';

/** Passes, partitioned by the validity date in their id, so a lookup is a single read. */
export class PassRepository {
  readonly table: DatedTable<Pass>;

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
      const passes = this.table.getPartition(date).listContaining(suffix);
      const pass = passes.find(({ code }) => code.endsWith(suffix));
      if (pass !== undefined) return pass;
    }
    return undefined;
  }

  store(pass: Pass): void {
    this.table.getPartition(getCodeValidityDate(pass.id) ?? pass.validityDate).put(pass);
    this.context.changes.publish('passes');
  }
}
