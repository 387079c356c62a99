import type { AlphaType, ColorType, SkCanvas } from '@shopify/react-native-skia';

import type { SkiaApi } from '@/services/rasterizer-resources';

import { createBitmap, type Bitmap } from '../bitmap';

// Importing Skia's enums as values would load its native module.
const RGBA_8888: ColorType = 4;
const PREMULTIPLIED: AlphaType = 2;

/** Slightly under half coverage, which keeps thin Devanagari strokes unbroken. */
const BLACK_ALPHA_THRESHOLD = 115;

/** Calls `draw` on a transparent canvas and returns its premultiplied RGBA pixels. */
export function drawPixels(
  skia: SkiaApi,
  width: number,
  height: number,
  draw: (canvas: SkCanvas) => void,
): Uint8Array {
  const surface = skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Cannot allocate a surface: width=${width}, height=${height}`);
  try {
    const canvas = surface.getCanvas();
    canvas.clear(skia.Color('transparent'));
    draw(canvas);
    // An image snapshot's readPixels would open a GL context on Android.
    const info = { width, height, colorType: RGBA_8888, alphaType: PREMULTIPLIED };
    const pixels = canvas.readPixels(0, 0, info);
    if (!pixels) throw new Error(`Cannot read the surface: width=${width}, height=${height}`);
    return new Uint8Array(pixels.buffer, pixels.byteOffset, pixels.byteLength);
  } finally {
    surface.dispose();
  }
}

/** Runs once a dot on an interpreter, so the loop is unrolled and makes no calls. */
export function thresholdAlpha(pixels: Uint8Array, width: number, height: number): Bitmap {
  const bitmap = createBitmap(width, height);
  const { data } = bitmap;
  const byteCount = data.length;
  const threshold = BLACK_ALPHA_THRESHOLD;
  for (let index = 0, alpha = 3; index < byteCount; index++, alpha += 32) {
    let byte = 0;
    if ((pixels[alpha] as number) > threshold) byte |= 0x80;
    if ((pixels[alpha + 4] as number) > threshold) byte |= 0x40;
    if ((pixels[alpha + 8] as number) > threshold) byte |= 0x20;
    if ((pixels[alpha + 12] as number) > threshold) byte |= 0x10;
    if ((pixels[alpha + 16] as number) > threshold) byte |= 0x08;
    if ((pixels[alpha + 20] as number) > threshold) byte |= 0x04;
    if ((pixels[alpha + 24] as number) > threshold) byte |= 0x02;
    if ((pixels[alpha + 28] as number) > threshold) byte |= 0x01;
    data[index] = byte;
  }
  return bitmap;
}
