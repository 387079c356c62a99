import type { JsonStore } from './json-store';
import type { Metadata } from './metadata';

/** Must be safe to run again after a kill: the version is saved only when it has finished. */
export type FormatMigration = (store: JsonStore) => void;

/** The migration at index `n` converts format `n + 1` to format `n + 2`. */
const FORMAT_MIGRATIONS: readonly FormatMigration[] = [];

export class NewerFormatError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Stored formatVersion ${storedVersion} is above supported version ${supportedVersion}`);
    this.name = 'NewerFormatError';
  }
}

export function migrateFormat(
  store: JsonStore,
  metadata: Metadata,
  migrations: readonly FormatMigration[] = FORMAT_MIGRATIONS,
): void {
  const supportedVersion = migrations.length + 1;
  let version = metadata.get('formatVersion') ?? supportedVersion;
  if (version > supportedVersion) throw new NewerFormatError(version, supportedVersion);
  metadata.set('formatVersion', version);
  for (const migrate of migrations.slice(version - 1)) {
    migrate(store);
    version += 1;
    metadata.set('formatVersion', version);
  }
}
