import { getSignature } from '@/domain/qr-payload';
import { buildPass } from '@test/factories';
import { MemoryStore } from '@test/memory-store';

import { LocalDatabase } from './local-database';

describe('findBySignature', () => {
  it('finds a pass that was stored after an earlier lookup', () => {
    const { passes } = new LocalDatabase(new MemoryStore());
    const laterPass = buildPass();
    passes.store(buildPass());
    expect(passes.findBySignature(getSignature(laterPass.code))).toBeUndefined();

    passes.store(laterPass);

    expect(passes.findBySignature(getSignature(laterPass.code))).toEqual(laterPass);
  });

  it("reads one value once the date's passes are indexed", () => {
    const store = new MemoryStore();
    const { passes } = new LocalDatabase(store);
    const pass = buildPass();
    [buildPass(), buildPass(), pass].forEach((storedPass) => passes.store(storedPass));
    passes.findBySignature('00000000');
    const getString = jest.spyOn(store, 'getString');

    passes.findBySignature(getSignature(pass.code));

    expect(getString).toHaveBeenCalledTimes(1);
  });
});
