import type { Network } from '@/services/services';

import { FakeApi } from '../fake-api';
import { NODE_NETWORK } from '../node-network';
import { startRealServer } from '../real-server';

export interface Backend extends Pick<Network, 'httpAdapter' | 'openSocket'> {
  url: string;
  stop(): Promise<void>;
}

export async function startFakeBackend(): Promise<Backend> {
  const { httpAdapter, openSocket } = new FakeApi().createNetwork();
  return { url: 'http://fake-api.test', httpAdapter, openSocket, stop: async () => undefined };
}

export async function startRealBackend(): Promise<Backend> {
  const { url, stop } = await startRealServer();
  return { url, stop, ...NODE_NETWORK };
}
