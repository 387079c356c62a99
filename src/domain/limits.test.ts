import vectors from '@test/vectors/limits.json';

import { LIMITS } from './limits';

describe('LIMITS', () => {
  it('equals the limits that the server is tested against', () => {
    expect(LIMITS).toEqual(vectors);
  });

  it('keeps the largest line total calculation within the safe integer range', () => {
    const largestProduct = LIMITS.quantityThousandths * LIMITS.unitPricePaisa;
    expect(largestProduct + 500).toBeLessThan(Number.MAX_SAFE_INTEGER);
  });
});
