import { requireOptionalNativeModule } from 'expo';

import type { SunmiTransport } from '@/services/sunmi-transport';

function rejectMissingModule(): Promise<never> {
  return Promise.reject(new Error('Native module SunmiPrinter is not in this build'));
}

const UNAVAILABLE_TRANSPORT: SunmiTransport = {
  isAvailable: async () => false,
  connect: rejectMissingModule,
  getStatus: rejectMissingModule,
  write: rejectMissingModule,
};

/** `modules/sunmi-printer` implements the interface directly. It is absent on iOS. */
export function createSunmiTransport(): SunmiTransport {
  return requireOptionalNativeModule<SunmiTransport>('SunmiPrinter') ?? UNAVAILABLE_TRANSPORT;
}
