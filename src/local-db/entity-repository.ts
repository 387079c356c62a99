import type { Edit, EditOf, EntityByType, EntityType } from '@/domain/catalog';

import { RecordTable } from './record-table';
import { overlayRows, type RepositoryContext } from './repository-context';
import { ENTITY_SHAPES } from './row-shapes';

/** The server's rows of one entity type, with this phone's pending edits laid over them. */
export class EntityRepository<Type extends EntityType> {
  readonly table: RecordTable<EntityByType[Type]>;

  constructor(
    protected readonly context: RepositoryContext,
    readonly entityType: Type,
  ) {
    this.table = new RecordTable(context.store, entityType, ENTITY_SHAPES[entityType]);
  }

  get(id: string): EntityByType[Type] | undefined {
    const { outbox } = this.context;
    let entity = this.table.get(id);
    for (const edit of outbox.listRecords('edit', id)) {
      if (entity === undefined) {
        entity = this.createEntity(edit);
      } else if (outbox.getSyncState(edit.id) !== 'conflict') {
        entity = { ...entity, ...edit.changes };
      }
    }
    return entity;
  }

  /** Returns every entity, unordered. */
  list(): EntityByType[Type][] {
    const storedEntities = this.table.list();
    const edits = this.context.outbox.listRecords('edit', this.entityType);
    const editedIds = new Set(edits.map((edit) => edit.entityId));
    return overlayRows(
      storedEntities,
      [...editedIds].flatMap((id) => this.get(id) ?? []),
    );
  }

  /** Queues the fields of `edit` that differ from the entity; queues nothing when none does. */
  saveEdit(edit: Omit<EditOf<Type>, 'entityType'>): void {
    const currentFields = new Map(Object.entries(this.get(edit.entityId) ?? {}));
    const changedFields = Object.entries(edit.changes).filter(
      ([field, value]) => currentFields.get(field) !== value,
    );
    if (changedFields.length === 0) return;
    const changes = Object.fromEntries(changedFields);
    // eslint-disable-next-line @typescript-eslint/no-unnecessary-type-assertion -- tsc cannot narrow `Type` to one member of `Edit`.
    const data = { ...edit, entityType: this.entityType, changes } as Edit;
    this.context.outbox.save({ type: 'edit', data });
  }

  /** Stores `row` unless the phone already holds that revision or a later one. */
  storeServerRow(row: EntityByType[Type]): void {
    if (row.revision <= (this.table.get(row.id)?.revision ?? -1)) return;
    this.table.put(row);
    this.context.changes.publish(this.entityType);
  }

  /** Returns undefined for a partial edit, whose stored row was discarded as unreadable. */
  private createEntity({ entityId, createdAt, changes }: Edit): EntityByType[Type] | undefined {
    const entity = { id: entityId, revision: 0, createdAt, ...changes };
    return ENTITY_SHAPES[this.entityType](entity) ? (entity as EntityByType[Type]) : undefined;
  }
}
