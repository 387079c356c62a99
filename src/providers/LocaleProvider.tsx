import type { ReactElement, ReactNode } from 'react';

import type { CalendarTable } from '@/domain/bikram-sambat';
import { I18nProvider } from '@/i18n';
import { useSettings } from '@/store/app-context';

interface LocaleProviderProps {
  calendarTable: CalendarTable;
  children: ReactNode;
}

export function LocaleProvider({ calendarTable, children }: LocaleProviderProps): ReactElement {
  const language = useSettings((settings) => settings.language);
  const nepaliNumberingSystem = useSettings((settings) => settings.nepaliNumberingSystem);
  const calendar = useSettings((settings) => settings.calendar);
  return (
    <I18nProvider
      language={language}
      numberingSystem={language === 'ne' ? nepaliNumberingSystem : 'latin'}
      calendar={calendar}
      calendarTable={calendarTable}
    >
      {children}
    </I18nProvider>
  );
}
