import { concatBytes } from '@noble/hashes/utils.js';

import type { PaperWidthMm } from '@/domain/device-settings';

/** A 1-bit image in rows of `width / 8` bytes. The most significant bit is the leftmost dot; 1 is black. */
export interface Bitmap {
  /** A multiple of 8. */
  width: number;
  height: number;
  data: Uint8Array;
}

export const PAPER_WIDTH_DOTS: Record<PaperWidthMm, number> = { 58: 384, 80: 576 };

export function createBitmap(width: number, height: number): Bitmap {
  return { width, height, data: new Uint8Array((width / 8) * height) };
}

export function getRows(bitmap: Bitmap, top: number, rowCount: number): Uint8Array {
  const bytesPerRow = bitmap.width / 8;
  return bitmap.data.subarray(top * bytesPerRow, (top + rowCount) * bytesPerRow);
}

export function isDotBlack({ width, data }: Bitmap, x: number, y: number): boolean {
  return ((data[(y * width + x) >> 3] ?? 0) & (0x80 >> (x & 7))) !== 0;
}

export function setDotBlack({ width, data }: Bitmap, x: number, y: number): void {
  const index = (y * width + x) >> 3;
  data[index] = (data[index] ?? 0) | (0x80 >> (x & 7));
}

/** Joins bitmaps of the given `width` from top to bottom. */
export function stackBitmaps(width: number, bitmaps: Bitmap[]): Bitmap {
  const height = bitmaps.reduce((sum, bitmap) => sum + bitmap.height, 0);
  return { width, height, data: concatBytes(...bitmaps.map((bitmap) => bitmap.data)) };
}
