import type { Chhapan } from './catalog';

export function isChhapanOpen(
  chhapan: Pick<Chhapan, 'retiredAt' | 'remainingCftThousandths'>,
): boolean {
  return chhapan.retiredAt === null && chhapan.remainingCftThousandths > 0;
}
