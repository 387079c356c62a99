import { getBusinessDate, MILLISECONDS_PER_DAY } from '@/domain/business-date';

import { createOffice, expect, type Phone, test } from './support';
import { closeDay, sellProduct } from './support/counter';

async function sellGrassAndReturn(phone: Phone): Promise<void> {
  await sellProduct(phone);
  await phone.getButton(phone.t('receipt.home')).click();
}

test('field case 7: two offline sales are closed as not sent, and keep their date when sent the next day', async ({
  openPhone,
}) => {
  const office = await createOffice();
  await office.addProduct();
  const phone = await openPhone({ email: office.clerk1.email });
  const saleTime = new Date();
  const saleDate = getBusinessDate(saleTime);
  await phone.setAirplaneMode(true);
  await sellGrassAndReturn(phone);
  await sellGrassAndReturn(phone);

  await phone.launch('/close-day');
  await expect(phone.getText('2 not sent')).toBeVisible();
  await closeDay(phone, '100');
  await expect(phone.page.getByLabel('Bills not sent, 2')).toBeVisible();
  expect((await phone.waitForPaper()).bitmap).not.toBeNull();

  await phone.setClock(new Date(+saleTime + MILLISECONDS_PER_DAY));
  await phone.setAirplaneMode(false);
  await expect
    .poll(async () => (await office.admin.pullRows()).closings)
    .toMatchObject([{ billCount: 2, unsentCount: 2, cashTotal: 10_000, countedCash: 10_000 }]);
  const reportRoute = `/reports?startDate=${saleDate}&endDate=${saleDate}`;
  expect(await office.admin.request('GET', reportRoute)).toMatchObject({
    takings: [{ businessDate: saleDate, billCount: 2, total: 10_000 }],
  });

  const adminPhone = await openPhone({ email: office.admin.email, route: '/closings' });
  await expect(adminPhone.getButton(office.clerk1.name)).toContainText(/2 bills.*Cash matches/);
});

test('a failed slip offers Retry, and later sales go into the next closing', async ({
  openPhone,
}) => {
  const office = await createOffice();
  await office.addProduct();
  const phone = await openPhone({ email: office.clerk1.email });
  const { t } = phone;
  await sellGrassAndReturn(phone);
  await phone.launch('/close-day');
  await phone.setPrinter({ isPoweredOn: false });

  await closeDay(phone, '50');
  await expect(phone.getText(t('closings.slip.printFailed'))).toBeVisible();
  await phone.setPrinter({ isPoweredOn: true });
  await phone.getButton(t('common.actions.retry')).click();
  await phone.waitForPaper();

  await phone.launch('/close-day');
  await expect(phone.getText(t('closings.close.empty.title'))).toBeVisible();
  await phone.launch('/');
  await sellGrassAndReturn(phone);
  await phone.launch('/close-day');
  await expect(phone.getText(/· 1 bill$/)).toBeVisible();
});
