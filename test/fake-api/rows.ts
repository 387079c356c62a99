import type { EntityByType, EntityType } from '@/domain/catalog';
import { isChhapanOpen } from '@/domain/chhapan';

import type { StoredRecord } from './fake-office';
import { convertToWire } from './wire-format';

export interface TableRow {
  table: string;
  /** The row's position in a pull. */
  revision: number;
  value: object;
}

export const ENTITY_TABLES = ['offices', 'products', 'ticketTypes', 'customers', 'chhapans'];

export function createEntityRow(type: EntityType, entity: EntityByType[EntityType]): TableRow {
  const value =
    'remainingCftThousandths' in entity
      ? { ...entity, status: isChhapanOpen(entity) ? 'open' : 'closed' }
      : entity;
  return { table: `${type}s`, revision: entity.revision, value };
}

export function createRecordRow({
  type,
  data,
  revision,
  acceptedRevision,
}: StoredRecord): TableRow {
  return { table: `${type}s`, revision, value: { ...data, acceptedRevision } };
}

/** Returns the wire form of `rows`, with a key for each of `tables`. */
export function groupRows(tables: string[], rows: TableRow[]): Record<string, unknown[]> {
  return Object.fromEntries(
    tables.map((table) => [
      table,
      rows.filter((row) => row.table === table).map((row) => convertToWire(row.value)),
    ]),
  );
}
