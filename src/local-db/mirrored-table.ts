import { attemptWrite, type JsonStore } from './json-store';
import type { Row } from './record-table';
import type { ShapeCheck } from './shape-check';

/** Rows that the server has no copy of. Each is stored twice, so one unreadable value loses none. */
export class MirroredTable<TableRow extends Row> {
  private readonly mirrorPartition: string;

  constructor(
    private readonly store: JsonStore,
    private readonly partition: string,
    private readonly hasShape: ShapeCheck,
  ) {
    this.mirrorPartition = `${partition}-mirror`;
  }

  /** Rewrites an unreadable first copy, or a missing second one. */
  get(id: string): TableRow | undefined {
    const { store, partition, mirrorPartition, hasShape } = this;
    const firstCopy = store.read<TableRow>(partition, id, hasShape);
    const row = firstCopy ?? store.read<TableRow>(mirrorPartition, id, hasShape);
    if (row !== undefined && (firstCopy === undefined || !store.has(mirrorPartition, id))) {
      attemptWrite(() => this.put(row));
    }
    return row;
  }

  listIds(): string[] {
    return this.store.listIds(this.partition);
  }

  /** The first write is the commit point. Refuses a row that `get` could not read back. */
  put(row: TableRow): void {
    if (!this.hasShape(row))
      throw new TypeError(`Row ${row.id} lacks the shape of ${this.partition}`);
    this.store.write(this.partition, row.id, row);
    attemptWrite(() => this.store.write(this.mirrorPartition, row.id, row));
  }

  remove(id: string): void {
    this.store.remove(this.mirrorPartition, id);
    this.store.remove(this.partition, id);
  }
}
