import { OfficeDatabases } from '@/local-db/office-databases';
import type { Services } from '@/services/services';
import type { AppContainer } from '@/store/app-context';
import { createSessionStore } from '@/store/session.store';
import { createSettingsStore, DEVICE_STORE_ID } from '@/store/settings.store';

export function createAppContainer(services: Services): AppContainer {
  const deviceStore = services.openStore(DEVICE_STORE_ID);
  const databases = new OfficeDatabases(deviceStore, (storeId) => services.openStore(storeId));
  return {
    services,
    deviceStore,
    databases,
    settingsStore: createSettingsStore(deviceStore, services.system.getLanguage()),
    sessionStore: createSessionStore(services.secrets, (officeId) =>
      databases.hasInstallation(officeId),
    ),
  };
}
