import { getRandomValues } from 'expo-crypto';

import type { AppConfig, Services } from '../services';
import { authBrowser } from './auth-browser';
import { createBluetoothTransport } from './bluetooth';
import { camera } from './camera';
import { datePicker } from './date-picker';
import { files } from './files';
import { openStore } from './key-value-store';
import { network } from './network';
import { loadRasterizerResources } from './rasterizer-resources';
import { secretStore } from './secret-store';
import { createSunmiTransport } from './sunmi';
import { system } from './system';

export function createDeviceServices(config: AppConfig): Services {
  return {
    config,
    clock: { getNow: () => new Date() },
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
    openStore,
    secrets: secretStore,
    network,
    authBrowser,
    camera,
    datePicker,
    files,
    system,
    bluetooth: createBluetoothTransport(),
    sunmi: createSunmiTransport(),
    loadRasterizerResources,
  };
}
