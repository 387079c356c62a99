import type { ChangeFeed } from './change-feed';

const SLICE_LENGTH = 500;

/** Calls `processItem` for each item, and yields to the event loop between slices. */
export async function runInSlices<Item>(
  items: readonly Item[],
  changes: ChangeFeed,
  processItem: (item: Item) => void,
): Promise<void> {
  for (let index = 0; index < items.length; index += SLICE_LENGTH) {
    if (index > 0) await new Promise((resolve) => setTimeout(resolve, 0));
    changes.runBatch(() => items.slice(index, index + SLICE_LENGTH).forEach(processItem));
  }
}
