import { createBitmap, getRows, setDotBlack, type Bitmap } from '../bitmap';
import { createQrModules } from '../qr-modules';

const MIN_MODULE_DOTS = 6;
const MAX_MODULE_DOTS = 9;
const TARGET_WIDTH_RATIO = 0.75;

/** Returns the centred code with its quiet zone, at a whole number of dots a module. */
export function rasterizeQr(payload: string, width: number): Bitmap {
  const { size, darkModules } = createQrModules(payload);
  const targetModuleDots = Math.floor((width * TARGET_WIDTH_RATIO) / size);
  const moduleDots = Math.min(MAX_MODULE_DOTS, Math.max(MIN_MODULE_DOTS, targetModuleDots));
  const left = Math.floor((width - size * moduleDots) / 2);
  if (left < 0) throw new Error(`A QR code of ${size} modules does not fit in ${width} dots`);

  const moduleRows = createBitmap(width, size);
  for (const { x, y } of darkModules) {
    for (let dot = 0; dot < moduleDots; dot++) {
      setDotBlack(moduleRows, left + x * moduleDots + dot, y);
    }
  }
  const bitmap = createBitmap(width, size * moduleDots);
  for (let y = 0; y < bitmap.height; y++) {
    getRows(bitmap, y, 1).set(getRows(moduleRows, Math.floor(y / moduleDots), 1));
  }
  return bitmap;
}
