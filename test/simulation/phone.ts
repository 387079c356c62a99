import assert from 'node:assert/strict';

import type { AxiosAdapter } from 'axios';

import { StorageWriteError } from '@/local-db/json-store';
import { createAppContainer } from '@/providers/create-app-container';
import { createOfficeContainer } from '@/providers/create-office-container';
import type { Services } from '@/services/services';
import type { AppContainer } from '@/store/app-context';
import type { OfficeContainer } from '@/store/office-context';
import { startSession } from '@/store/start-session';

import { MemoryStore } from '../memory-store';
import type { Environment } from './environment';
import { FaultyStore } from './faulty-store';
import type { ModelRecord } from './model';

/** The app without its screens, on storage and a network that can fail. */
export class Phone {
  readonly store = new FaultyStore();
  clockOffsetMs = 0;
  /** Replaces the faultless network while set. */
  faultyAdapter: AxiosAdapter | null = null;
  /** A failed write ends the process, unless it stands for a full disk. */
  isDiskFull = false;
  isSyncing = false;
  hasDamagedLedger = false;
  private readonly secrets = new Map<string, string>();
  private readonly services = this.createServices();
  private app: AppContainer;
  private container: Omit<OfficeContainer, 'session'> | null = null;
  /** Records whose save a kill interrupted: each is whole or absent. */
  private interruptedRecords: ModelRecord[] = [];

  constructor(
    readonly environment: Environment,
    readonly name: string,
  ) {
    this.app = createAppContainer(this.services);
  }

  get isKilled(): boolean {
    return this.store.hasFailed && !this.isDiskFull;
  }

  /** Returns null while nobody is signed in. */
  findOffice(): OfficeContainer | null {
    const { session } = this.app.sessionStore.getState();
    return session && this.container && !this.isKilled ? { ...this.container, session } : null;
  }

  getOffice(): OfficeContainer {
    return this.findOffice() ?? assert.fail(`${this.name} has no session`);
  }

  /** Leaves the phone signed out when `email` is not active staff. Rejects on a fault. */
  async signIn(email: string): Promise<void> {
    await this.app.sessionStore.getState().endSession('requested');
    const { session: grant } = await this.environment.signIn(email);
    if (grant === null) return;
    await startSession(this.app, grant);
    this.openOffice();
  }

  /** Runs one cycle, and resolves with whether it succeeded. */
  async sync(): Promise<boolean> {
    this.isSyncing = true;
    const hasSucceeded = await this.findOffice()?.syncEngine.syncNow();
    this.isSyncing = false;
    return hasSucceeded ?? false;
  }

  /** Runs `save`, which reports its record before writing it, and tells the model the outcome. */
  async saveRecord(save: (reportRecord: (record: ModelRecord) => void) => void): Promise<void> {
    const records: ModelRecord[] = [];
    try {
      save((record) => records.push(record));
    } catch (error) {
      if (!(error instanceof StorageWriteError)) throw error;
      if (!this.isKilled) return;
    }
    // Lets the flush finish that the save started. The user then sees the record as saved.
    await new Promise(setImmediate);
    if (this.isKilled) this.interruptedRecords.push(...records);
    else for (const record of records) this.environment.model.addRecord(record, this.name);
  }

  async restart(): Promise<void> {
    this.store.clearFault();
    this.app = createAppContainer(this.services);
    await this.app.sessionStore.getState().restoreSession();
    this.openOffice();
    const databases = this.app.databases.openAll();
    for (const record of this.interruptedRecords.splice(0)) {
      if (!databases.some(({ outbox }) => outbox.get(record.id))) continue;
      this.environment.model.addRecord(record, this.name);
    }
    await new Promise(setImmediate);
  }

  private openOffice(): void {
    const { session } = this.app.sessionStore.getState();
    this.container = session && createOfficeContainer(this.app, session);
    this.container?.syncEngine.start();
  }

  private createServices(): Services {
    const deviceStore = new MemoryStore();
    const runIfAlive = async <Result>(action: () => Result): Promise<Result> => {
      if (this.isKilled) throw new Error(`${this.name} was killed`);
      return action();
    };
    const getUrl = (): string => this.environment.server.url;
    const services = {
      config: {
        get apiUrl() {
          return getUrl();
        },
      },
      clock: { getNow: () => new Date(this.environment.getNow().getTime() + this.clockOffsetMs) },
      getRandomBytes: (byteCount: number) => this.environment.random.getBytes(byteCount),
      openStore: (storeId: string) => (storeId.startsWith('office-') ? this.store : deviceStore),
      secrets: {
        getSecret: async (key: string) => this.secrets.get(key) ?? null,
        setSecret: (key: string, value: string) =>
          runIfAlive(() => void this.secrets.set(key, value)),
        deleteSecret: async (key: string) => void (this.isKilled || this.secrets.delete(key)),
      },
      network: {
        // Reporting no connection disables the engine's timers, so only the schedule starts a cycle.
        subscribe: (listener: (isOnline: boolean) => void) => {
          listener(false);
          return () => undefined;
        },
        httpAdapter: ((config) =>
          runIfAlive(() => this.faultyAdapter ?? this.environment.sendRequest).then((send) =>
            send(config),
          )) satisfies AxiosAdapter,
      },
      system: { getLanguage: () => 'en' },
    };
    // The hardware that is left out belongs to the screens.
    return services as unknown as Services;
  }
}
