import { isDotBlack } from '@/printing/bitmap';

import {
  ApiUser,
  createOffice,
  createUniqueEmail,
  createUniqueOfficeCode,
  expect,
  type Phone,
  test,
} from './support';
import { createLogoFile, LOGO_SIZE } from './support/logo';

test('acceptance 1: a new account creates an office, becomes its admin and has an empty price list', async ({
  openPhone,
}) => {
  const email = createUniqueEmail();
  const phone = await openPhone({ isPrinterPaired: false });
  const { page, t } = phone;

  await phone.signIn(email);
  await phone.getButton(t('auth.create.title')).click();
  await page.getByLabel(t('auth.create.name')).fill('Kumroj Community Forest');
  await page.getByLabel(t('auth.create.code')).fill(createUniqueOfficeCode());
  await phone.getButton(t('auth.create.submit')).click();

  await expect(phone.getText('Kumroj Community Forest')).toBeVisible();
  await expect(phone.getText('0 of 3 done')).toBeVisible();
  await phone.getButton(t('office.setup.prices.title')).click();
  await expect(phone.getText(t('priceList.products.emptyTitle'))).toBeVisible();
  await page.getByRole('radio', { name: t('priceList.tickets.title') }).click();
  await expect(phone.getText(t('priceList.tickets.emptyTitle'))).toBeVisible();
  const admin = await ApiUser.signIn(email);
  expect(admin.session.staff.role).toBe('admin');
  expect(await admin.pullRows()).toMatchObject({ products: [], ticketTypes: [] });
});

/** Sells grass, and returns the longest run of black dots down the centre of the paper's top. */
async function printAndMeasureLogo(phone: Phone): Promise<number> {
  await phone.launch('/');
  await phone.page.getByRole('radio', { name: /Grass/ }).click();
  await phone.getButton(phone.t('sales.saveAndPrint')).click();
  await phone.readPrintedCode();
  const { bitmap } = await phone.waitForPaper();
  if (!bitmap) throw new Error('The paper has no bitmap');
  const column = Array.from({ length: LOGO_SIZE }, (_, y) =>
    Number(isDotBlack(bitmap, bitmap.width / 2, y)),
  );
  const runs = column.join('').split('0');
  return Math.max(...runs.map((run) => run.length));
}

test("an uploaded logo reaches a clerk's phone and prints offline", async ({ openPhone }) => {
  const discDiameter = LOGO_SIZE * 0.6;
  const office = await createOffice();
  await office.addProduct();
  const clerkPhone = await openPhone({ email: office.clerk1.email });
  expect(await printAndMeasureLogo(clerkPhone)).toBeLessThan(discDiameter / 2);
  const adminPhone = await openPhone({ email: office.admin.email, route: '/office-profile' });
  const { t } = adminPhone;

  await adminPhone.pickFile(adminPhone.getButton(t('office.logo.add')), createLogoFile());
  await expect(adminPhone.page.locator('img[src^="data:image/png"]')).toBeAttached();
  await clerkPhone.page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.endsWith('logo')),
  );
  await clerkPhone.setAirplaneMode(true);

  expect(await printAndMeasureLogo(clerkPhone)).toBeGreaterThan(discDiameter - 5);
  expect((await office.admin.pullRows()).sales).toHaveLength(1);
});

test('the server refuses a logo that is not a picture, and the admin is told why', async ({
  openPhone,
}) => {
  const office = await createOffice();
  const phone = await openPhone({ email: office.admin.email, route: '/office-profile' });

  const file = { ...createLogoFile(), buffer: Buffer.from('not a picture') };
  await phone.pickFile(phone.getButton(phone.t('office.logo.add')), file);

  await expect(phone.getText(phone.t('office.logo.errors.invalidImage'))).toBeVisible();
});
