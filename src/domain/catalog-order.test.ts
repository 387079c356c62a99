import { buildProduct } from '@test/factories';

import { sortCatalogEntries } from './catalog-order';

it('orders active entries first, then by kind, then oldest first', () => {
  const expected = [
    buildProduct({ kind: 'grass', createdAt: '2027-01-01T00:00:00.000Z' }),
    buildProduct({ kind: 'grass', createdAt: '2027-01-02T00:00:00.000Z' }),
    buildProduct({ kind: 'firewood', createdAt: '2026-01-01T00:00:00.000Z' }),
    buildProduct({ kind: 'grass', active: false }),
  ];

  expect(sortCatalogEntries([...expected].reverse())).toEqual(expected);
});
