export { useTranslation } from 'react-i18next';

export type { DateStyle, FormatterOptions } from './date-formatter';
export type { Formatter } from './formatter';
export { I18nProvider, useFormatter } from './I18nProvider';
export { getTranslator, type TranslationKey, type Translator } from './translator';
