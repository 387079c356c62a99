import type { AddressInfo } from 'node:net';

import { startRealServer } from '@test/real-server';

import { exportWebBuild, serveWebBuild } from './web-build';

export default async function startServers(): Promise<() => Promise<void>> {
  const [apiResult, buildResult] = await Promise.allSettled([
    startRealServer({ seed: true }),
    exportWebBuild(),
  ]);
  if (apiResult.status === 'rejected') throw apiResult.reason;
  const api = apiResult.value;
  if (buildResult.status === 'rejected') {
    await api.stop();
    throw buildResult.reason;
  }

  const webServer = await serveWebBuild();
  process.env.E2E_API_URL = api.url;
  process.env.E2E_APP_URL = `http://127.0.0.1:${(webServer.address() as AddressInfo).port}`;

  return async function stopServers() {
    webServer.close();
    await api.stop();
  };
}
