import type { CalendarTable } from '@/domain/bikram-sambat';
import type { PhoneSyncSnapshot } from '@/domain/report-completeness';

import type { ChangeFeed } from './change-feed';
import type { JsonStore } from './json-store';

const PARTITION = 'metadata';

export interface MetadataValues {
  formatVersion: number;
  installationId: string;
  /** The device part of the numbers of the bills made on this phone. */
  deviceShort: string;
  cursor: string;
  /** The latest `serverTime` that the server reported. */
  serverTime: string;
  /** The phone's time at the end of the last complete sync. */
  lastSyncAt: string;
  calendarTable: CalendarTable;
  phoneSyncs: PhoneSyncSnapshot;
  logo: { version: string; pngBase64: string };
  /** The bill most recently saved on this phone, and whether its receipt has been shown. */
  lastBill: { id: string; isShown: boolean };
  /** The admin closed the setup checklist on this phone. */
  isSetupDismissed: boolean;
}

/** Single values that belong to the office on this phone. */
export class Metadata {
  private readonly cachedValues: Partial<MetadataValues> = {};

  constructor(
    private readonly store: JsonStore,
    private readonly changes: ChangeFeed,
  ) {}

  get<Name extends keyof MetadataValues>(name: Name): MetadataValues[Name] | undefined {
    this.cachedValues[name] ??= this.store.read<{ value: MetadataValues[Name] }>(
      PARTITION,
      name,
    )?.value;
    return this.cachedValues[name] as MetadataValues[Name] | undefined;
  }

  set<Name extends keyof MetadataValues>(name: Name, value: MetadataValues[Name]): void {
    if (this.get(name) === value) return;
    this.store.write(PARTITION, name, { value });
    this.cachedValues[name] = value;
    this.changes.publish('metadata');
  }
}
