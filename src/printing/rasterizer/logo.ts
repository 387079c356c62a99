import type { SkiaApi } from '@/services/rasterizer-resources';

import { createBitmap, setDotBlack, type Bitmap } from '../bitmap';
import { drawPixels } from './pixels';

const MAX_LOGO_HEIGHT_DOTS = 160;

/** Floyd–Steinberg error diffusion of opaque RGBA pixels. */
function ditherPixels(pixels: Uint8Array, width: number, height: number): Bitmap {
  const bitmap = createBitmap(width, height);
  const errors = new Float32Array(width * (height + 1) + 1);
  const addError = (index: number, error: number): void => {
    errors[index] = (errors[index] ?? 0) + error;
  };
  for (let index = 0; index < width * height; index++) {
    // The server stores logos as greyscale, so one channel is the luminance.
    const luminance = (pixels[index * 4 + 1] ?? 255) + (errors[index] ?? 0);
    const isBlack = luminance < 128;
    const x = index % width;
    if (isBlack) setDotBlack(bitmap, x, (index - x) / width);
    const error = (isBlack ? luminance : luminance - 255) / 16;
    if (error === 0) continue;
    addError(index + width, error * 5);
    if (x > 0) addError(index + width - 1, error * 3);
    if (x < width - 1) {
      addError(index + 1, error * 7);
      addError(index + width + 1, error);
    }
  }
  return bitmap;
}

/** Returns the centred logo. A file that does not decode gives no rows, so the bill still prints. */
export function rasterizeLogo(skia: SkiaApi, png: Uint8Array, width: number): Bitmap {
  const data = skia.Data.fromBytes(png);
  const image = skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) return createBitmap(width, 0);

  const paint = skia.Paint();
  try {
    const scale = Math.min(1, width / image.width(), MAX_LOGO_HEIGHT_DOTS / image.height());
    const logoWidth = Math.ceil(image.width() * scale);
    const height = Math.ceil(image.height() * scale);
    const pixels = drawPixels(skia, width, height, (canvas) => {
      canvas.clear(skia.Color('white'));
      canvas.drawImageRect(
        image,
        skia.XYWHRect(0, 0, image.width(), image.height()),
        skia.XYWHRect(Math.floor((width - logoWidth) / 2), 0, logoWidth, height),
        paint,
      );
    });
    return ditherPixels(pixels, width, height);
  } finally {
    paint.dispose();
    image.dispose();
  }
}
