import { create } from 'qrcode';

import { QR_ERROR_CORRECTION_LEVEL, QR_QUIET_ZONE_MODULES } from './paper-document';

/** Coordinates are in modules and include the quiet zone. */
export interface QrModules {
  size: number;
  darkModules: { x: number; y: number }[];
}

export function createQrModules(payload: string): QrModules {
  const { size, data } = create(payload, {
    errorCorrectionLevel: QR_ERROR_CORRECTION_LEVEL,
  }).modules;
  const darkModules: QrModules['darkModules'] = [];
  data.forEach((isDark, index) => {
    if (!isDark) return;
    darkModules.push({
      x: (index % size) + QR_QUIET_ZONE_MODULES,
      y: Math.floor(index / size) + QR_QUIET_ZONE_MODULES,
    });
  });
  return { size: size + 2 * QR_QUIET_ZONE_MODULES, darkModules };
}
