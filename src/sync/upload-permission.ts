import { hasPermission, type Permission, type Role } from '@/domain/staff';
import type { OutboxRecord } from '@/local-db/outbox-entry';

/** A record that the signed-in role may not upload waits for someone who may. */
export function canUpload(role: Role, record: OutboxRecord): boolean {
  return hasPermission(role, getRequiredPermission(record));
}

function getRequiredPermission(record: OutboxRecord): Permission {
  switch (record.type) {
    case 'scan':
      return 'scan';
    case 'bill':
    case 'closing':
      return 'sell';
    case 'void':
      return 'manageOffice';
    case 'edit':
      return record.data.entityType === 'customer' ? 'sell' : 'manageOffice';
  }
}
