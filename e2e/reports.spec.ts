import { createOffice, expect, test } from './support';
import { pushGrassSale } from './support/bills';

const ZIP_SIGNATURE = [0x50, 0x4b];

test('an admin reads an earlier day offline and prints its summary', async ({ openPhone }) => {
  const office = await createOffice();
  const { id: productId } = await office.addProduct();
  await pushGrassSale(office, { productId, daysAgo: 1, payment: 'digital' });
  const phone = await openPhone({ email: office.admin.email, route: '/reports' });
  await phone.setAirplaneMode(true);

  await phone.getButton(phone.t('reports.previousPeriod')).click();
  await expect(phone.page.getByTestId('report-digital')).toHaveText('150');
  await expect(phone.getText(phone.t('reports.gaps.title'))).toBeHidden();
  await phone.getButton(phone.t('reports.print.action')).click();

  expect((await phone.waitForPaper()).bitmap).not.toBeNull();
});

test('an admin reads the week from the server and shares its workbook', async ({ openPhone }) => {
  const office = await createOffice();
  const { id: productId } = await office.addProduct();
  for (const daysAgo of [0, 6, 7]) await pushGrassSale(office, { productId, daysAgo });
  const phone = await openPhone({ email: office.admin.email, route: '/reports' });

  await phone.page.getByRole('radio', { name: phone.t('reports.periods.week') }).click();
  await expect(phone.page.getByTestId('report-total')).toHaveText('Rs 300.00');
  await phone.page.getByRole('slider').click();
  await expect(phone.getText('Rs 0', { exact: true })).toBeVisible();
  await phone.getButton(phone.t('reports.export.title')).click();
  await phone.getButton(phone.t('reports.export.submit')).click();

  await expect.poll(() => phone.getSharedFiles(), { timeout: 30_000 }).toHaveLength(1);
  const [file] = await phone.getSharedFiles();
  expect(file?.name).toMatch(new RegExp(`^${office.code}_.*\\.xlsx$`));
  expect([file?.bytes[0], file?.bytes[1]]).toEqual(ZIP_SIGNATURE);
});
