import type { Chhapan } from '@/domain/catalog';
import { isChhapanOpen } from '@/domain/chhapan';
import { LIMITS } from '@/domain/limits';
import { findSpecies } from '@/domain/species';
import { normalizeSearchText } from '@/domain/text';

export const CHHAPAN_FILTERS = ['all', 'open', 'closed'] as const;
export type ChhapanFilter = (typeof CHHAPAN_FILTERS)[number];

export type ChhapanStatus = 'open' | 'soldOut' | 'oversold' | 'retired';

export function getChhapanStatus(chhapan: Chhapan): ChhapanStatus {
  if (isChhapanOpen(chhapan)) return 'open';
  if (chhapan.remainingCftThousandths < 0) return 'oversold';
  return chhapan.retiredAt === null ? 'soldOut' : 'retired';
}

/** Returns thousandths of a cft. */
export function getSoldVolume(chhapan: Chhapan): number {
  return chhapan.volumeCftThousandths - chhapan.remainingCftThousandths;
}

/** A mark is written as `S-101`, `s 101` or `S१०१`; all three have one key. */
function createMarkKey(markNo: string): string {
  return normalizeSearchText(markNo).replace(/[ -]/g, '');
}

const STATUS_RANKS: Record<ChhapanStatus, number> = {
  oversold: 0,
  open: 1,
  soldOut: 2,
  retired: 2,
};

/** Pads the numbers in the mark, so that `S-9` sorts before `S-10`. */
function createSortKey(chhapan: Chhapan): string {
  const markKey = createMarkKey(chhapan.markNo).replace(/\d+/g, (digits) =>
    digits.padStart(LIMITS.shortTextLength, '0'),
  );
  return `${STATUS_RANKS[getChhapanStatus(chhapan)]}${markKey}`;
}

/** Orders oversold chhapans first, then open ones, then the rest; each group by mark number. */
export function sortChhapans(chhapans: readonly Chhapan[]): Chhapan[] {
  return chhapans
    .map((chhapan) => ({ chhapan, key: createSortKey(chhapan) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ chhapan }) => chhapan);
}

export function filterChhapans(chhapans: readonly Chhapan[], filter: ChhapanFilter): Chhapan[] {
  return chhapans.filter(
    (chhapan) => filter === 'all' || isChhapanOpen(chhapan) === (filter === 'open'),
  );
}

/** Matches the mark number, or the species in either language. */
export function searchChhapans(chhapans: readonly Chhapan[], searchText: string): Chhapan[] {
  const markKey = createMarkKey(searchText);
  const speciesText = normalizeSearchText(searchText);
  return chhapans.filter(({ markNo, species }) => {
    if (createMarkKey(markNo).includes(markKey)) return true;
    const listedSpecies = findSpecies(species);
    const names = listedSpecies ? [listedSpecies.nameEn, listedSpecies.nameNe] : [species];
    return names.some((name) => normalizeSearchText(name).includes(speciesText));
  });
}

/** Returns a chhapan other than `ownId` that has the mark `markNo`. */
export function findRepeatedMark(
  chhapans: readonly Chhapan[],
  markNo: string,
  ownId: string | null,
): Chhapan | undefined {
  const markKey = createMarkKey(markNo);
  if (markKey === '') return undefined;
  return chhapans.find(
    (chhapan) => chhapan.id !== ownId && createMarkKey(chhapan.markNo) === markKey,
  );
}
