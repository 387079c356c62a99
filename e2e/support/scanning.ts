import { expect, type Locator } from '@playwright/test';

import type { BillContext } from '@/domain/bill-context';
import type { Ticket } from '@/domain/bills';
import { buildTicket } from '@test/factories';

import type { TestOffice } from './office';
import type { Phone } from './phone';

/** Makes the record builders issue and sign a bill as the first clerk of `office`, now. */
export function getBillOverrides({ id, code, clerk1 }: TestOffice): Partial<BillContext> {
  return {
    officeId: id,
    officeCode: code,
    officeSecret: clerk1.session.officeSecret,
    clerkUid: clerk1.uid,
    now: new Date(),
  };
}

/** Puts a ticket on the server: by default, today's jungle pass for 4 people. */
export async function addTicket(
  office: TestOffice,
  overrides: Partial<Ticket> = {},
): Promise<Ticket> {
  const { id: typeId } = await office.addTicketType();
  const ticket = buildTicket({ typeId, ...overrides }, getBillOverrides(office));
  await office.clerk1.pushRecords([{ type: 'ticket', data: ticket }]);
  return ticket;
}

/** Holds `code` before the camera until its verdict appears. Returns the verdict sheet. */
export async function scanCode(phone: Phone, code: string): Promise<Locator> {
  const sheet = phone.page.getByTestId('verdict-sheet');
  await phone.showCodeToCamera(code);
  await expect(sheet).toBeVisible();
  await phone.showCodeToCamera(null);
  return sheet;
}

export async function admitVisitor(
  phone: Phone,
  code: string,
  expectedTitle: string,
): Promise<void> {
  const sheet = await scanCode(phone, code);
  await expect(sheet.getByText(expectedTitle, { exact: true })).toBeVisible();
  await phone.getButton(phone.t('scanning.confirmEntry')).click();
  await expect(sheet).toBeHidden();
}

export async function waitUntilCodeIsStored(phone: Phone, code: string): Promise<void> {
  await phone.page.waitForFunction(
    (text) => Object.values<string>(localStorage).some((value) => value.includes(text)),
    code,
    { polling: 100 },
  );
}
