import { type TranslationKey, useTranslation } from '@/i18n';

const LIMIT_SEPARATOR = '|';

/**
 * Returns a schema message that the field translates on display, so schemas need no language.
 * `limit` fills the `{{limit}}` placeholder.
 */
export function createValidationMessage(key: TranslationKey, limit?: number): string {
  return limit === undefined ? key : `${key}${LIMIT_SEPARATOR}${limit}`;
}

/** Translates a validation message. Text that is not a translation key is returned unchanged. */
export function useValidationText(message: string | undefined): string | undefined {
  const { t } = useTranslation();
  if (!message) return undefined;
  const [key = '', limit] = message.split(LIMIT_SEPARATOR);
  return t(key, { defaultValue: message, limit: Number(limit) });
}
