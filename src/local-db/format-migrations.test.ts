import { MemoryStore } from '@test/memory-store';

import { ChangeFeed } from './change-feed';
import { migrateFormat, NewerFormatError } from './format-migrations';
import { JsonStore } from './json-store';
import { Metadata } from './metadata';

function openStore(formatVersion?: number) {
  const store = new JsonStore(new MemoryStore());
  const metadata = new Metadata(store, new ChangeFeed());
  if (formatVersion !== undefined) metadata.set('formatVersion', formatVersion);
  return { store, metadata };
}

it('marks a new store with the current version and migrates nothing', () => {
  const { store, metadata } = openStore();
  const migration = jest.fn();

  migrateFormat(store, metadata, [migration]);

  expect(metadata.get('formatVersion')).toBe(2);
  expect(migration).not.toHaveBeenCalled();
});

it('runs only the migrations that an older store lacks', () => {
  const { store, metadata } = openStore(2);
  const migrations = [jest.fn(), jest.fn()];

  migrateFormat(store, metadata, migrations);

  expect(migrations.map((migration) => migration.mock.calls.length)).toEqual([0, 1]);
  expect(metadata.get('formatVersion')).toBe(3);
});

it('refuses a store that a later release wrote', () => {
  const { store, metadata } = openStore(2);

  expect(() => migrateFormat(store, metadata, [])).toThrow(NewerFormatError);
});
