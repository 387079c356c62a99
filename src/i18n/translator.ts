import 'intl-pluralrules';

import {
  createInstance,
  type FormatterModule,
  type i18n,
  type ParseKeys,
  type TFunction,
} from 'i18next';

import type { Language, NumberingSystem } from '@/domain/device-settings';
import { formatQuantity, THOUSANDTHS_PER_UNIT } from '@/domain/quantity';

import { en } from './translations/en';
import { ne } from './translations/ne';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Translator = TFunction;
export type TranslationKey = ParseKeys;

export const TRANSLATIONS = { en, ne };

/** Formats a number with lakh grouping and up to 3 decimals. */
export function formatNumber(value: number, numberingSystem: NumberingSystem): string {
  return formatQuantity(Math.round(value * THOUSANDTHS_PER_UNIT), numberingSystem);
}

/** Replaces i18next's `Intl` formatter, because `Intl` on Hermes lacks numbering systems. */
function createNumberFormatter(numberingSystem: NumberingSystem): FormatterModule {
  return {
    type: 'formatter',
    init: () => undefined,
    add: () => undefined,
    addCached: () => undefined,
    format: (value: string | number | null | undefined) =>
      typeof value === 'number' ? formatNumber(value, numberingSystem) : (value ?? ''),
  };
}

const instances = new Map<string, i18n>();

/** Each pair of settings has an instance of its own, so a bill can differ from the screen. */
export function getI18nInstance(language: Language, numberingSystem: NumberingSystem): i18n {
  const cacheKey = `${language}/${numberingSystem}`;
  const cachedInstance = instances.get(cacheKey);
  if (cachedInstance) return cachedInstance;

  const instance = createInstance().use(createNumberFormatter(numberingSystem));
  void instance.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: TRANSLATIONS[language] } },
    initAsync: false,
    // The output is React Native text; code that builds HTML escapes it there.
    interpolation: { escapeValue: false, alwaysFormat: true },
  });
  instances.set(cacheKey, instance);
  return instance;
}

/** Returns `t` for code outside React. Interpolated numbers follow `numberingSystem`. */
export function getTranslator(
  language: Language,
  numberingSystem: NumberingSystem = 'latin',
): Translator {
  return getI18nInstance(language, numberingSystem).t;
}
