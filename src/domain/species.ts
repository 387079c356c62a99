import type { LocalizedName } from './catalog';
import type { Language } from './device-settings';
import { normalizeSearchText } from './text';

/** Common timber species, the most traded first. A chhapan may also name any other species. */
export const SPECIES: readonly LocalizedName[] = [
  { nameEn: 'Sal', nameNe: 'साल' },
  { nameEn: 'Sissoo', nameNe: 'सिसौ' },
  { nameEn: 'Khair', nameNe: 'खयर' },
  { nameEn: 'Saj', nameNe: 'साज' },
  { nameEn: 'Karma', nameNe: 'कर्मा' },
  { nameEn: 'Simal', nameNe: 'सिमल' },
  { nameEn: 'Bhellar', nameNe: 'भेल्लर' },
  { nameEn: 'Jamun', nameNe: 'जामुन' },
  { nameEn: 'Botdhangero', nameNe: 'बोटधँगेरो' },
  { nameEn: 'Bakaino', nameNe: 'बकाइनो' },
  { nameEn: 'Siris', nameNe: 'सिरिस' },
  { nameEn: 'Toon', nameNe: 'टुनी' },
  { nameEn: 'Teak', nameNe: 'टिक' },
  { nameEn: 'Eucalyptus', nameNe: 'मसला' },
  { nameEn: 'Kadam', nameNe: 'कदम' },
  { nameEn: 'Uttis', nameNe: 'उत्तिस' },
  { nameEn: 'Chilaune', nameNe: 'चिलाउने' },
  { nameEn: 'Chir pine', nameNe: 'खोटे सल्ला' },
];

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
