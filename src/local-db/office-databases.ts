import type { KeyValueStore } from '@/services/services';

import { LocalDatabase } from './local-database';
import { hasInstallationId } from './metadata';

const OFFICE_KEY_PREFIX = 'office/';

/** The databases of every office that has signed in on this phone, each opened once. */
export class OfficeDatabases {
  private readonly databases = new Map<string, LocalDatabase>();

  constructor(
    private readonly deviceStore: KeyValueStore,
    private readonly openStore: (storeId: string) => KeyValueStore,
  ) {}

  open(officeId: string): LocalDatabase {
    let database = this.databases.get(officeId);
    if (database === undefined) {
      const key = `${OFFICE_KEY_PREFIX}${officeId}`;
      if (this.deviceStore.getString(key) === undefined) this.deviceStore.set(key, officeId);
      database = new LocalDatabase(this.openOfficeStore(officeId));
      this.databases.set(officeId, database);
    }
    return database;
  }

  /** False when the office's store was erased, and its bill counters with it. */
  hasInstallation(officeId: string): boolean {
    return hasInstallationId(this.openOfficeStore(officeId));
  }

  openAll(): LocalDatabase[] {
    return this.deviceStore
      .getAllKeys()
      .filter((key) => key.startsWith(OFFICE_KEY_PREFIX))
      .map((key) => this.open(key.slice(OFFICE_KEY_PREFIX.length)));
  }

  private openOfficeStore(officeId: string): KeyValueStore {
    return this.openStore(`office-${officeId}`);
  }
}
