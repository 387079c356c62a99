import type { Role } from '@/domain/staff';
import type { LocalDatabase } from '@/local-db/local-database';
import type { ApiClient } from '@/services/api/api-client';
import type { Clock } from '@/services/services';

export interface SessionUpdate {
  role?: Role;
  /** Null when the server did not renew the token. */
  renewedToken?: string | null;
  deviceShort?: string;
}

export interface SyncContext {
  api: ApiClient;
  database: LocalDatabase;
  clock: Clock;
  officeId: string;
  installationId: string;
  getRole(): Role;
  onSessionUpdate(update: SessionUpdate): Promise<void> | void;
}
