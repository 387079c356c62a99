import type { Closing } from '@/domain/closings';

import { RecordTable } from './record-table';
import { overlayRows, type RepositoryContext } from './repository-context';

export class ClosingRepository {
  readonly table: RecordTable<Closing>;

  constructor(private readonly context: RepositoryContext) {
    this.table = new RecordTable(context.store, 'closing');
  }

  save(closing: Closing): void {
    this.context.outbox.save({ type: 'closing', data: closing });
  }

  list(): Closing[] {
    return overlayRows(this.table.list(), this.context.outbox.listRecords('closing'));
  }

  storeAccepted(closing: Closing): void {
    this.table.put(closing);
    this.context.changes.publish('closings');
  }
}
