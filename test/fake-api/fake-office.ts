import { mergePrintProgress, type PrintProgress, type Sale } from '@/domain/bills';
import type { Edit, EntityByType, EntityType, Office } from '@/domain/catalog';
import type { Role, StaffMember } from '@/domain/staff';

import { createTestId } from '../factories';
import {
  ENTITY_FIELD_SCHEMAS,
  type PushRecord,
  type RecordData,
  type RecordType,
} from './record-schemas';

export interface FakeStaff extends StaffMember {
  email: string;
  hasSignedIn: boolean;
  lastSyncAt: string | null;
}

export type StaffInput = Partial<FakeStaff> & { email: string; role: Role };

export interface FakeInstallation {
  deviceShort: string;
  signedInUids: Set<string>;
  lastStaff: FakeStaff;
  lastSyncAt: string | null;
}

/** `revision` moves past `acceptedRevision` when a bill's print progress changes. */
export type StoredRecord = PushRecord & { acceptedRevision: number; revision: number };

type EntityTables = { [Type in EntityType]: Map<string, EntityByType[Type]> };

/** One office's rows. Each write takes the next revision and notifies the live sockets. */
export class FakeOffice {
  readonly id: string;
  revision = 0;
  epoch = createTestId();
  readonly staff = new Map<string, FakeStaff>();
  readonly installations = new Map<string, FakeInstallation>();
  readonly records = new Map<string, StoredRecord>();
  readonly revisionListeners = new Set<() => void>();
  readonly entities: EntityTables = {
    office: new Map(),
    product: new Map(),
    ticketType: new Map(),
    customer: new Map(),
    chhapan: new Map(),
  };

  constructor(
    row: Office,
    readonly secret: string,
  ) {
    this.id = row.id;
    this.putEntity('office', row);
  }

  getRow(): Office {
    const row = this.entities.office.get(this.id);
    if (row === undefined) throw new Error(`Office ${this.id} has no row`);
    return row;
  }

  /** Returns the accepted records of one type, in order of acceptance. */
  listRecords<Type extends RecordType>(type: Type): RecordData<Type>[] {
    const records = [...this.records.values()].filter((record) => record.type === type);
    return records.map((record) => record.data as RecordData<Type>);
  }

  findStaff(email: string): FakeStaff | undefined {
    return [...this.staff.values()].find((member) => member.email === email.toLowerCase());
  }

  addStaff(input: StaffInput): FakeStaff {
    const email = input.email.toLowerCase();
    const defaults = { uid: createTestId(), name: email, active: true, hasSignedIn: false };
    const member = {
      ...defaults,
      lastSyncAt: null,
      ...input,
      email,
      revision: this.takeRevision(),
    };
    this.staff.set(member.uid, member);
    return member;
  }

  updateStaff(member: FakeStaff, changes: Partial<FakeStaff>): FakeStaff {
    return Object.assign(member, changes, { revision: this.takeRevision() });
  }

  recordSync(member: FakeStaff, installationId: string, now: Date): void {
    member.lastSyncAt = now.toISOString();
    const installation = this.installations.get(installationId);
    if (installation)
      Object.assign(installation, { lastStaff: member, lastSyncAt: member.lastSyncAt });
  }

  putEntity<Type extends EntityType>(type: Type, entity: EntityByType[Type]): EntityByType[Type] {
    const row = { ...entity, revision: this.takeRevision() };
    this.entities[type].set(row.id, row);
    return row;
  }

  /** Stores a record without the checks of a push. Returns its accepted revision. */
  addRecord(record: PushRecord): number {
    const revision = record.type === 'edit' ? this.applyEdit(record.data) : this.takeRevision();
    const isBillVoided = (billId: string): boolean =>
      this.listRecords('void').some((billVoid) => billVoid.billId === billId);

    if (record.type === 'sale' && !isBillVoided(record.data.id)) {
      this.adjustChhapans(record.data, -1);
    } else if (record.type === 'void' && !isBillVoided(record.data.billId)) {
      const voidedRecord = this.records.get(record.data.billId);
      if (voidedRecord?.type === 'sale') this.adjustChhapans(voidedRecord.data, 1);
    }
    this.records.set(record.data.id, {
      ...record,
      data: { ...record.data },
      acceptedRevision: revision,
      revision,
    } as StoredRecord);
    return revision;
  }

  advancePrintProgress(
    stored: StoredRecord & { data: PrintProgress },
    pushed: PrintProgress,
  ): void {
    const { printState, copyCount } = mergePrintProgress(stored.data, pushed);
    if (printState === stored.data.printState && copyCount === stored.data.copyCount) return;
    Object.assign(stored.data, { printState, copyCount });
    stored.revision = this.takeRevision();
  }

  canApplyEdit({ entityType, entityId, changes }: Edit): boolean {
    return (
      this.entities[entityType].has(entityId) ||
      ENTITY_FIELD_SCHEMAS[entityType].safeParse(changes).success
    );
  }

  private applyEdit(edit: Edit): number {
    const { entityType, entityId: id, createdAt } = edit;
    const entity = { id, createdAt, ...this.entities[entityType].get(id), ...edit.changes };
    if (edit.entityType === 'chhapan' && edit.changes.volumeCftThousandths !== undefined) {
      const previous = this.entities.chhapan.get(id);
      const soldVolume = previous
        ? previous.volumeCftThousandths - previous.remainingCftThousandths
        : 0;
      Object.assign(entity, {
        remainingCftThousandths: edit.changes.volumeCftThousandths - soldVolume,
      });
    }
    return this.putEntity(entityType, entity as EntityByType[EntityType]).revision;
  }

  private adjustChhapans(sale: Sale, sign: 1 | -1): void {
    for (const { chhapanId, qtyThousandths } of sale.lines) {
      const chhapan = this.entities.chhapan.get(chhapanId ?? '');
      if (chhapan === undefined) continue;
      const remainingCftThousandths = chhapan.remainingCftThousandths + sign * qtyThousandths;
      this.putEntity('chhapan', { ...chhapan, remainingCftThousandths });
    }
  }

  private takeRevision(): number {
    this.revision += 1;
    this.revisionListeners.forEach((listener) => listener());
    return this.revision;
  }
}
