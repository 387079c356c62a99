import { getShortCode } from '@/domain/qr-payload';

import { createOffice, expect, test } from './support';
import { pushGrassSale } from './support/bills';

test('an admin finds a bill by its short code and voids it offline', async ({ openPhone }) => {
  const office = await createOffice();
  const { id: productId } = await office.addProduct();
  const sale = await pushGrassSale(office, { productId, customerName: 'Sita Chaudhary' });
  await pushGrassSale(office, { productId, customerName: 'Ram Mahato' });
  const phone = await openPhone({ email: office.admin.email, route: '/bills' });
  const { page, t } = phone;
  await phone.setAirplaneMode(true);

  await page.getByLabel(t('bills.search')).fill(getShortCode(sale.purji?.code ?? ''));
  await expect(phone.getButton('Ram Mahato')).toBeHidden();
  await phone.getButton('Sita Chaudhary').click();
  await phone.getButton(t('receipt.moreActions')).click();
  await phone.getButton(t('receipt.voidBill')).click();
  await page.getByRole('radio', { name: t('bills.void.reasons.duplicate') }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('bills.void.submit') })
    .click();
  await expect(phone.getText(t('bills.void.done'))).toBeVisible();
  await page.goBack();
  await page.getByLabel(t('bills.search')).fill('');
  await page.getByRole('radio', { name: t('bills.filters.voided') }).click();

  await expect(phone.getButton(/Sita Chaudhary.*Voided.*Not sent/)).toBeVisible();
  await expect(phone.getButton('Ram Mahato')).toBeHidden();
  await phone.setAirplaneMode(false);
  await expect
    .poll(async () => (await office.clerk2.pullRows()).voids)
    .toMatchObject([{ billId: sale.id, reason: 'Billed twice', adminUid: office.admin.uid }]);
});

test("a month-old sale opens from its customer's history", async ({ openPhone }) => {
  const office = await createOffice();
  const { id: productId } = await office.addProduct();
  const { id: customerId } = await office.addCustomer();
  const sale = await pushGrassSale(office, { productId, customerId, daysAgo: 30 });
  const phone = await openPhone({ email: office.clerk2.email, route: `/customers/${customerId}` });

  await phone.getButton('Grass').click();

  await expect(phone.getText(sale.billNo)).toBeVisible();
});
