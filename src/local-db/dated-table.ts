import type { JsonStore } from './json-store';
import { RecordTable, type Row } from './record-table';
import type { ShapeCheck } from './shape-check';

/** Today and one other day: bounds the heap however many days the phone holds. */
const CACHED_DATE_COUNT = 2;

/** Rows partitioned by a `yyyy-MM-dd` date, so reading one day never loads another. */
export class DatedTable<TableRow extends Row> {
  private readonly partitions = new Map<string, RecordTable<TableRow>>();
  private cachedDates: string[] = [];

  constructor(
    private readonly store: JsonStore,
    private readonly name: string,
    private readonly hasShape: ShapeCheck,
  ) {}

  getPartition(date: string): RecordTable<TableRow> {
    let partition = this.partitions.get(date);
    if (partition === undefined) {
      partition = new RecordTable(this.store, `${this.name}/${date}`, this.hasShape);
      this.partitions.set(date, partition);
    }
    return partition;
  }

  /** Returns the dates that hold rows, latest first. */
  listDates(): string[] {
    const prefix = `${this.name}/`;
    return this.store
      .listPartitions()
      .filter((partition) => partition.startsWith(prefix))
      .map((partition) => partition.slice(prefix.length))
      .sort()
      .reverse();
  }

  listByDate(date: string): TableRow[] {
    const recentDates = [date, ...this.cachedDates.filter((cachedDate) => cachedDate !== date)];
    for (const evictedDate of recentDates.slice(CACHED_DATE_COUNT)) {
      this.getPartition(evictedDate).clearCache();
    }
    this.cachedDates = recentDates.slice(0, CACHED_DATE_COUNT);
    return this.getPartition(date).list();
  }

  /** Looks `id` up in each date's partition: one read a date. */
  find(id: string): TableRow | undefined {
    for (const date of this.listDates()) {
      const row = this.getPartition(date).get(id);
      if (row !== undefined) return row;
    }
    return undefined;
  }
}
