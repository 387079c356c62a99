import { createAppContainer } from '@/providers/create-app-container';
import { createOfficeContainer } from '@/providers/create-office-container';
import type { AppContainer } from '@/store/app-context';
import type { OfficeContainer } from '@/store/office-context';
import { startSession } from '@/store/start-session';

import type { FakeStaff } from './fake-api';
import { createTestDevice, type TestDevice } from './test-device';
import type { TestOffice } from './test-office';

export type TestPhone = OfficeContainer & { app: AppContainer; device: TestDevice };

/** Signs `staff` in and syncs once, with no screens. Needs fake timers. Stop its `syncEngine` to quit. */
export async function startTestPhone(
  { api, office }: TestOffice,
  staff: FakeStaff,
  device = createTestDevice(api),
): Promise<TestPhone> {
  const app = createAppContainer(device.services);
  await settle(startSession(app, api.accounts.startSession({ office, staff })));
  const { session } = app.sessionStore.getState();
  if (session === null) throw new Error('startSession saved no session');
  const container = createOfficeContainer(app, session);
  container.syncEngine.start();
  await settle(container.syncEngine.syncNow());
  return { ...container, session, app, device };
}

/** Advances fake timers until `operation` settles. */
export async function settle<Result>(operation: Promise<Result>): Promise<Result> {
  let isSettled = false;
  const markSettled = () => (isSettled = true);
  operation.then(markSettled, markSettled);
  do await jest.advanceTimersByTimeAsync(1);
  while (!isSettled);
  return operation;
}
