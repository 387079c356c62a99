/** The same expectations run against both backends, which keeps the fake faithful to the server. */
import { describeAccountContract } from './account-contract';
import { startFakeBackend, startRealBackend, type Backend } from './backends';
import { describeBillHistoryContract } from './bill-history-contract';
import { describeLiveContract } from './live-contract';
import { describePullContract } from './pull-contract';
import { describePushContract } from './push-contract';

describe.each([
  ['the fake API', startFakeBackend],
  ['the real server', startRealBackend],
])('%s', (_name, startBackend) => {
  let backend: Backend;
  const getBackend = (): Backend => backend;

  beforeAll(async () => {
    backend = await startBackend();
  });

  afterAll(() => backend.stop());

  describeAccountContract(getBackend);
  describePushContract(getBackend);
  describePullContract(getBackend);
  describeBillHistoryContract(getBackend);
  describeLiveContract(getBackend);
});
