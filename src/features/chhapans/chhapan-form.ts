import * as z from 'zod/mini';

import { createQuantitySchema, createTextSchema, removeGrouping } from '@/components/form';
import type { Chhapan } from '@/domain/catalog';
import { LIMITS } from '@/domain/limits';
import { findSpecies, getSpeciesName } from '@/domain/species';
import type { Formatter } from '@/i18n';

export const chhapanSchema = z.pipe(
  z.object({
    markNo: createTextSchema(LIMITS.shortTextLength),
    species: createTextSchema(),
    volume: createQuantitySchema('cft'),
  }),
  // `retiredAt` never differs from its initial value here, so only a new chhapan saves it.
  z.transform(({ markNo, species, volume }) => ({
    markNo,
    species: findSpecies(species)?.nameEn ?? species,
    volumeCftThousandths: volume,
    retiredAt: null,
  })),
);

export function createChhapanValues(
  chhapan: Chhapan | undefined,
  formatter: Formatter,
): z.input<typeof chhapanSchema> {
  if (!chhapan) return { markNo: '', species: '', volume: '' };
  return {
    markNo: chhapan.markNo,
    species: getSpeciesName(chhapan.species, formatter.language),
    volume: removeGrouping(formatter.formatQuantity(chhapan.volumeCftThousandths)),
  };
}
