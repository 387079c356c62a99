import { verifyQrPayload } from '@/domain/qr-payload';

import { createOffice, expect, test } from './support';
import {
  chooseChhapan,
  getRadio,
  getSaveButton,
  sellProduct,
  TIMBER_FIELDS,
} from './support/counter';
import { SMALL_PHONE_VIEWPORT } from './support/fixtures';

async function createGrassOffice(): ReturnType<typeof createOffice> {
  const office = await createOffice();
  await office.addProduct();
  return office;
}

test('acceptance 2: an admin adds grass, and a clerk sells 3 bhari with a purji QR', async ({
  openPhone,
}) => {
  const office = await createOffice();
  const adminPhone = await openPhone({ email: office.admin.email, route: '/price-list' });
  const { t } = adminPhone;
  await adminPhone.getButton(/^Grass/).click();
  await adminPhone.page.getByLabel(t('priceList.products.price', { unit: 'bhari' })).fill('50.00');
  await adminPhone.getButton(t('common.actions.save')).click();
  const phone = await openPhone({ email: office.clerk1.email });

  await getRadio(phone, /Grass.*Rs 50 \/ bhari/).click();
  await getRadio(phone, '3').click();
  await expect(getSaveButton(phone)).toContainText('Rs 150.00');
  await getSaveButton(phone).click();

  await expect(phone.page.getByTestId('print-status')).toContainText('Printed');
  const { officeSecret } = office.clerk1.session;
  const code = await phone.readPrintedCode();
  expect(verifyQrPayload(code, { officeCode: office.code, officeSecret })).toMatchObject({
    ok: true,
    kind: 'purji',
  });
  await expect
    .poll(async () => (await office.admin.pullRows()).sales)
    .toMatchObject([{ total: 15_000, purji: { code } }]);
});

test('acceptance 5: an offline sale prints, waits, and then reaches a second device', async ({
  openPhone,
}) => {
  const office = await createGrassOffice();
  const phone = await openPhone({ email: office.clerk1.email });
  const secondPhone = await openPhone({ email: office.admin.email, route: '/bills' });
  const badge = phone.page.getByTestId('sync-badge');
  await phone.setAirplaneMode(true);

  await sellProduct(phone);
  await phone.readPrintedCode();
  await phone.getButton(phone.t('receipt.home')).click();
  await expect(badge).toContainText('1 to send');
  expect((await office.admin.pullRows()).sales).toEqual([]);

  await phone.setAirplaneMode(false);
  await expect(badge).toContainText('Synced');
  await secondPhone.getButton(/Grass/).click();
  await expect(secondPhone.getText(new RegExp(`${office.code}-D\\d+-\\d{8}-0001`))).toBeVisible();
});

test('acceptance 9: with the printer off the sale is saved, and Reprint works later', async ({
  openPhone,
}) => {
  const office = await createGrassOffice();
  const phone = await openPhone({ email: office.clerk1.email });
  const { t } = phone;
  await phone.setPrinter({ isPoweredOn: false });

  await sellProduct(phone);

  await expect(phone.getText(t('receipt.print.faults.printer_off'))).toBeVisible();
  await expect(phone.getButton(t('common.actions.retry'))).toBeVisible();
  await expect(phone.page.getByTestId('print-status')).toContainText('Print failed');
  await expect
    .poll(async () => (await office.admin.pullRows()).sales)
    .toMatchObject([{ printState: 'failed' }]);

  await phone.setPrinter({ isPoweredOn: true });
  await phone.getButton(t('receipt.reprint')).click();

  const code = await phone.readPrintedCode();
  await expect(phone.getButton(t('common.actions.retry'))).toBeHidden();
  await expect
    .poll(async () => (await office.admin.pullRows()).sales)
    .toMatchObject([{ printState: 'printed', copyCount: 1, purji: { code } }]);
});

for (const connection of ['online', 'offline']) {
  test(`acceptance 10: 12 cft of 10 is blocked, and 10 closes the chhapan, ${connection}`, async ({
    openPhone,
  }) => {
    const office = await createOffice();
    await office.addProduct(TIMBER_FIELDS);
    await office.addChhapan();
    const phone = await openPhone({ email: office.clerk1.email });
    const { t, page } = phone;
    await phone.setAirplaneMode(connection === 'offline');
    await getRadio(phone, /Sal wood/).click();
    await chooseChhapan(phone, /S-101/);

    await page.getByRole('textbox', { name: 'Cubic feet' }).fill('12');
    await getSaveButton(phone).click();
    await expect(phone.getText('Only 10 cft is left in this chhapan.')).toBeVisible();
    await expect(page.getByTestId('takings')).toContainText('0 bills');

    await getRadio(phone, t('sales.chhapan.allRemaining')).click();
    await getSaveButton(phone).click();
    await phone.getButton('Sell Sal wood again').click();
    await phone.getButton(t('sales.chhapan.choose')).click();
    await expect(phone.getText(t('chhapans.empty.open'))).toBeVisible();

    await phone.setAirplaneMode(false);
    await expect
      .poll(async () => (await office.admin.pullRows()).chhapans)
      .toMatchObject([{ remainingCft: 0 }]);
  });
}

test('on a small phone, 3 bhari take 3 taps from the Sell tab, and each further bhari 2', async ({
  openPhone,
}) => {
  const office = await createGrassOffice();
  const phone = await openPhone({ email: office.clerk1.email, viewport: SMALL_PHONE_VIEWPORT });
  const firstSaleTaps = [getRadio(phone, /Grass/), getRadio(phone, '3'), getSaveButton(phone)];
  const repeatSaleTaps = [phone.getButton('Sell Grass again'), getSaveButton(phone)];

  for (const control of [...firstSaleTaps, ...repeatSaleTaps, ...repeatSaleTaps]) {
    await expect(control).toBeInViewport();
    await control.click();
  }

  await phone.waitForPaper(2);
  await expect
    .poll(async () => (await office.admin.pullRows()).sales.map(({ total }) => total).sort())
    .toEqual([15_000, 5_000, 5_000]);
});

test('on a small phone, the products, quantity and payment of a sale are in view together', async ({
  openPhone,
}) => {
  const office = await createGrassOffice();
  await office.addProduct(TIMBER_FIELDS);
  const phone = await openPhone({ email: office.clerk1.email, viewport: SMALL_PHONE_VIEWPORT });

  await getRadio(phone, /Grass/).click();

  for (const name of [/Grass/, /Sal wood/, '10', 'Digital']) {
    await expect(getRadio(phone, name)).toBeInViewport({ ratio: 1 });
  }
  await expect(phone.getButton('Customer')).toBeInViewport({ ratio: 1 });
});

test('on a small phone, a measured log fills the quantity', async ({ openPhone }) => {
  const office = await createOffice();
  await office.addProduct(TIMBER_FIELDS);
  const phone = await openPhone({ email: office.clerk1.email, viewport: SMALL_PHONE_VIEWPORT });
  await getRadio(phone, /Sal wood/).click();
  await phone.getButton('Measure').click();

  await phone.page.getByLabel('Girth (in)').fill('48');
  await phone.page.getByLabel('Length (ft)').fill('10');
  await phone.getButton('Add another size').click();
  await expect(phone.getButton('Use volume, 10 cft')).toBeInViewport({ ratio: 1 });
  await phone.getButton('Use volume').click();

  await expect(getSaveButton(phone)).toContainText('Rs 18,000.00');
});
