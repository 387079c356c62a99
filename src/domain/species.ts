import type { LocalizedName } from './catalog';
import type { Language } from './device-settings';
import speciesTable from './species-table.json';
import { normalizeSearchText } from './text';

/** Common timber species, the most traded first. A chhapan may also name any other species. */
export const SPECIES: readonly LocalizedName[] = speciesTable;

const SPECIES_BY_NAME = new Map(
  SPECIES.flatMap((species) =>
    [species.nameEn, species.nameNe].map((name) => [normalizeSearchText(name), species] as const),
  ),
);

/** Finds a listed species by its name in either language. */
export function findSpecies(name: string): LocalizedName | undefined {
  return SPECIES_BY_NAME.get(normalizeSearchText(name));
}

/** Translates a listed species; returns any other `name` unchanged. */
export function getSpeciesName(name: string, language: Language): string {
  return findSpecies(name)?.[language === 'ne' ? 'nameNe' : 'nameEn'] ?? name;
}
