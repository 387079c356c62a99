import type { ReactElement } from 'react';

import { ChipGroup, type ChipOption } from '@/design-system';
import type { Language } from '@/domain/device-settings';
import { useTranslation } from '@/i18n';
import { useSettings } from '@/store/app-context';

import { useUpdateSettings } from './use-update-settings';

/** Each language is named in itself, so that it can be found from the other. */
const LANGUAGE_OPTIONS: ChipOption<Language>[] = [
  { value: 'ne', label: 'नेपाली' },
  { value: 'en', label: 'English' },
];

export function LanguageChips(): ReactElement {
  const { t } = useTranslation();
  const language = useSettings((settings) => settings.language);
  const updateSettings = useUpdateSettings();
  return (
    <ChipGroup
      label={t('home.language')}
      options={LANGUAGE_OPTIONS}
      value={language}
      onChange={(selectedLanguage) => updateSettings({ language: selectedLanguage })}
    />
  );
}
