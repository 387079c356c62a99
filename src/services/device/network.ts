import NetInfo from '@react-native-community/netinfo';
import { getAdapter } from 'axios';

import type { Network } from '../services';
import { openSocket } from './socket';
import { createTimeoutAdapter } from './timeout-adapter';

export const network: Network = {
  // `isInternetReachable` is ignored: only a request shows whether this API can be reached.
  subscribe: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  httpAdapter: createTimeoutAdapter(getAdapter('xhr')),
  openSocket,
};
