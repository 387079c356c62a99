import { PNG } from 'pngjs';

import type { FileToPick } from './phone';

export const LOGO_SIZE = 120;

/** A black ring around a black disc, on a transparent background. */
export function createLogoFile(): FileToPick {
  const png = new PNG({ width: LOGO_SIZE, height: LOGO_SIZE });
  const radius = LOGO_SIZE / 2;
  for (let index = 0; index < LOGO_SIZE ** 2; index++) {
    const distance = Math.hypot((index % LOGO_SIZE) - radius, index / LOGO_SIZE - radius) / radius;
    if (distance < 0.6 || (distance > 0.8 && distance < 1)) png.data[index * 4 + 3] = 255;
  }
  return { name: 'logo.png', mimeType: 'image/png', buffer: PNG.sync.write(png) };
}
