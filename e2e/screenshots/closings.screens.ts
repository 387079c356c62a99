import { buildVoid } from '@test/factories';

import { createOffice, defineScenario, EXAMPLE_LOGINS, expect, type TestOffice } from '../support';
import { getRadio, sellProduct } from '../support/counter';

let office: TestOffice;

defineScenario(
  'closing the day',
  async () => {
    office = await createOffice();
    await office.addProduct({ unitPrice: 415_000 });
    return { email: office.clerk1.email, route: '/closings' };
  },
  async ({ phone, page, t, capture }) => {
    const closeButton = phone.getButton(t('closings.close.title'));
    await phone.getText(t('closings.empty.title')).waitFor();
    await capture('closings-empty');
    await closeButton.click();
    await phone.getText(t('closings.close.empty.title')).waitFor();
    await capture('close-day-empty');

    await phone.launch('/');
    await sellProduct(phone);
    await phone.launch('/close-day');
    await closeButton.click();
    await phone.getText(t('validation.number.empty')).waitFor();
    await capture('close-day-error');
    await page.getByLabel(t('closings.fields.openingCash')).fill('1000');
    await page.getByLabel(t('closings.fields.countedCash')).fill('5150');
    await capture('close-day');
    await closeButton.click();
    await phone.getButton(t('closings.close.confirm')).click();
    await phone.getText(t('closings.slip.title')).waitFor();
    await capture('closing');

    await expect.poll(async () => (await office.admin.pullRows()).sales).toHaveLength(1);
    const [{ id: billId = '' } = {}] = (await office.admin.pullRows()).sales;
    const data = buildVoid({ officeId: office.id, adminUid: office.admin.uid, billId });
    await office.admin.pushRecords([{ type: 'void', data }]);
    await phone.launch('/bills');
    await expect(phone.getButton(/Grass|घाँस/)).toContainText(t('bills.filters.voided'));
    await phone.launch('/');
    await phone.setAirplaneMode(true);
    await sellProduct(phone);
    await phone.launch('/close-day');
    await phone.getText(t('closings.lateVoids.notice', { count: 1 })).waitFor();
    await capture('close-day-late-void');
    await getRadio(phone, t('closings.close.countNotes')).click();
    const noteFields = page.getByRole('textbox');
    await noteFields.nth(1).fill('4');
    await noteFields.nth(2).fill('2');
    await noteFields.nth(3).fill('1');
    await capture('close-day-banknotes');
    await closeButton.click();
    await phone.getButton(t('closings.close.countAgain')).waitFor();
    await capture('close-day-confirmation');
    await phone.getButton(t('closings.close.confirm')).click();
    await phone.getText(t('closings.slip.receivedBy')).scrollIntoViewIfNeeded();
    await capture('closing-short');
    await phone.launch('/closings');
    await phone.getText(t('closings.history.offline')).waitFor();
    await capture('closings-offline');
  },
);

defineScenario(
  'all closings',
  { email: EXAMPLE_LOGINS.admin.email, route: '/closings' },
  async ({ phone, t, capture }) => {
    await phone.getText(t('closings.balance.balanced')).first().waitFor();
    await capture('closings');
  },
);
