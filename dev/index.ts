/* eslint-disable @typescript-eslint/no-require-imports -- Each root throws when imported on the other platform. */
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import type * as Phone from './PhoneRoot';
import type * as Preview from './PreviewRoot';

registerRootComponent(
  Platform.OS === 'web'
    ? (require('./PreviewRoot') as typeof Preview).PreviewRoot
    : (require('./PhoneRoot') as typeof Phone).PhoneRoot,
);
