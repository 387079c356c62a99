import type { PrinterSettings } from '@/domain/device-settings';

import { getRows, type Bitmap } from './bitmap';

export type EncodeOptions = Pick<PrinterSettings, 'imageMode' | 'cutsPaper'>;

/** Printers with a small buffer print a taller image as symbols. */
export const BAND_ROW_COUNT = 24;
/** Moves the last row past the tear bar or cutter, 15 mm at 8 dots/mm. */
export const FINAL_FEED_DOTS = 120;

const ESC = 0x1b;
const GS = 0x1d;
const LF = 0x0a;
const MAX_FEED_DOTS = 255;
const COLUMN_MODE_24_DOT_DOUBLE_DENSITY = 33;

const INITIALIZE = [ESC, 0x40];
const SET_BAND_LINE_SPACING = [ESC, 0x33, BAND_ROW_COUNT];
const RESET_LINE_SPACING = [ESC, 0x32];
const FEED_AND_CUT = [GS, 0x56, 66, 0];

type Chunk = ArrayLike<number>;

interface EncodedBand {
  chunks: Chunk[];
  rowCount: number;
}

function encodeUint16(value: number): number[] {
  return [value & 0xff, value >> 8];
}

function encodeFeed(dotCount: number): number[] {
  const bytes: number[] = [];
  for (let remaining = dotCount; remaining > 0; remaining -= MAX_FEED_DOTS) {
    bytes.push(ESC, 0x4a, Math.min(remaining, MAX_FEED_DOTS));
  }
  return bytes;
}

function isRowBlank({ width, data }: Bitmap, y: number): boolean {
  const end = ((y + 1) * width) / 8;
  for (let index = (y * width) / 8; index < end; index++) {
    if (data[index] !== 0) return false;
  }
  return true;
}

/** `GS v 0`. Trailing blank rows are left to the next feed. */
function encodeRasterBand(bitmap: Bitmap, top: number): EncodedBand {
  let rowCount = Math.min(BAND_ROW_COUNT, bitmap.height - top);
  while (isRowBlank(bitmap, top + rowCount - 1)) rowCount--;
  const header = [GS, 0x76, 0x30, 0, ...encodeUint16(bitmap.width / 8), ...encodeUint16(rowCount)];
  return { chunks: [header, getRows(bitmap, top, rowCount)], rowCount };
}

/** `ESC *`: three bytes a column, with the top dot in the most significant bit. */
function encodeColumnBand(bitmap: Bitmap, top: number): EncodedBand {
  const bytesPerRow = bitmap.width / 8;
  const rows = getRows(bitmap, top, BAND_ROW_COUNT);
  const columns = new Uint8Array(bitmap.width * 3);
  for (let index = 0; index < rows.length; index++) {
    const byte = rows[index];
    if (!byte) continue;
    const y = Math.floor(index / bytesPerRow);
    const rowMask = 0x80 >> (y & 7);
    let target = (index % bytesPerRow) * 8 * 3 + (y >> 3);
    for (let dotMask = 0x80; dotMask > 0; dotMask >>= 1, target += 3) {
      if (byte & dotMask) columns[target] = (columns[target] ?? 0) | rowMask;
    }
  }
  const header = [ESC, 0x2a, COLUMN_MODE_24_DOT_DOUBLE_DENSITY, ...encodeUint16(bitmap.width)];
  return { chunks: [header, columns, [LF]], rowCount: BAND_ROW_COUNT };
}

function concatenateChunks(chunks: Chunk[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Returns a complete ESC/POS program: `ESC @`, image bands, feeds and the optional cut. */
export function encodeBitmap(bitmap: Bitmap, { imageMode, cutsPaper }: EncodeOptions): Uint8Array {
  const isColumnMode = imageMode === 'column';
  const encodeBand = isColumnMode ? encodeColumnBand : encodeRasterBand;
  const chunks: Chunk[] = [INITIALIZE];
  if (isColumnMode) chunks.push(SET_BAND_LINE_SPACING);

  let fedRowCount = 0;
  for (let y = 0; y < bitmap.height; y = Math.max(y + 1, fedRowCount)) {
    if (isRowBlank(bitmap, y)) continue;
    const band = encodeBand(bitmap, y);
    chunks.push(encodeFeed(y - fedRowCount), ...band.chunks);
    fedRowCount = y + band.rowCount;
  }

  if (isColumnMode) chunks.push(RESET_LINE_SPACING);
  chunks.push(encodeFeed(bitmap.height - fedRowCount + FINAL_FEED_DOTS));
  if (cutsPaper) chunks.push(FEED_AND_CUT);
  return concatenateChunks(chunks);
}
