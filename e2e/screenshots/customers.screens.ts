import { createOffice, defineScenario, EXAMPLE_LOGINS } from '../support';

const LONG_NAME = 'श्रीमती भगवती कुमारी चौधरी थारू (स्वर्गीय रामप्रसाद चौधरीकी श्रीमती), सौराहा';

defineScenario(
  'customers',
  { email: EXAMPLE_LOGINS.admin.email, route: '/customers' },
  async ({ phone, page, t, capture }) => {
    await phone.getButton('·').first().waitFor();
    await capture('customers');

    await page.getByLabel(t('customers.search')).fill('Zoya');
    await phone.getText(t('customers.noResults')).waitFor();
    await capture('customers-no-results');

    await phone.getButton(t('customers.add')).click();
    await page.getByLabel(t('customers.fields.memberNo'), { exact: true }).fill('102');
    await capture('customer-form');

    await phone.getButton(t('customers.form.save')).click();
    await phone.getText(t('customers.duplicate.title')).waitFor();
    await capture('customer-duplicate');

    await phone.getButton(t('customers.duplicate.causes.memberNo')).click();
    await phone.getButton(t('common.actions.edit')).waitFor();
    await page.getByRole('progressbar').waitFor({ state: 'hidden' });
    await capture('customer-detail');
  },
);

defineScenario(
  'customer-picker',
  { email: EXAMPLE_LOGINS.clerk1.email },
  async ({ phone, t, capture }) => {
    await phone.getButton(t('sales.customer.choose')).click();
    await phone.getButton(t('customers.picker.none')).waitFor();
    await capture('customer-picker');

    await phone.getButton(t('customers.add')).click();
    await phone.getButton(t('customers.form.save')).click();
    await phone.getText(t('validation.required')).waitFor();
    await capture('customer-picker-form');
  },
);

defineScenario(
  'customers-empty',
  async () => ({ email: (await createOffice()).admin.email, route: '/customers' }),
  async ({ phone, page, t, capture }) => {
    await phone.getText(t('customers.empty.title')).waitFor();
    await capture('customers-empty');

    await phone.setAirplaneMode(true);
    await phone.getButton(t('customers.add')).click();
    await page.getByLabel(t('customers.fields.name'), { exact: true }).fill(LONG_NAME);
    await phone.getButton(t('customers.form.save')).click();
    await phone.getText(t('bills.history.offline')).waitFor();
    await phone.getText(t('customers.form.saved')).waitFor({ state: 'hidden' });
    await capture('customer-detail-offline');
  },
);
