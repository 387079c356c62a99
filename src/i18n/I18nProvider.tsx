import { createContext, type ReactElement, type ReactNode, useContext, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { FormatterOptions } from './date-formatter';
import { createFormatter, type Formatter } from './formatter';
import { getI18nInstance } from './translator';

const FormatterContext = createContext<Formatter | null>(null);

export function I18nProvider({
  language,
  numberingSystem,
  calendar,
  calendarTable,
  children,
}: FormatterOptions & { children: ReactNode }): ReactElement {
  const formatter = useMemo(
    () => createFormatter({ language, numberingSystem, calendar, calendarTable }),
    [language, numberingSystem, calendar, calendarTable],
  );
  return (
    <I18nextProvider i18n={getI18nInstance(language, numberingSystem)}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </I18nextProvider>
  );
}

export function useFormatter(): Formatter {
  const formatter = useContext(FormatterContext);
  if (!formatter) throw new Error('useFormatter requires an I18nProvider ancestor.');
  return formatter;
}
