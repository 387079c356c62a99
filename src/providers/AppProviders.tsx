import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ThemeProvider } from '@/design-system';
import { BUNDLED_CALENDAR_TABLE } from '@/domain/bikram-sambat';
import { detectBuiltInPrinter } from '@/features/printers';
import { type AppContainer, AppContext, useServices, useSettings } from '@/store/app-context';

import { LocaleProvider } from './LocaleProvider';

interface AppProvidersProps {
  app: AppContainer;
  children: ReactNode;
}

export function AppProviders({ app, children }: AppProvidersProps): ReactElement {
  useEffect(() => void app.sessionStore.getState().restoreSession(), [app]);
  // A failed detection runs again at the next launch.
  useEffect(() => void detectBuiltInPrinter(app).catch(() => undefined), [app]);
  return (
    <GestureHandlerRootView style={styles.root}>
      <AppContext value={app}>
        <AppThemeProvider>
          <LocaleProvider calendarTable={BUNDLED_CALENDAR_TABLE}>{children}</LocaleProvider>
        </AppThemeProvider>
      </AppContext>
    </GestureHandlerRootView>
  );
}

function AppThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { system } = useServices();
  const language = useSettings((settings) => settings.language);
  const theme = useSettings((settings) => settings.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => system.setColorScheme(theme === 'system' ? null : theme), [system, theme]);

  return (
    <ThemeProvider scheme={theme === 'system' ? systemScheme : theme} language={language}>
      {children}
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
