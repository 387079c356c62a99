import type { JsonStore } from './json-store';
import type { ShapeCheck } from './shape-check';

export interface Row {
  id: string;
}

/** The rows of one partition. `get` reads a single value; `list` loads and caches them all. */
export class RecordTable<TableRow extends Row> {
  private cachedRows: Map<string, TableRow> | null = null;
  private version = 0;

  constructor(
    private readonly store: JsonStore,
    private readonly partition: string,
    private readonly hasShape: ShapeCheck,
  ) {}

  get(id: string): TableRow | undefined {
    return this.cachedRows
      ? this.cachedRows.get(id)
      : this.store.readRow(this.partition, id, this.hasShape);
  }

  list(): TableRow[] {
    if (this.cachedRows === null) {
      this.cachedRows = new Map();
      for (const row of this.store.readRows<TableRow>(this.partition, this.hasShape)) {
        this.cachedRows.set(row.id, row);
      }
    }
    return Array.from(this.cachedRows.values());
  }

  /** Reads every row without filling the cache. */
  listUncached(): TableRow[] {
    return this.store.readRows(this.partition, this.hasShape);
  }

  /** Checks the row's JSON text, without parsing it. */
  containsText(id: string, substring: string): boolean {
    return this.store.containsText(this.partition, id, substring);
  }

  /** Returns a number that grows with each `put` and `remove`. */
  getVersion(): number {
    return this.version;
  }

  listIds(): string[] {
    return this.store.listIds(this.partition);
  }

  put(row: TableRow): void {
    this.store.write(this.partition, row.id, row);
    this.cachedRows?.set(row.id, row);
    this.version += 1;
  }

  remove(id: string): void {
    this.store.remove(this.partition, id);
    this.cachedRows?.delete(id);
    this.version += 1;
  }

  clearCache(): void {
    this.cachedRows = null;
  }
}
