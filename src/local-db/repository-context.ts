import type { ChangeFeed } from './change-feed';
import type { JsonStore } from './json-store';
import type { Outbox } from './outbox';
import type { Row } from './record-table';

export interface RepositoryContext {
  store: JsonStore;
  outbox: Outbox;
  changes: ChangeFeed;
}

/** Returns `storedRows` with `pendingRows` added, each replacing the stored row with its id. */
export function overlayRows<OverlaidRow extends Row>(
  storedRows: OverlaidRow[],
  pendingRows: OverlaidRow[],
): OverlaidRow[] {
  if (pendingRows.length === 0) return storedRows;
  const pendingIds = new Set(pendingRows.map((row) => row.id));
  return storedRows.filter((row) => !pendingIds.has(row.id)).concat(pendingRows);
}
