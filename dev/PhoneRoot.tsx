import type { ReactElement } from 'react';

import { AppRoot } from '@/providers/AppRoot';
import { IosDatePickerHost } from '@/services/device/date-picker';
import { createDeviceServices } from '@/services/device/device-services';
import type { Services } from '@/services/services';

import { DEV_CONFIG } from './dev-config';
import { createPrinterSimulation } from './printer/printer-simulation';
import { testAuthBrowser } from './sign-in/test-auth-browser';
import { TestLoginChooser } from './sign-in/TestLoginChooser';

const services: Services = { ...createDeviceServices(DEV_CONFIG), authBrowser: testAuthBrowser };

if (process.env.EXPO_PUBLIC_FAKE_PRINTER === '1') {
  services.bluetooth = createPrinterSimulation().bluetooth;
}

/** The development build on a phone: the real device, with test logins in place of Google. */
export function PhoneRoot(): ReactElement {
  return (
    <>
      <AppRoot services={services} />
      <IosDatePickerHost />
      <TestLoginChooser />
    </>
  );
}
