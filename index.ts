import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement, Fragment, type ReactElement } from 'react';

import { AppRoot } from '@/providers/AppRoot';
import { parseAppConfig } from '@/services/device/app-config';
import { IosDatePickerHost } from '@/services/device/date-picker';
import { createDeviceServices } from '@/services/device/device-services';

const services = createDeviceServices(
  parseAppConfig({
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    googleClientId: process.env.EXPO_PUBLIC_GOOGLE_CLIENT_ID,
    appVersion: Constants.expoConfig?.version,
  }),
);

function ProductionRoot(): ReactElement {
  return createElement(
    Fragment,
    null,
    createElement(AppRoot, { services }),
    createElement(IosDatePickerHost),
  );
}

registerRootComponent(ProductionRoot);
