import type { CalendarTable } from '@/domain/bikram-sambat';
import type { PhoneSyncSnapshot } from '@/domain/report-completeness';
import type { KeyValueStore } from '@/services/services';

import type { ChangeFeed } from './change-feed';
import type { JsonStore } from './json-store';
import {
  allowNull,
  isBoolean,
  isInteger,
  isString,
  isTimestamp,
  matchArray,
  matchObject,
  type ShapeCheck,
} from './shape-check';

const PARTITION = 'metadata';

export interface MetadataValues {
  formatVersion: number;
  installationId: string;
  /** The device part of the numbers of the bills made on this phone. */
  deviceShort: string;
  /** The server's epoch that the stored rows belong to. A database restore changes it. */
  epoch: string;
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

const VALUE_SHAPES: Record<keyof MetadataValues, ShapeCheck> = {
  formatVersion: (value) => isInteger(value) && Number(value) > 0,
  installationId: isString,
  deviceShort: isString,
  epoch: isString,
  cursor: isString,
  serverTime: isTimestamp,
  lastSyncAt: isTimestamp,
  calendarTable: matchObject({
    version: isInteger,
    firstYear: isInteger,
    firstDate: isTimestamp,
    monthLengths: matchArray(matchArray(isInteger)),
  }),
  phoneSyncs: matchObject({
    fetchedAt: isTimestamp,
    phones: matchArray(
      matchObject({
        deviceShort: isString,
        lastSyncAt: allowNull(isTimestamp),
        lastStaffUid: isString,
        lastStaffName: isString,
      }),
    ),
  }),
  logo: matchObject({ version: isString, pngBase64: isString }),
  lastBill: matchObject({ id: isString, isShown: isBoolean }),
  isSetupDismissed: isBoolean,
};

/** Reads one key, so that it needs no open database. */
export function hasInstallationId(storage: KeyValueStore): boolean {
  return storage.getString(`${PARTITION}/installationId`) !== undefined;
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
      matchObject({ value: VALUE_SHAPES[name] }),
    )?.value;
    return this.cachedValues[name];
  }

  set<Name extends keyof MetadataValues>(name: Name, value: MetadataValues[Name]): void {
    if (this.get(name) === value) return;
    this.store.write(PARTITION, name, { value });
    this.cachedValues[name] = value;
    this.changes.publish('metadata');
  }
}
