import type { Bill } from '@/domain/bills';
import { REPEAT_TIMEOUT_MS } from '@/features/scanning/repeat-filter';

import { buildTicket } from './factories';
import {
  act,
  advanceTime,
  press,
  renderApp,
  type RenderAppOptions,
  screen,
  within,
} from './render-app';
import type { TestDevice } from './test-device';
import { createTestOffice } from './test-office';

const FRAME_INTERVAL_MS = 33;

export const ticket = buildTicket({
  adults: 3,
  children: 1,
  foreigners: 0,
  leadName: 'Ram Mahato',
});

/** Opens Scan as the guard, on a phone that has synced `bills`. */
export function renderCheckpoint(options: RenderAppOptions = {}, bills: Bill[] = [ticket]) {
  const { testOffice = createTestOffice() } = options;
  for (const bill of bills) {
    testOffice.office.addRecord(
      bill.type === 'ticket' ? { type: 'ticket', data: bill } : { type: 'sale', data: bill },
    );
  }
  return renderApp({ signInAs: 'guard', route: '/scan', ...options, testOffice });
}

export async function showCode(device: TestDevice, text: string, frameCount = 1) {
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
    act(() => device.state.scanner?.onCodeRead(text));
    await advanceTime(FRAME_INTERVAL_MS);
  }
}

export async function admitTicket(device: TestDevice) {
  await showCode(device, ticket.code);
  await press('Confirm entry');
  await advanceTime(REPEAT_TIMEOUT_MS);
}

export function expectSheetText(...texts: (string | RegExp)[]) {
  const sheet = within(screen.getByTestId('verdict-sheet'));
  for (const text of texts) expect(sheet.getByText(text)).toBeOnTheScreen();
}
