import { createOffice, expect, test } from './support';

test('field case 6: two offline sales of 8 cft both stand, and the 10 cft chhapan is oversold by 6', async ({
  openPhone,
}) => {
  const office = await createOffice();
  await office.addProduct({
    kind: 'furniture_wood',
    nameEn: 'Sal timber',
    unit: 'cft',
    requiresChhapan: true,
  });
  await office.addChhapan({ markNo: 'S-101', volumeCft: 10 });
  const clerkPhones = [
    await openPhone({ email: office.clerk1.email }),
    await openPhone({ email: office.clerk2.email }),
  ];

  for (const phone of clerkPhones) {
    const { page, t } = phone;
    await phone.setAirplaneMode(true);
    await page.getByRole('radio', { name: /Sal timber/ }).click();
    await phone.getButton(t('sales.chhapan.choose')).click();
    await page.getByRole('radio', { name: /S-101.*10 cft left/ }).click();
    await page.getByRole('textbox', { name: t('common.unitNames.cft') }).fill('8');
    await phone.getButton(t('sales.saveAndPrint')).click();
    await phone.waitForPaper();
  }
  for (const phone of clerkPhones) await phone.setAirplaneMode(false);

  await expect
    .poll(async () => (await office.admin.pullRows()).chhapans)
    .toMatchObject([{ remainingCft: -6, status: 'closed' }]);
  const phone = await openPhone({ email: office.admin.email, route: '/chhapans' });
  await phone.page.getByRole('radio', { name: phone.t('chhapans.filters.closed') }).click();
  await phone.getButton(/S-101.*Oversold by 6 cft/).click();
  await expect(phone.getText('Sold 16 cft')).toBeVisible();
  await expect(phone.getText('Oversold by 6 cft')).toBeVisible();
  await expect(phone.getButton(/Rs 400/)).toHaveCount(2);
});
