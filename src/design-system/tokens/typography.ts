import type { Language } from '@/domain/device-settings';

import type { FontFamily } from './fonts';

type FontRole = 'heading' | 'regular' | 'strong';
type Script = 'latin' | 'devanagari';

const FONT_FAMILIES: Record<Script, Record<FontRole, FontFamily>> = {
  latin: {
    heading: 'Poppins_600SemiBold',
    regular: 'Inter_400Regular',
    strong: 'Inter_600SemiBold',
  },
  devanagari: {
    heading: 'NotoSansDevanagari_700Bold',
    regular: 'NotoSansDevanagari_500Medium',
    strong: 'NotoSansDevanagari_700Bold',
  },
};

/** Devanagari needs taller lines, or Android clips the vowel signs above and below the letters. */
const LINE_HEIGHT_RATIOS: Record<Script, number> = { latin: 1.35, devanagari: 1.55 };

const TEXT_PRESETS = {
  display: { fontSize: 32, fontRole: 'heading' },
  headline: { fontSize: 26, fontRole: 'heading' },
  title: { fontSize: 20, fontRole: 'heading' },
  subtitle: { fontSize: 17, fontRole: 'heading' },
  label: { fontSize: 15, fontRole: 'heading' },
  bodyLarge: { fontSize: 17, fontRole: 'regular' },
  body: { fontSize: 15, fontRole: 'regular' },
  bodyStrong: { fontSize: 15, fontRole: 'strong' },
  caption: { fontSize: 13, fontRole: 'regular' },
  captionStrong: { fontSize: 13, fontRole: 'strong' },
} satisfies Record<string, { fontSize: number; fontRole: FontRole }>;

export type TextPreset = keyof typeof TEXT_PRESETS;

const DEVANAGARI_PATTERN = /[\u0900-\u097F]/;

/** Returns the Devanagari font in Nepali, and in English when `content` has Devanagari letters. */
export function getTextStyle(
  preset: TextPreset,
  language: Language,
  content: string,
): { fontFamily: FontFamily; fontSize: number; lineHeight: number } {
  const script = language === 'ne' || DEVANAGARI_PATTERN.test(content) ? 'devanagari' : 'latin';
  const { fontSize, fontRole } = TEXT_PRESETS[preset];
  return {
    fontFamily: FONT_FAMILIES[script][fontRole],
    fontSize,
    lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIOS[script]),
  };
}
