import { buildChhapan, buildEdit, buildSale, buildSaleLine, buildVoid } from '@test/factories';
import { MemoryStore } from '@test/memory-store';

import { LocalDatabase } from './local-database';

const chhapan = buildChhapan({ volumeCftThousandths: 10_000, revision: 1 });
const sale = buildSale({
  lines: [
    buildSaleLine({
      kind: 'furniture_wood',
      unit: 'cft',
      qtyThousandths: 4_000,
      chhapanId: chhapan.id,
    }),
  ],
});
const acceptedSale = { ...sale, acceptedRevision: 2 };
const chhapanAfterSale = { ...chhapan, remainingCftThousandths: 6_000, revision: 3 };

let database: LocalDatabase;

beforeEach(() => {
  database = new LocalDatabase(new MemoryStore());
  database.storeServerRows({ chhapans: [chhapan] });
});

function getRemainingVolume() {
  return database.chhapans.get(chhapan.id)?.remainingCftThousandths;
}

it('subtracts a pending sale', () => {
  database.outbox.save({ type: 'bill', data: sale });

  expect(getRemainingVolume()).toBe(6_000);
});

it("keeps subtracting a sale that was accepted after the chhapan's revision", () => {
  database.outbox.save({ type: 'bill', data: sale });
  database.storeServerRows({ bills: [acceptedSale] });

  expect(getRemainingVolume()).toBe(6_000);
});

it("does not subtract a pending sale that the server's figure includes", () => {
  database.outbox.save({ type: 'bill', data: sale });
  database.storeServerRows({ bills: [acceptedSale], chhapans: [chhapanAfterSale] });

  expect(getRemainingVolume()).toBe(6_000);
});

it('returns the volume of an accepted sale with a pending void', () => {
  database.storeServerRows({ bills: [acceptedSale], chhapans: [chhapanAfterSale] });
  database.voids.save(buildVoid({}, sale));

  expect(getRemainingVolume()).toBe(10_000);
});

it('draws nothing for a pending sale with a pending void', () => {
  database.outbox.save({ type: 'bill', data: sale });
  database.voids.save(buildVoid({}, sale));

  expect(getRemainingVolume()).toBe(10_000);
});

it('returns the volume once when another admin has voided the same sale', () => {
  database.voids.save(buildVoid({}, sale));
  database.storeServerRows({
    bills: [acceptedSale],
    voids: [{ ...buildVoid({}, sale), acceptedRevision: 4 }],
    chhapans: [{ ...chhapan, revision: 5 }],
  });

  expect(getRemainingVolume()).toBe(10_000);
});

it('keeps the sold volume when the total volume is edited', () => {
  database.storeServerRows({ chhapans: [chhapanAfterSale] });
  database.chhapans.saveEdit(
    buildEdit('chhapan', { entityId: chhapan.id, changes: { volumeCftThousandths: 15_000 } }),
  );

  expect(getRemainingVolume()).toBe(11_000);
});
