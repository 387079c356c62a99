import { buildCreationEdit, buildEdit, buildProduct } from '@test/factories';
import { MemoryStore } from '@test/memory-store';

import { LocalDatabase } from './local-database';

const product = buildProduct({ nameEn: 'Grass', unitPrice: 5_000, revision: 2 });

let database: LocalDatabase;

beforeEach(() => {
  database = new LocalDatabase(new MemoryStore());
});

it('lists an entity that was created offline', () => {
  database.products.saveEdit(buildCreationEdit('product', product));

  expect(database.products.list()).toMatchObject([{ id: product.id, nameEn: 'Grass' }]);
});

it('queues only the fields that changed', () => {
  database.storeServerRows({ products: [product] });

  database.products.saveEdit(
    buildEdit('product', { entityId: product.id, changes: { nameEn: 'Fodder', unitPrice: 5_000 } }),
  );

  expect(database.outbox.listRecords('edit')[0]?.changes).toEqual({ nameEn: 'Fodder' });
});

it("field case 23: lays a pending rename over another admin's price change", () => {
  database.storeServerRows({ products: [product] });
  database.products.saveEdit(
    buildEdit('product', { entityId: product.id, changes: { nameEn: 'Fodder' } }),
  );

  database.storeServerRows({ products: [{ ...product, unitPrice: 6_000, revision: 3 }] });

  expect(database.products.get(product.id)).toMatchObject({ nameEn: 'Fodder', unitPrice: 6_000 });
});

it('ignores an older revision of a row', () => {
  database.storeServerRows({ products: [product] });

  database.storeServerRows({ products: [{ ...product, unitPrice: 4_000, revision: 1 }] });

  expect(database.products.get(product.id)?.unitPrice).toBe(5_000);
});

it('stops applying an edit that the server rejected', () => {
  database.storeServerRows({ products: [product] });
  const edit = buildEdit('product', { entityId: product.id, changes: { unitPrice: 1 } });
  database.products.saveEdit(edit);

  database.outbox.setSyncState(edit.id, 'conflict', 'malformed');

  expect(database.products.get(product.id)?.unitPrice).toBe(5_000);
});

it('shows no product for a pending price change whose stored row is unreadable', () => {
  const storage = new MemoryStore();
  const product = buildProduct();
  const { products } = new LocalDatabase(storage);
  products.storeServerRow(product);
  products.saveEdit(buildEdit('product', { entityId: product.id, changes: { unitPrice: 1 } }));
  storage.set(`product/${product.id}`, '{');

  expect(new LocalDatabase(storage.reopen()).products.list()).toEqual([]);
});

it('finds no entity for an empty id while an edit is pending', () => {
  const { products } = new LocalDatabase(new MemoryStore());
  products.saveEdit(buildCreationEdit('product', buildProduct()));

  expect(products.get('')).toBeUndefined();
});
