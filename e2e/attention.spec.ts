import { createOffice, expect, test } from './support';
import { addTimberLine, RecordSource } from './support/attention';
import { chooseChhapan, getRadio, getSaveButton, TIMBER_FIELDS } from './support/counter';
import { addTicket, scanCode } from './support/scanning';

test('field case 2: the admin sees two bills with one number, and opens one that is older than 7 days', async ({
  openPhone,
}) => {
  const office = await createOffice();
  const { id: productId } = await office.addProduct();
  const source = new RecordSource(office, 20);
  const sale = source.buildSale({ productId });
  await source.pushBills(sale, source.buildSale({ productId }, { billNo: sale.billNo }));
  const phone = await openPhone({ email: office.admin.email, route: '/attention' });

  await phone.getButton(/Bill number repeated.*D09 used no. 0001 more than once/).click();
  await expect(phone.getButton(/Grass/)).toHaveCount(2);
  await phone.getButton(/Grass/).first().click();

  await expect(phone.page.getByTestId('receipt')).toContainText(sale.billNo);
});

test('field case 6: two offline phones oversell a chhapan, and the admin sees by how much', async ({
  openPhone,
}) => {
  const office = await createOffice();
  await office.addProduct(TIMBER_FIELDS);
  await office.addChhapan();
  const counters = [
    await openPhone({ email: office.clerk1.email }),
    await openPhone({ email: office.clerk2.email }),
  ];
  for (const counter of counters) {
    await counter.setAirplaneMode(true);
    await getRadio(counter, /Sal wood/).click();
    await chooseChhapan(counter, /S-101/);
    await counter.page.getByRole('textbox', { name: 'Cubic feet' }).fill('8');
    await getSaveButton(counter).click();
    await counter.page.getByTestId('receipt').waitFor();
  }
  for (const counter of counters) await counter.setAirplaneMode(false);
  await expect.poll(async () => (await office.admin.pullRows()).sales).toHaveLength(2);
  const phone = await openPhone({ email: office.admin.email, route: '/more' });

  await phone.getButton(/Needs attention.*1/).click();
  await phone.getButton('S-101 oversold by 6 cft').click();
  await expect(phone.getButton(/Sal wood/)).toHaveCount(2);
  await phone.getButton('Chhapan S-101').click();

  await expect(phone.page).toHaveURL(/\/chhapans\//);
  expect((await office.admin.pullRows()).chhapans).toMatchObject([{ status: 'closed' }]);
});

test('field case 19: an offline guard admits a voided ticket, and the admin sees both', async ({
  openPhone,
}) => {
  const office = await createOffice();
  const ticket = await addTicket(office);
  const gate = await openPhone({ email: office.guard.email });
  await gate.setAirplaneMode(true);
  await new RecordSource(office, 0).pushVoid(ticket, -10);
  await scanCode(gate, ticket.code);
  await gate.getButton('Confirm entry').click();
  await gate.setAirplaneMode(false);
  await expect.poll(async () => (await office.admin.pullRows()).scans).toHaveLength(1);
  const phone = await openPhone({ email: office.admin.email, route: '/attention' });

  await phone.getButton('Ticket let in after its void').click();

  await expect(phone.getText(`Voided by ${office.admin.name}`)).toBeVisible();
  await expect(phone.getText(`Let in by ${office.guard.name}`)).toBeVisible();
  await expect(phone.getButton(/Jungle pass/)).toContainText(phone.t('bills.filters.voided'));
});

test('a reviewed item stays viewable, and returns when it gets worse', async ({ openPhone }) => {
  const office = await createOffice();
  const line = await addTimberLine(office);
  const source = new RecordSource(office, 0);
  await source.pushBills(source.buildSale(line), source.buildSale(line));
  const phone = await openPhone({ email: office.admin.email, route: '/attention' });
  const { t } = phone;

  await phone.getButton('oversold by 6 cft').click();
  await phone.getButton(t('attention.review.action')).click();
  await expect(phone.getText(t('attention.empty.open.title'))).toBeVisible();
  await getRadio(phone, t('attention.statuses.reviewed')).click();
  await expect(phone.getButton('oversold by 6 cft')).toContainText(office.admin.name);

  await source.pushBills(source.buildSale(line));
  await getRadio(phone, /To review/).click();
  await expect(phone.getButton('oversold by 14 cft')).toContainText(t('attention.review.worsened'));
});

test('offline, the list says that it needs the internet', async ({ openPhone }) => {
  const office = await createOffice();
  const phone = await openPhone({ email: office.admin.email, route: '/more' });
  await phone.setAirplaneMode(true);

  await phone.getButton(phone.t('more.attention')).click();

  await expect(phone.getText(phone.t('attention.offline'))).toBeVisible();
});
