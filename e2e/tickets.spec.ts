import { createOffice, expect, type OpenPhone, type Phone, test } from './support';

async function openJunglePassForm(openPhone: OpenPhone) {
  const office = await createOffice();
  await office.addTicketType();
  const phone = await openPhone({ email: office.clerk1.email, route: '/tickets' });
  await phone.getButton('Jungle pass').click();
  await phone.page.getByLabel('Lead name').fill('Ram Mahato');
  return { office, phone };
}

function getCountInput(phone: Phone, name: string) {
  return phone.page.getByRole('textbox', { name, exact: true });
}

test('acceptance 3: 2 adults, 1 child and 1 foreigner cost 1,750.00', async ({ openPhone }) => {
  const { office, phone } = await openJunglePassForm(openPhone);
  for (const band of ['Adults', 'Children', 'Foreigners']) {
    await getCountInput(phone, band).locator('..').getByRole('button').last().click();
  }
  await expect(phone.getText('4 of 6 people')).toBeVisible();

  await phone.getButton('Issue & Print, Rs 1,750.00').click();

  await expect(phone.getText(/Ticket issued/)).toBeVisible();
  const code = await phone.readPrintedCode();
  await expect
    .poll(async () => (await office.admin.pullRows()).tickets)
    .toMatchObject([{ code, total: 175_000, adults: 2, children: 1, foreigners: 1 }]);
});

test('acceptance 4: a party of 7 is blocked when the limit is 6', async ({ openPhone }) => {
  const { office, phone } = await openJunglePassForm(openPhone);
  await getCountInput(phone, 'Adults').fill('7');

  await phone.getButton('Issue & Print').click();

  await expect(phone.getText('Too many people. The limit for one ticket is 6.')).toBeVisible();
  await getCountInput(phone, 'Adults').fill('6');
  await phone.getButton('Issue & Print').click();
  await expect
    .poll(async () => (await office.admin.pullRows()).tickets)
    .toMatchObject([{ adults: 6, billNo: expect.stringMatching(/-0001$/) }]);
});
