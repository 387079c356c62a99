import type { LocalDatabase } from '@/local-db/local-database';
import { queueResend } from '@/local-db/resend';
import { registerInstallation } from '@/services/api/accounts-api';

import type { SyncContext } from './sync-context';

/** The server's database was restored from a backup since this phone last synced. */
export class EpochChangedError extends Error {
  constructor(epoch: string) {
    super(`The server's epoch "${epoch}" differs from the stored epoch`);
    this.name = 'EpochChangedError';
  }
}

/** Call before storing a response, whose rows would replace newer ones that only phones hold. */
export function assertEpoch(database: LocalDatabase, epoch: string): void {
  if (epoch !== database.metadata.get('epoch')) throw new EpochChangedError(epoch);
}

/** The epoch is stored last, so a kill or a failed request repeats the recovery. */
export async function recoverFromRestore(context: SyncContext): Promise<void> {
  const { api, database, officeId, installationId } = context;
  await queueResend(database, officeId);
  const { deviceShort, epoch } = await registerInstallation(api, {
    installationId,
    previousDeviceShort: database.metadata.get('deviceShort') ?? null,
  });
  database.metadata.set('deviceShort', deviceShort);
  await context.onSessionUpdate({ deviceShort });
  database.metadata.set('epoch', epoch);
}
