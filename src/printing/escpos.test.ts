import fc from 'fast-check';

import { decodeEscPos } from '@dev/printer/decode-escpos';

import { createBitmap, getRows, setDotBlack, type Bitmap } from './bitmap';
import { encodeBitmap, FINAL_FEED_DOTS, type EncodeOptions } from './escpos';

const RASTER: EncodeOptions = { imageMode: 'raster', cutsPaper: false };

function buildBitmap(height: number, dots: [number, number][]): Bitmap {
  const bitmap = createBitmap(384, height);
  dots.forEach(([x, y]) => setDotBlack(bitmap, x, y));
  return bitmap;
}

describe('encodeBitmap', () => {
  it.each(['raster', 'column'] as const)('reproduces every dot in %s mode', (imageMode) => {
    const dots = fc.array(fc.tuple(fc.nat(383), fc.nat(699)), { minLength: 1, maxLength: 60 });
    fc.assert(
      fc.property(dots, (blackDots) => {
        const bitmap = buildBitmap(700, blackDots);
        const paper = decodeEscPos(encodeBitmap(bitmap, { imageMode, cutsPaper: false }));
        expect(paper.height).toBe(700 + FINAL_FEED_DOTS);
        expect(Buffer.compare(getRows(paper, 0, 700), bitmap.data)).toBe(0);
      }),
    );
  });

  it('sends blank rows as feeds', () => {
    const bytes = encodeBitmap(buildBitmap(301, [[0, 300]]), RASTER);
    expect([...bytes]).toEqual([
      ...[0x1b, 0x40],
      ...[0x1b, 0x4a, 255, 0x1b, 0x4a, 45],
      ...[0x1d, 0x76, 0x30, 0, 48, 0, 1, 0, 0x80, ...new Uint8Array(47)],
      ...[0x1b, 0x4a, FINAL_FEED_DOTS],
    ]);
  });

  it('splits a tall image into bands of 24 rows', () => {
    const bitmap = createBitmap(384, 50);
    bitmap.data.fill(0xff);
    const hex = Buffer.from(encodeBitmap(bitmap, RASTER)).toString('hex');
    const rowCounts = [...hex.matchAll(/1d7630003000(..)00/g)].map(([, n]) => parseInt(n, 16));
    expect(rowCounts).toEqual([24, 24, 2]);
  });

  it('puts the top dot in the first bit of a column in column mode', () => {
    const bytes = encodeBitmap(buildBitmap(24, [[1, 0]]), { ...RASTER, imageMode: 'column' });
    expect([...bytes.subarray(2, 16)]).toEqual([
      ...[0x1b, 0x33, 24, 0x1b, 0x2a, 33, 0x80, 0x01],
      ...[0, 0, 0, 0x80, 0, 0],
    ]);
  });

  it.each([true, false])('cuts only when cutsPaper is set (%s)', (cutsPaper) => {
    const bytes = encodeBitmap(buildBitmap(1, [[0, 0]]), { ...RASTER, cutsPaper });
    expect(decodeEscPos(bytes).isCut).toBe(cutsPaper);
  });
});
