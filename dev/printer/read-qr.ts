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

/** Returns the text of the QR code on `bitmap`, or null when none decodes. */
export function readQr(bitmap: Bitmap): string | null {
  const { width, height } = bitmap;
  if (width === 0 || height === 0) return null;
  const pixels = convertBitmapToRgba(bitmap);
  return jsQR(pixels, width, height, { inversionAttempts: 'dontInvert' })?.data ?? null;
}
