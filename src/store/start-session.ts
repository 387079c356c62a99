import { createUuid } from '@/domain/identifiers';
import { registerInstallation, type SessionGrant } from '@/services/api/accounts-api';
import { type ApiClient, createApiClient } from '@/services/api/api-client';
import type { Services } from '@/services/services';

import type { AppContainer } from './app-context';

/** Creates a client for the calls that precede a session. */
export function createSignInClient(services: Services, token?: string): ApiClient {
  return createApiClient({
    apiUrl: services.config.apiUrl,
    httpAdapter: services.network.httpAdapter,
    getToken: () => token,
  });
}

/** Registers this installation with the granted office and signs in. Rejects with `ApiError`. */
export async function startSession(app: AppContainer, grant: SessionGrant): Promise<void> {
  const { services, databases, sessionStore } = app;
  const { token, officeSecret, office, staff } = grant;
  const database = databases.open(office.id);
  const installationId =
    database.metadata.get('installationId') ?? createUuid(services.getRandomBytes);
  database.metadata.set('installationId', installationId);
  // After a restore, the stored row and epoch are what the next sync must compare and resend.
  if (database.offices.table.get(office.id) === undefined) {
    database.storeServerRows({ offices: [office] });
  }
  await database.flush();
  const { deviceShort, epoch } = await registerInstallation(createSignInClient(services, token), {
    installationId,
    previousDeviceShort: database.metadata.get('deviceShort') ?? null,
  });
  database.metadata.set('deviceShort', deviceShort);
  database.metadata.set('epoch', database.metadata.get('epoch') ?? epoch);
  await database.flush();
  await sessionStore.getState().saveSession({
    id: createUuid(services.getRandomBytes),
    token,
    officeId: office.id,
    officeCode: office.code,
    officeSecret,
    installationId,
    deviceShort,
    staff,
  });
}
