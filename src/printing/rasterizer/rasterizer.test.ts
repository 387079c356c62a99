import { decodeEscPos } from '@dev/printer/decode-escpos';
import { readQr } from '@dev/printer/read-qr';
import { buildSale } from '@test/factories';
import {
  buildBillOptions,
  buildLogoPng,
  PAPER_SETTINGS,
  SAMPLE_BILLS,
  type SampleBill,
} from '@test/paper-samples';
import { loadRasterizerResources } from '@test/rasterizer-resources';

import type { DeviceSettings } from '@/domain/device-settings';

import { createBitmap, isDotBlack, setDotBlack, type Bitmap } from '../bitmap';
import { createBillDocument } from '../documents/bill-document';
import { encodeBitmap } from '../escpos';
import type { PaperBlock } from '../paper-document';
import { Rasterizer } from './rasterizer';

const LAYOUTS = [
  { paperMm: 58, language: 'en', imageMode: 'raster' },
  { paperMm: 58, language: 'ne', imageMode: 'column' },
  { paperMm: 80, language: 'en', imageMode: 'column' },
  { paperMm: 80, language: 'ne', imageMode: 'raster' },
] as const;

let rasterizer: Rasterizer;

beforeAll(async () => {
  rasterizer = new Rasterizer(await loadRasterizerResources());
});

function encodeBill({ bill, options }: SampleBill, overrides: Partial<DeviceSettings>): Uint8Array {
  const settings = { ...PAPER_SETTINGS, ...overrides };
  const document = createBillDocument(bill, buildBillOptions({ ...options, settings }));
  return encodeBitmap(rasterizer.rasterizeDocument(document, settings.paperMm), settings);
}

function rasterizeBlocks(...blocks: PaperBlock[]): Bitmap {
  return rasterizer.rasterizeDocument({ title: '', language: 'en', blocks }, 58);
}

function mapDots(source: Bitmap, isBlack: (x: number, y: number) => boolean): Bitmap {
  const bitmap = createBitmap(source.width, source.height);
  for (let y = 0; y < source.height; y++) {
    for (let x = 0; x < source.width; x++) if (isBlack(x, y)) setDotBlack(bitmap, x, y);
  }
  return bitmap;
}

/** A 5 by 5 box blur with a dark threshold, like ink that spreads or a camera out of focus. */
function blurBitmap(paper: Bitmap): Bitmap {
  return mapDots(paper, (x, y) => {
    let blackCount = 0;
    for (let row = y - 2; row <= y + 2; row++) {
      for (let column = x - 2; column <= x + 2; column++) {
        if (isDotBlack(paper, column, row)) blackCount++;
      }
    }
    return blackCount >= 10;
  });
}

function dropDots(paper: Bitmap, dropRatio: number): Bitmap {
  let seed = 1;
  return mapDots(paper, (x, y) => {
    seed = (seed * 48_271) % 2_147_483_647;
    return isDotBlack(paper, x, y) && seed / 2_147_483_647 >= dropRatio;
  });
}

function countColumnDots(bitmap: Bitmap, x: number): number {
  let dotCount = 0;
  for (let y = 0; y < bitmap.height; y++) if (isDotBlack(bitmap, x, y)) dotCount++;
  return dotCount;
}

function getInkedColumns(bitmap: Bitmap): number[] {
  const columns = Array.from({ length: bitmap.width }, (_, x) => x);
  return columns.filter((x) => countColumnDots(bitmap, x) > 0);
}

function measureText(text: string): number {
  const columns = getInkedColumns(rasterizeBlocks({ type: 'text', text }));
  return Math.max(...columns) - Math.min(...columns);
}

describe.each(LAYOUTS)('a $paperMm mm bill in $language, $imageMode mode', (layout) => {
  // A fixed id keeps the QR modules, and so the damaged images, the same in every run.
  const bill = buildSale({}, { getRandomBytes: (count) => new Uint8Array(count).fill(0xa7) });
  const printPaper = () => decodeEscPos(encodeBill({ bill }, layout));

  it('has a QR code that decodes from the printed bytes', () => {
    expect(readQr(printPaper())).toBe(bill.purji?.code);
  });

  it('has a QR code that decodes when blurred', () => {
    expect(readQr(blurBitmap(printPaper()))).toBe(bill.purji?.code);
  });

  it('has a QR code that decodes with 2% of its dots dropped', () => {
    expect(readQr(dropDots(printPaper(), 0.02))).toBe(bill.purji?.code);
  });

  it.each(Object.entries(SAMPLE_BILLS))('keeps the %s bill inside the paper', (_name, sample) => {
    const paper = decodeEscPos(encodeBill(sample, layout));
    expect(paper.width).toBe(layout.paperMm === 58 ? 384 : 576);
    expect([countColumnDots(paper, 0), countColumnDots(paper, paper.width - 1)]).toEqual([0, 0]);
  });
});

describe('Rasterizer', () => {
  it.each(['en', 'ne'] as const)('sends a 58 mm grass bill in %s in 36 KB or less', (language) => {
    expect(encodeBill(SAMPLE_BILLS.grass, { language }).length).toBeLessThanOrEqual(36_000);
  });

  it('field case 21: prints Devanagari names in English mode with a QR code that decodes', () => {
    const bill = buildSale({ customerName: 'श्रीकृष्ण चौधरी', clerkName: 'Ram मिति' });
    expect(readQr(decodeEscPos(encodeBill({ bill }, { language: 'en' })))).toBe(bill.purji?.code);
  });

  it('field case 21: joins consonants into conjuncts', () => {
    // A zero-width non-joiner after the virama asks for the wider, unjoined letters.
    expect(measureText('श्रीकृष्ण')).toBeLessThan(measureText('श्\u200cरीकृष्\u200cण') - 10);
  });

  it('field case 21: draws the short i matra before its consonant in a mixed line', () => {
    const getMatraLeft = (text: string): number => {
      const line = rasterizeBlocks({ type: 'text', text });
      const plainLine = rasterizeBlocks({ type: 'text', text: 'Ram म' });
      const addedDots = mapDots(
        line,
        (x, y) => isDotBlack(line, x, y) && !isDotBlack(plainLine, x, y),
      );
      return Math.min(...getInkedColumns(addedDots));
    };
    expect(getMatraLeft('Ram मि')).toBeLessThan(measureText('Ram म') - 5);
  });

  it('wraps a value that is wider than the paper instead of truncating it', () => {
    const shortRow = rasterizeBlocks({ type: 'row', left: 'Clerk', right: 'W' });
    const longRow = rasterizeBlocks({ type: 'row', left: 'Clerk', right: 'W'.repeat(120) });
    expect(longRow.height).toBeGreaterThan(shortRow.height * 6);
  });

  it('dithers the grey of a logo into dots of matching density', () => {
    const logo = rasterizeBlocks({ type: 'logo', png: buildLogoPng() });
    const countBandDots = (left: number) =>
      [0, 1, 2, 3].reduce((sum, offset) => sum + countColumnDots(logo, left + offset), 0);
    const darkSide = countBandDots(192 - 32);
    const lightSide = countBandDots(192 + 28);
    expect(lightSide).toBeGreaterThan(0);
    expect(darkSide).toBeGreaterThan(lightSide * 2);
  });

  it('leaves out a logo that does not decode', () => {
    expect(rasterizeBlocks({ type: 'logo', png: Uint8Array.of(1, 2, 3) }).height).toBe(0);
  });
});
