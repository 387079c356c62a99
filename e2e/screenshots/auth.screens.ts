import { createOffice, createUniqueEmail, defineScenario } from '../support';

defineScenario('first sign-in', {}, async ({ phone, page, t, capture }) => {
  const email = createUniqueEmail();
  await phone.getButton(t('auth.signIn.google')).waitFor();
  await capture('sign-in');
  await phone.setAirplaneMode(true);
  await phone.signIn(email);
  await phone.getText(t('auth.errors.offline')).waitFor();
  await capture('sign-in-offline');

  await phone.setAirplaneMode(false);
  await phone.signIn(email);
  await phone.getText(t('auth.choose.noOfficeTitle')).waitFor();
  await capture('no-office');
  await phone.getButton(t('auth.choose.wait')).click();
  await capture('waiting');
  await phone.getButton(t('common.actions.back')).click();
  await phone.getButton(t('auth.create.title')).click();
  await capture('create-office');
  await page.getByLabel(t('auth.create.code')).fill('B 1');
  await phone.getButton(t('auth.create.submit')).last().click();
  await capture('create-office-errors');
});

defineScenario('several offices', {}, async ({ phone, t, capture }) => {
  const { email } = (await createOffice()).clerk1;
  const otherOffice = await createOffice('बाघमारा मध्यवर्ती सामुदायिक वन उपभोक्ता समूह');
  await otherOffice.admin.request('POST', '/staff', { email, role: 'guard' });
  await phone.signIn(email);
  await phone.getText(t('auth.choose.offices')).waitFor();
  await capture('choose-office');
});

defineScenario('signed out with unsent records', {}, async ({ openPhone, t, capture }) => {
  const office = await createOffice();
  await office.addProduct();
  const phone = await openPhone({ email: office.clerk1.email });
  await phone.setAirplaneMode(true);
  await phone.page.getByRole('radio', { name: t('common.productKinds.grass') }).click();
  await phone.getButton(t('sales.saveAndPrint')).click();
  await phone.waitForPaper();
  await office.admin.request('PATCH', `/staff/${office.clerk1.uid}`, { active: false });
  await phone.setAirplaneMode(false);
  await phone.getText(t('auth.unsent.message')).waitFor();
  await capture('sign-in-unsent', phone);
});
