import { type Product, PRODUCT_KINDS, TICKET_KINDS, type TicketType } from './catalog';

const KINDS = [...PRODUCT_KINDS, ...TICKET_KINDS];

/**
 * Orders active entries first, then by kind, then oldest first, so that an entry keeps its position
 * across renames and languages.
 */
export function sortCatalogEntries<Entry extends Product | TicketType>(
  entries: readonly Entry[],
): Entry[] {
  return [...entries].sort(
    (first, second) =>
      Number(second.active) - Number(first.active) ||
      KINDS.indexOf(first.kind) - KINDS.indexOf(second.kind) ||
      Date.parse(first.createdAt) - Date.parse(second.createdAt) ||
      first.id.localeCompare(second.id),
  );
}

export function listActiveEntries<Entry extends Product | TicketType>(
  entries: readonly Entry[],
): Entry[] {
  return sortCatalogEntries(entries.filter((entry) => entry.active));
}
