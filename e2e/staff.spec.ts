import { createOffice, createUniqueEmail, expect, test } from './support';

test('an invited guard signs in, lands on Scan, and is signed out on deactivation', async ({
  openPhone,
}) => {
  const office = await createOffice();
  const email = createUniqueEmail();
  const admin = await openPhone({ email: office.admin.email, route: '/staff' });
  await admin.getButton('Invite staff').click();
  await admin.page.getByLabel('E-mail').fill(email);
  await admin.page.getByRole('radio', { name: /Guard/ }).click();
  await admin.getButton('Send invitation').click();
  await expect(admin.getButton(email)).toBeVisible();

  const guard = await openPhone({});
  await guard.signIn(email);
  await expect(guard.page.getByRole('tab', { name: 'Scan', selected: true })).toBeVisible();

  await admin.getButton(email).click();
  await admin.getButton('Deactivate').click();
  await admin.page.getByRole('alertdialog').getByRole('button', { name: 'Deactivate' }).click();

  await expect(guard.getText(guard.t('auth.signedOut.deactivated'))).toBeVisible();
});
