import { createOffice, defineScenario, EXAMPLE_LOGINS } from '../support';

defineScenario(
  'price list',
  { email: EXAMPLE_LOGINS.admin.email, route: '/price-list' },
  async ({ phone, page, t, capture }) => {
    await phone.setAirplaneMode(true);
    await capture('price-list-products');
    await page.getByRole('radio', { name: t('priceList.tickets.title') }).click();
    await capture('price-list-tickets');
    await phone.getButton(t('common.ticketKinds.jeep_safari')).click();
    await capture('ticket-type-form');
    await page.getByRole('switch', { name: t('priceList.form.active') }).click();
    await capture('ticket-type-form-end');
    await phone.getButton(t('common.actions.back')).click();
    await capture('price-list-discard');
  },
);

defineScenario(
  'empty price list',
  async () => ({ email: (await createOffice()).admin.email, route: '/price-list?section=tickets' }),
  async ({ phone, page, t, capture }) => {
    await capture('price-list-no-tickets');
    await page.getByRole('radio', { name: t('priceList.products.title') }).click();
    await capture('price-list-no-products');
    await phone.getButton(t('common.productKinds.grass')).click();
    await capture('product-form');

    await page.getByRole('radio', { name: t('common.productKinds.furniture_wood') }).click();
    await page.getByLabel(t('priceList.products.memberPrice')).fill('2,5');
    await phone.getButton(t('common.actions.save')).click();
    await page.getByRole('switch', { name: t('priceList.form.active') }).click();
    await capture('product-form-errors');

    await page.getByLabel(t('priceList.form.nameNe')).fill('सुकेको ढलापडा गोलिया काठ '.repeat(4));
    await page.getByLabel(t('priceList.form.nameEn')).fill('Seasoned fallen round log '.repeat(4));
    await page
      .getByLabel(t('priceList.products.price', { unit: t('common.units.cft') }))
      .fill('999999.5');
    await page.getByLabel(t('priceList.products.memberPrice')).fill('1400');
    await phone.getButton(t('common.actions.save')).click();
    await phone.getText(t('priceList.inactive')).waitFor();
    await capture('price-list-long-name');
  },
);
