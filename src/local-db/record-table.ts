import type { JsonStore } from './json-store';

export interface Row {
  id: string;
}

/** The rows of one partition. `get` reads a single value; `list` loads and caches them all. */
export class RecordTable<TableRow extends Row> {
  private cachedRows: Map<string, TableRow> | null = null;

  constructor(
    private readonly store: JsonStore,
    private readonly partition: string,
  ) {}

  get(id: string): TableRow | undefined {
    return this.cachedRows ? this.cachedRows.get(id) : this.store.read(this.partition, id);
  }

  list(): TableRow[] {
    if (this.cachedRows === null) {
      this.cachedRows = new Map();
      for (const row of this.store.readAll<TableRow>(this.partition)) {
        this.cachedRows.set(row.id, row);
      }
    }
    return Array.from(this.cachedRows.values());
  }

  /** Returns the rows whose JSON text contains `substring`, without filling the cache. */
  listContaining(substring: string): TableRow[] {
    return this.store.readAll(this.partition, substring);
  }

  listIds(): string[] {
    return this.store.listIds(this.partition);
  }

  put(row: TableRow): void {
    this.store.write(this.partition, row.id, row);
    this.cachedRows?.set(row.id, row);
  }

  remove(id: string): void {
    this.store.remove(this.partition, id);
    this.cachedRows?.delete(id);
  }

  clearCache(): void {
    this.cachedRows = null;
  }
}
