import { type AxiosAdapter, AxiosError, CanceledError, getAdapter } from 'axios';

import { ABNORMAL_CLOSE_CODE, openSocket } from '@/services/device/socket';
import type { Network, Socket, SocketHandlers } from '@/services/services';

import { usePreviewStore } from '../preview.store';

const xhrAdapter = getAdapter('xhr');

const stalledAdapter: AxiosAdapter = (config) =>
  new Promise((_resolve, reject) => {
    config.signal?.addEventListener?.('abort', () => reject(new CanceledError()));
    if (!config.timeout) return;
    const message = `timeout of ${config.timeout}ms exceeded`;
    const error = new AxiosError(message, AxiosError.ECONNABORTED, config);
    setTimeout(() => reject(error), config.timeout);
  });

const httpAdapter: AxiosAdapter = async (config) => {
  const assertOnline = (): void => {
    if (!usePreviewStore.getState().isAirplaneMode) return;
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  };
  assertOnline();
  const adapter = usePreviewStore.getState().isNetworkStalled ? stalledAdapter : xhrAdapter;
  const response = await adapter(config);
  // Airplane mode during a request loses the response to a request that the server has handled.
  assertOnline();
  return response;
};

function isLinkUp(): boolean {
  const { isAirplaneMode, isNetworkStalled } = usePreviewStore.getState();
  return !isAirplaneMode && !isNetworkStalled;
}

function openSwitchedSocket(url: string, handlers: SocketHandlers): Socket {
  if (!isLinkUp()) {
    const timer = setTimeout(() => handlers.onClose(ABNORMAL_CLOSE_CODE));
    return { send: () => undefined, close: () => clearTimeout(timer) };
  }
  const unsubscribe = usePreviewStore.subscribe(() => {
    if (!isLinkUp()) socket.close();
  });
  const socket = openSocket(url, {
    ...handlers,
    onClose(code) {
      unsubscribe();
      handlers.onClose(code);
    },
  });
  return socket;
}

export const previewNetwork: Network = {
  subscribe(listener) {
    listener(!usePreviewStore.getState().isAirplaneMode);
    return usePreviewStore.subscribe((state, previousState) => {
      if (state.isAirplaneMode !== previousState.isAirplaneMode) listener(!state.isAirplaneMode);
    });
  },
  httpAdapter,
  openSocket: openSwitchedSocket,
};
