import { createOffice, expect, test } from './support';
import { getAppUrl } from './support/server-urls';

test('a wide window shows the app beside a panel whose switches survive a reload', async ({
  page,
}) => {
  await page.goto(getAppUrl());
  await page.getByLabel('Airplane mode').check();

  await page.reload();

  await expect(page.getByLabel('Airplane mode')).toBeChecked();
  await expect(page.frameLocator('iframe').getByRole('button', { name: /Google/ })).toBeVisible();
});

test('airplane mode blocks a test login until it is switched off', async ({ openPhone }) => {
  const { clerk1 } = await createOffice();
  const phone = await openPhone({ switches: { isAirplaneMode: true } });

  await phone.signIn(clerk1.email);
  await expect(phone.getText(phone.t('auth.errors.offline'))).toBeVisible();

  await phone.setAirplaneMode(false);
  await phone.signIn(clerk1.email);
  await expect(phone.page.getByRole('tablist')).toBeVisible();
});
