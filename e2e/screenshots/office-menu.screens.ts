import { defineScenario, EXAMPLE_LOGINS } from '../support';

const { admin, clerk1, guard } = EXAMPLE_LOGINS;

defineScenario('more and settings', { email: admin.email, route: '/more' }, async (context) => {
  const { phone, t, capture, openPhone } = context;
  await phone.getButton(t('more.bills')).waitFor();
  await capture('more');

  await phone.getButton(t('more.settings')).click();
  await phone.getButton(t('settings.signOut.action')).waitFor();
  await capture('settings');
  await phone.getButton(t('settings.signOut.action')).click();
  await phone.getText(t('settings.signOut.title')).waitFor();
  await capture('settings-sign-out');

  const guardPhone = await openPhone({ email: guard.email, route: '/more' });
  await guardPhone.getButton(t('more.settings')).waitFor();
  await capture('more-guard', guardPhone);
  await guardPhone.launch('/staff');
  await guardPhone.getText(t('common.states.notAllowed.title')).waitFor();
  await capture('not-allowed', guardPhone);
});

defineScenario('staff', { email: admin.email, route: '/staff' }, async ({ phone, t, capture }) => {
  await phone.getText(clerk1.name).waitFor();
  await capture('staff');

  await phone.getText(clerk1.name).click();
  await phone.getButton(t('staff.deactivate.action')).waitFor();
  await capture('staff-member');
  await phone.getButton(t('staff.deactivate.action')).click();
  await phone.getText(t('staff.deactivate.title', { name: clerk1.name })).waitFor();
  await capture('staff-deactivate');

  await phone.launch('/invite-staff');
  await phone.page.getByLabel(t('staff.invite.email')).fill('maya');
  await phone.getButton(t('staff.invite.submit')).click();
  await phone.getText(t('validation.email')).waitFor();
  await capture('staff-invite');

  await phone.setAirplaneMode(true);
  await phone.launch('/staff');
  await phone.getText(t('common.states.offline.message')).waitFor();
  await capture('staff-offline');
});

defineScenario('sync', { email: clerk1.email, route: '/sync' }, async (context) => {
  const { phone, page, t, capture, language } = context;
  await phone.getText(t('sync.empty.title')).waitFor();
  await capture('sync-done');

  await phone.setAirplaneMode(true);
  await phone.launch('/');
  await page.getByRole('radio', { name: language === 'ne' ? /^घाँस/ : /^Grass/ }).click();
  await phone.getButton(t('sales.saveAndPrint')).click();
  await phone.waitForPaper();
  await phone.launch('/sync');
  await phone.getText(t('sync.offline')).waitFor();
  await capture('sync-pending');

  await page.route('**/sync/push', (route) =>
    route.continue({ postData: route.request().postData()?.replace('"total":', '"total":1') }),
  );
  await phone.setAirplaneMode(false);
  await phone.getText(t('sync.reasons.total_mismatch')).waitFor();
  await capture('sync-rejected');
});

defineScenario('crash', { email: guard.email }, async ({ phone, page, t, capture }) => {
  await page.evaluate(() => {
    const keys = Object.keys(localStorage).filter((key) => key.endsWith('formatVersion'));
    for (const key of keys) localStorage.setItem(key, JSON.stringify({ value: 999 }));
  });
  await page.reload();
  await phone.getButton(t('home.crash.restart')).waitFor();
  await capture('crash-outdated');
});
