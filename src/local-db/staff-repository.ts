import type { StaffMember } from '@/domain/staff';

import { RecordTable } from './record-table';
import type { RepositoryContext } from './repository-context';
import { isStaffRow } from './row-shapes';

export class StaffRepository {
  readonly table: RecordTable<StaffMember & { id: string }>;

  constructor(private readonly context: RepositoryContext) {
    this.table = new RecordTable(context.store, 'staff', isStaffRow);
  }

  get(uid: string): StaffMember | undefined {
    return this.table.get(uid);
  }

  list(): StaffMember[] {
    return this.table.list();
  }

  storeServerRow(member: StaffMember): void {
    if (member.revision <= (this.get(member.uid)?.revision ?? -1)) return;
    this.table.put({ ...member, id: member.uid });
    this.context.changes.publish('staff');
  }
}
