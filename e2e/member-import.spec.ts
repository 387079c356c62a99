import { createOffice, expect, test } from './support';
import { createCsvFile } from './support/files';

const REGISTER_LINES = [
  'जनकल्याण सामुदायिक वन',
  '',
  'सदस्यता नं.;नाम;वडा;फोन',
  '२१४;Sita Chaudhary;५;',
  '२१५;राम महतो;६;९८४५०१२३४५',
  '२१६;Gita Bote;६;9,84501E+09',
];

test('an admin previews a register, imports it, and a repeat adds nobody', async ({
  openPhone,
}) => {
  const office = await createOffice();
  await office.addCustomer({ name: 'Sita Chaudhary', memberNo: '214' });
  const phone = await openPhone({ email: office.admin.email, route: '/customers' });
  const { page, t } = phone;
  async function pickRegister(): Promise<void> {
    await phone.getButton(t('customers.import')).click();
    await phone.pickFile(
      phone.getButton(t('memberImport.pickFile')),
      createCsvFile(REGISTER_LINES),
    );
  }

  await pickRegister();
  await expect(phone.getText('Row 6')).toBeVisible();
  await expect(phone.getText('Phone was cut short')).toBeVisible();
  expect((await office.clerk1.pullRows()).customers).toHaveLength(1);

  await phone.getButton('Add 1 member').click();
  await phone.getButton(t('memberImport.done.showCustomers')).click();
  await page.getByLabel(t('customers.search')).fill('98450');
  await expect(phone.getButton(/राम महतो.*No. 215.*Ward 6/)).toBeVisible();

  await pickRegister();
  await expect(page.getByRole('radio', { name: /2\s*Existing/ })).toBeVisible();
  await expect(page.getByRole('radio', { name: /0\s*New/ })).toBeVisible();
});

test('a file that is not UTF-8 is refused with its cause', async ({ openPhone }) => {
  const office = await createOffice();
  const phone = await openPhone({ email: office.admin.email, route: '/member-import' });
  const button = phone.getButton(phone.t('memberImport.pickFile'));

  await phone.pickFile(button, createCsvFile(REGISTER_LINES, 'utf16le'));

  await expect(phone.getText(phone.t('memberImport.fileCauses.not_utf8'))).toBeVisible();
});
