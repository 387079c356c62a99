import { createOffice, expect, type Phone, test } from './support';

async function editGrass(phone: Phone, label: string, text: string): Promise<void> {
  await phone.getButton(/Per.bhari/).click();
  await phone.page.getByLabel(label).fill(text);
  await phone.getButton(phone.t('common.actions.save')).click();
  await expect(phone.getText(phone.t('priceList.saved'))).toBeVisible();
}

test('field case 23: a price rise and an offline rename of one product both hold', async ({
  openPhone,
}) => {
  const office = await createOffice();
  await office.addProduct();
  await office.admin.request('PATCH', `/staff/${office.clerk1.uid}`, { role: 'admin' });
  const onlinePhone = await openPhone({ email: office.admin.email, route: '/price-list' });
  const offlinePhone = await openPhone({ email: office.clerk1.email, route: '/price-list' });
  const getProducts = async () => (await office.admin.pullRows()).products;
  await offlinePhone.setAirplaneMode(true);

  await editGrass(onlinePhone, 'Price / bhari', '60');
  await expect.poll(getProducts).toMatchObject([{ unitPrice: 6000 }]);
  await editGrass(offlinePhone, 'Name in English', 'Fodder');
  await offlinePhone.setAirplaneMode(false);

  await expect.poll(getProducts).toMatchObject([{ nameEn: 'Fodder', unitPrice: 6000 }]);
  for (const phone of [onlinePhone, offlinePhone]) {
    await expect(phone.getButton(/Fodder/)).toContainText('Rs 60');
  }
});
