import type { Role } from '@/domain/staff';
import type { LocalDatabase } from '@/local-db/local-database';
import type { ApiClient } from '@/services/api/api-client';
import type { Clock } from '@/services/services';

export interface SyncContext {
  api: ApiClient;
  database: LocalDatabase;
  clock: Clock;
  installationId: string;
  getRole(): Role;
  /** Receives the current role, and a new token when the server renewed it. */
  onSessionUpdate(update: { role: Role; renewedToken: string | null }): Promise<void> | void;
}
