import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useSessionState } from '@/store/app-context';

import { OfficeProvider } from './OfficeProvider';
import { RouteGuard } from './RouteGuard';
import { useStackOptions } from './use-stack-options';

export function OfficeNavigator(): ReactElement | null {
  const stackOptions = useStackOptions();
  const session = useSessionState((state) => state.session);
  if (session === null) return null;
  return (
    <OfficeProvider key={session.id} session={session}>
      <Stack
        screenOptions={stackOptions}
        screenLayout={({ route, children }) => (
          <RouteGuard routeName={route.name}>{children}</RouteGuard>
        )}
      >
        <Stack.Screen name="(tabs)" />
      </Stack>
    </OfficeProvider>
  );
}
