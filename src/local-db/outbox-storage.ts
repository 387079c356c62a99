import { attemptWrite, type JsonStore } from './json-store';
import type { OutboxEntry } from './outbox-entry';
import { isOutboxEntry } from './row-shapes';

const PRIMARY_PARTITION = 'outbox';
const MIRROR_PARTITION = 'outbox-mirror';

/** An unsent record exists nowhere else, so each entry is stored twice. */
export class OutboxStorage {
  constructor(private readonly store: JsonStore) {}

  /** Returns the entries in order of creation, and rewrites a missing or unreadable copy. */
  loadEntries(): OutboxEntry[] {
    const { store } = this;
    const entries: OutboxEntry[] = [];
    for (const id of store.listIds(PRIMARY_PARTITION)) {
      const primaryEntry = store.read<OutboxEntry>(PRIMARY_PARTITION, id, isOutboxEntry);
      const entry = primaryEntry ?? store.read<OutboxEntry>(MIRROR_PARTITION, id, isOutboxEntry);
      if (entry === undefined) continue;
      if (primaryEntry === undefined || !store.has(MIRROR_PARTITION, id)) {
        attemptWrite(() => this.write(entry));
      }
      entries.push(entry);
    }
    return entries.sort((first, second) => first.sequence - second.sequence);
  }

  /** The first write is the commit point. */
  write(entry: OutboxEntry): void {
    this.store.write(PRIMARY_PARTITION, entry.id, entry);
    attemptWrite(() => this.store.write(MIRROR_PARTITION, entry.id, entry));
  }

  remove(id: string): void {
    this.store.remove(MIRROR_PARTITION, id);
    this.store.remove(PRIMARY_PARTITION, id);
  }
}
