import { createOffice, defineScenario } from '../support';
import { createLogoFile } from '../support/logo';

defineScenario(
  'office profile',
  async () => ({ email: (await createOffice()).admin.email, route: '/office-profile' }),
  async ({ phone, page, t, capture }) => {
    await capture('office-profile-new');
    await page.getByLabel(t('office.profile.address')).fill('Ratnanagar-6, Chitwan');
    await page.getByLabel(t('office.profile.phone')).fill('056-580123');
    await page.getByLabel(t('office.profile.pan')).fill('301234567');
    await phone.getText(t('office.profile.codeHint')).scrollIntoViewIfNeeded();
    await capture('office-profile-end');

    await phone.pickFile(phone.getButton(t('office.logo.add')), createLogoFile());
    await phone.getText(t('office.logo.uploaded')).waitFor();
    await phone.setAirplaneMode(true);
    await phone.getButton(t('office.logo.change')).click();
    await phone.getText(t('office.logo.uploaded')).waitFor({ state: 'hidden' });
    await phone.getText(t('office.profile.preview')).scrollIntoViewIfNeeded();
    await capture('office-profile-logo-offline');
  },
);

defineScenario('setup checklist', {}, async ({ openPhone, t, capture }) => {
  const office = await createOffice();
  const phone = await openPhone({ email: office.admin.email, isPrinterPaired: false });
  await phone.getText(t('office.setup.title')).waitFor();
  await capture('setup-checklist', phone);
  await office.addProduct();
  await phone.getText(t('office.setup.title')).waitFor({ state: 'hidden' });
  await capture('setup-checklist-next-step', phone);
});
