/// <reference types="expo/types/metro-require" />
import { ExpoRoot } from 'expo-router';
import { type ReactElement, useState } from 'react';

import type { Services } from '@/services/services';

import { AppProviders } from './AppProviders';
import { createAppContainer } from './create-app-container';

const routes = require.context('../../app', true, /\.tsx$/);

export function AppRoot({ services }: { services: Services }): ReactElement {
  const [app] = useState(() => createAppContainer(services));
  return (
    <AppProviders app={app}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
