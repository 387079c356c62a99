import { buildVoid } from '@test/factories';

import {
  addTicket,
  createOffice,
  expect,
  type OpenPhone,
  type Phone,
  scanCode,
  test,
} from './support';
import { admitVisitor } from './support/scanning';

/** Far below the polling interval, so that only a live update can meet it. */
const LIVE_UPDATE = { timeout: 10_000 };

async function openCounter(openPhone: OpenPhone, role: 'admin' | 'clerk1' = 'clerk1') {
  const office = await createOffice();
  await office.addTicketType();
  return { office, counter: await openPhone({ email: office[role].email, route: '/tickets' }) };
}

/** Issues a jungle pass for one adult. Returns the QR code on the paper. */
async function issueTicket(counter: Phone, visitDay = 'Today'): Promise<string> {
  await counter.getButton('Jungle pass').click();
  await counter.page.getByLabel('Lead name').fill('Ram Mahato');
  await counter.page.getByRole('radio', { name: visitDay }).click();
  await counter.getButton('Issue & Print').click();
  return counter.readPrintedCode();
}

test('acceptance 6: a fresh ticket is VALID once, then USED', async ({ openPhone }) => {
  const { office, counter } = await openCounter(openPhone);
  const code = await issueTicket(counter);
  await expect.poll(async () => (await office.guard.pullRows()).passes).toHaveLength(1);
  const gate = await openPhone({ email: office.guard.email });

  await admitVisitor(gate, code, 'VALID');
  await expect
    .poll(async () => (await office.admin.pullRows()).scans)
    .toMatchObject([{ code, result: 'valid', guardUid: office.guard.uid }]);
  await gate.launch();

  await expect(await scanCode(gate, code)).toContainText(/USED.*First used at \d+:\d\d [ap]m/);
  await expect(gate.getButton('Confirm entry')).toBeHidden();
});

test('acceptance 7: a code with one changed character is INVALID', async ({ openPhone }) => {
  const office = await createOffice();
  const { code } = await addTicket(office);
  const gate = await openPhone({ email: office.guard.email });

  const sheet = await scanCode(gate, code.slice(0, -1) + (code.endsWith('0') ? '1' : '0'));

  await expect(sheet).toContainText('INVALID');
  await expect(gate.getButton('Confirm entry')).toBeHidden();
});

test("acceptance 8: tomorrow's ticket is not valid today", async ({ openPhone }) => {
  const { office, counter } = await openCounter(openPhone);
  const code = await issueTicket(counter, 'Tomorrow');
  const gate = await openPhone({ email: office.guard.email });

  await expect(await scanCode(gate, code)).toContainText('Not valid today');
  await expect(gate.getButton('Confirm entry')).toBeHidden();
});

test('acceptance 12: a ticket that the admin voided scans as INVALID and leaves the day’s totals', async ({
  openPhone,
}) => {
  const { office, counter } = await openCounter(openPhone, 'admin');
  const code = await issueTicket(counter);
  const reportPhone = await openPhone({ email: office.admin.email, route: '/reports' });
  await expect(reportPhone.page.getByTestId('report-total')).toHaveText('Rs 100.00', LIVE_UPDATE);
  await counter.getButton(counter.t('receipt.moreActions')).click();
  await counter.getButton(counter.t('receipt.voidBill')).click();
  await counter.page.getByRole('radio', { name: counter.t('bills.void.reasons.mistake') }).click();
  await counter.getButton(counter.t('bills.void.submit')).last().click();
  await expect.poll(async () => (await office.guard.pullRows()).voids).toHaveLength(1);
  const gate = await openPhone({ email: office.guard.email });

  await expect(await scanCode(gate, code)).toContainText(/INVALID.*Voided by the office/);
  await expect(reportPhone.page.getByTestId('report-total')).toHaveText('Rs 0.00', LIVE_UPDATE);
  await expect(reportPhone.getText(reportPhone.t('bills.void.reasons.mistake'))).toBeVisible();
  await expect(reportPhone.getText('Rs 100 voided, left out of the totals.')).toBeVisible();
});

test('the first of two offline entries stands after three phones sync', async ({ openPhone }) => {
  const { office, counter } = await openCounter(openPhone);
  const firstGate = await openPhone({ email: office.guard.email });
  const secondGate = await openPhone({ email: office.clerk2.email, route: '/scan' });
  for (const phone of [counter, firstGate, secondGate]) await phone.setAirplaneMode(true);

  const code = await issueTicket(counter);
  await admitVisitor(firstGate, code, 'Valid signature, unconfirmed');
  await admitVisitor(secondGate, code, 'Valid signature, unconfirmed');
  for (const phone of [secondGate, firstGate]) {
    await phone.setAirplaneMode(false);
    await expect(phone.getButton('Synced')).toBeVisible();
  }
  await counter.setAirplaneMode(false);

  await expect.poll(async () => (await office.admin.pullRows()).tickets).toMatchObject([{ code }]);
  for (const gate of [firstGate, secondGate]) {
    await gate.getButton('1 entered today').click();
    await expect(gate.page.getByTestId('scan-log-row')).toHaveCount(2);
    const getRow = (name: string) =>
      gate.page.getByTestId('scan-log-row').filter({ hasText: name });
    await expect(getRow(office.guard.name)).toContainText('Entered');
    await expect(getRow(office.clerk2.name)).toContainText('Duplicate entry');
  }
});

test("another gate's entry and a void arrive live", async ({ openPhone }) => {
  const office = await createOffice();
  const ticket = await addTicket(office);
  const firstGate = await openPhone({ email: office.guard.email });
  const secondGate = await openPhone({ email: office.clerk2.email, route: '/scan' });

  await admitVisitor(secondGate, ticket.code, 'VALID');
  await expect(firstGate.getButton('4 entered today')).toBeVisible(LIVE_UPDATE);
  await firstGate.getButton('4 entered today').click();

  const voidFields = { adminUid: office.admin.uid, createdAt: new Date().toISOString() };
  await office.admin.pushRecords([{ type: 'void', data: buildVoid(voidFields, ticket) }]);
  await expect(firstGate.getText('Entered on a voided bill')).toBeVisible(LIVE_UPDATE);
});
