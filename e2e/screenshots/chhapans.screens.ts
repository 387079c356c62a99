import { createOffice, defineScenario, EXAMPLE_LOGINS } from '../support';

defineScenario(
  'chhapan records',
  { email: EXAMPLE_LOGINS.admin.email, route: '/chhapans' },
  async ({ phone, page, t, capture }) => {
    await phone.getText('B-17').waitFor();
    await capture('chhapans');
    await phone.getButton('B-17').click();
    await capture('chhapan-oversold');
    await phone.getButton(t('common.actions.back')).click();
    await phone.getButton('A-12').click();
    await capture('chhapan-detail');

    await phone.getButton(t('common.actions.edit')).click();
    await page.getByRole('textbox', { name: t('chhapans.form.markNo') }).fill('A-14');
    await page.getByLabel(t('chhapans.form.volume')).fill('1');
    await phone.getButton(t('common.actions.save')).click();
    await capture('chhapan-form-errors');

    await phone.launch('/chhapans/unknown');
    await phone.getText(t('common.states.notFound.title')).waitFor();
    await capture('record-not-found');
  },
);

defineScenario(
  'chhapan picker',
  { email: EXAMPLE_LOGINS.clerk1.email },
  async ({ phone, page, t, capture }) => {
    await page
      .getByRole('radio', { name: t('common.units.cft') })
      .first()
      .click();
    await phone.getButton(t('sales.chhapan.choose')).click();
    await phone.getText('A-12').waitFor();
    await capture('chhapan-picker');
  },
);

defineScenario(
  'first chhapan',
  async () => {
    const office = await createOffice();
    await office.addProduct({ kind: 'furniture_wood', unit: 'cft', requiresChhapan: true });
    return { email: office.admin.email };
  },
  async ({ phone, page, t, capture }) => {
    await page.getByRole('radio', { name: t('common.units.cft') }).click();
    await phone.getButton(t('sales.chhapan.choose')).click();
    await capture('chhapan-picker-empty');

    await phone.launch('/chhapans');
    await phone.getText(t('chhapans.empty.all')).waitFor();
    await capture('chhapans-empty');
    await phone.getButton(t('chhapans.add')).click();
    await page.getByLabel(t('chhapans.form.markNo')).fill('BZ-2083/84-BLOCK-4-LOT-0017');
    await page.getByLabel(t('chhapans.form.volume')).fill('12345.678');
    await page.getByRole('radio').first().click();
    await capture('chhapan-form');
    await phone.getButton(t('common.actions.save')).click();

    await page.getByRole('searchbox').fill('zzz');
    await phone.getText(t('chhapans.form.saved')).waitFor({ state: 'hidden' });
    await capture('chhapans-no-results');
    await page.getByRole('searchbox').clear();
    await phone.getButton('LOT-0017').click();
    await phone.getButton(t('chhapans.retire.action')).last().click();
    await phone.getButton(t('chhapans.retire.confirm')).click();
    await phone.getText(t('chhapans.retire.done')).waitFor({ state: 'hidden' });
    await capture('chhapan-retired');
  },
);
