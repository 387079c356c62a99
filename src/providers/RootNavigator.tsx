import { SplashScreen, Stack } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { ConfirmationHost } from '@/components/ConfirmationHost';
import { ToastHost } from '@/components/ToastHost';
import { useAppFonts } from '@/design-system';
import { useSessionState } from '@/store/app-context';

import { useStackOptions } from './use-stack-options';

void SplashScreen.preventAutoHideAsync();

export function RootNavigator(): ReactElement | null {
  const stackOptions = useStackOptions();
  const areFontsLoaded = useAppFonts();
  const isReady = useSessionState((state) => state.isRestored) && areFontsLoaded;
  const hasSession = useSessionState((state) => state.session !== null);
  const hasAccount = useSessionState((state) => state.account !== null);

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ToastHost>
      <Stack screenOptions={stackOptions}>
        <Stack.Protected guard={hasSession}>
          <Stack.Screen name="(office)" />
        </Stack.Protected>
        <Stack.Protected guard={hasAccount}>
          <Stack.Screen name="choose-office" />
          <Stack.Screen name="create-office" />
          <Stack.Screen name="waiting" />
        </Stack.Protected>
        <Stack.Protected guard={!hasSession && !hasAccount}>
          <Stack.Screen name="sign-in" />
          <Stack.Screen name="auth-callback" />
        </Stack.Protected>
      </Stack>
      <ConfirmationHost />
    </ToastHost>
  );
}
