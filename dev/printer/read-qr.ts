import jsQR from 'jsqr';

import { isDotBlack, type Bitmap } from '@/printing/bitmap';

/** Returns opaque black and white pixels, as `ImageData` and PNG encoders take them. */
export function convertBitmapToRgba(bitmap: Bitmap): Uint8ClampedArray<ArrayBuffer> {
  const pixels = new Uint8ClampedArray(bitmap.width * bitmap.height * 4).fill(255);
  for (let y = 0; y < bitmap.height; y++) {
    for (let x = 0; x < bitmap.width; x++) {
      const index = (y * bitmap.width + x) * 4;
      if (isDotBlack(bitmap, x, y)) pixels.fill(0, index, index + 3);
    }
  }
  return pixels;
}

/** Averages each 2 by 2 block of dots into one grey pixel, as a camera's optics do. */
function photographBitmap(bitmap: Bitmap, width: number, height: number): Uint8ClampedArray {
  const pixels = new Uint8ClampedArray(width * height * 4).fill(255);
  for (let index = 0; index < width * height; index++) {
    const x = (index % width) * 2;
    const y = ((index - x / 2) / width) * 2;
    let blackCount = 0;
    for (let dot = 0; dot < 4; dot++) {
      if (isDotBlack(bitmap, x + (dot & 1), y + (dot >> 1))) blackCount++;
    }
    if (blackCount > 0) pixels.fill(255 - blackCount * 64, index * 4, index * 4 + 3);
  }
  return pixels;
}

/** Returns the text of the QR code on `bitmap`, or null when none decodes. */
export function readQr(bitmap: Bitmap): string | null {
  const width = bitmap.width >> 1;
  const height = bitmap.height >> 1;
  if (width === 0 || height === 0) return null;
  const pixels = photographBitmap(bitmap, width, height);
  return jsQR(pixels, width, height, { inversionAttempts: 'dontInvert' })?.data ?? null;
}
