import { createUniqueEmail, createUniqueOfficeCode, expect, type Phone, test } from './support';
import { chooseChhapan, closeDay, getRadio, getSaveButton } from './support/counter';
import {
  addStarterProduct,
  addStarterTicket,
  fillFields,
  getField,
  goBack,
  inviteStaff,
  issueTicket,
  openMenuItem,
  openTab,
  reconnect,
  saveForm,
} from './support/day-steps';
import { createCsvFile } from './support/files';
import { admitVisitor, scanCode, waitUntilCodeIsStored } from './support/scanning';

async function registerOffice(admin: Phone): Promise<void> {
  const { t } = admin;
  await admin.signIn(createUniqueEmail('admin'));
  await admin.getButton(t('auth.create.title')).click();
  await fillFields(admin, {
    [t('auth.create.name')]: 'कुमरोज मध्यवर्ती सामुदायिक वन',
    [t('auth.create.code')]: createUniqueOfficeCode(),
  });
  await admin.getButton(t('auth.create.submit')).click();
}

async function addPrices(admin: Phone): Promise<void> {
  await admin.getButton(admin.t('office.setup.prices.title')).click();
  await addStarterProduct(admin, 'grass', { unitPrice: '५०', memberPrice: '३०' });
  await addStarterProduct(admin, 'firewood', { unitPrice: '८', memberPrice: '' });
  await addStarterProduct(admin, 'furniture_wood', { unitPrice: '१८००', memberPrice: '' });
  await getRadio(admin, admin.t('priceList.tickets.title')).click();
  await addStarterTicket(admin, 'jungle_pass', { adult: '100', child: '50', foreigner: '1500' });
  await addStarterTicket(admin, 'jeep_safari', { adult: '800', child: '400', foreigner: '2500' });
  await addStarterTicket(admin, 'canoe', { adult: '300', child: '0', foreigner: '900' });
  await goBack(admin);
}

async function pairPrinter(phone: Phone): Promise<void> {
  const { t } = phone;
  await phone.getButton(t('printers.connect')).click();
  await phone.getButton(t('printers.pairing.scan')).click();
  await phone.getButton('MPT-II').click();
  await phone.getButton(t('printers.test.title')).click();
  await phone.getButton(t('printers.test.yes')).click();
  await goBack(phone);
}

async function addChhapanAndMembers(admin: Phone): Promise<void> {
  const { t } = admin;
  await openMenuItem(admin, 'chhapans');
  await admin.getButton(t('chhapans.add')).click();
  await saveForm(admin, {
    [t('chhapans.form.markNo')]: 'S-101',
    [t('chhapans.form.volume')]: '१०',
    [t('chhapans.form.species')]: 'साल',
  });
  await goBack(admin);

  await openMenuItem(admin, 'customers');
  await admin.getButton(t('customers.import')).click();
  const register = createCsvFile(['सदस्यता नं.,नाम,वडा', '२१४,सीता चौधरी,५', '२१५,राम महतो,६']);
  await admin.pickFile(admin.getButton(t('memberImport.pickFile')), register);
  await admin.getButton(t('memberImport.addMembers', { count: 2 })).click();
  await admin.getButton(t('memberImport.done.showCustomers')).click();
  await goBack(admin);
}

/** Grass Rs 90 in cash, firewood Rs 200 by QR and timber Rs 7,200 in cash. Returns the purji code. */
async function sellProducts(clerk: Phone): Promise<string> {
  const { t } = clerk;
  async function saveSale(expectedTotal: string): Promise<void> {
    await expect(getSaveButton(clerk)).toContainText(expectedTotal);
    await getSaveButton(clerk).click();
    await expect(clerk.getText(t('receipt.print.states.printed'))).toBeVisible();
    await clerk.getButton(t('receipt.home')).click();
  }

  await clerk.getButton(t('sales.customer.choose')).click();
  await clerk.getButton('सीता चौधरी').click();
  await getRadio(clerk, /घाँस/).click();
  await getRadio(clerk, '३').click();
  await saveSale('रु ९०.००');
  const purjiCode = await clerk.readPrintedCode((await clerk.getPrintedPapers()).length - 1);

  await getRadio(clerk, /दाउरा/).click();
  await getField(clerk, t('common.unitNames.kg')).fill('२५');
  await getRadio(clerk, t('common.payment.digital')).click();
  await saveSale('रु २००.००');

  await getRadio(clerk, /फर्निचर काठ/).click();
  await chooseChhapan(clerk, /S-101/);
  await getField(clerk, t('common.unitNames.cft')).fill('४');
  await saveSale('रु ७,२००.००');
  return purjiCode;
}

/** A jungle pass for Rs 1,750, a jeep safari for Rs 1,600 and a canoe ride for Rs 300, in cash. */
async function issueTickets(clerk: Phone): Promise<{ passCode: string; canoeCode: string }> {
  const { t } = clerk;
  const leadName = t('paper.ticket.leadName');
  await openTab(clerk, 'tickets');
  const passCode = await issueTicket(clerk, 'jungle_pass', {
    [leadName]: 'हरि पौडेल',
    [t('tickets.bands.adults')]: '२',
    [t('tickets.bands.children')]: '१',
    [t('tickets.bands.foreigners')]: '१',
  });
  await issueTicket(clerk, 'jeep_safari', {
    [leadName]: 'माया गुरुङ',
    [t('tickets.bands.adults')]: '२',
    [t('paper.ticket.vehicleNo')]: 'ना १ ज २३४५',
  });
  const canoeCode = await issueTicket(clerk, 'canoe', { [leadName]: 'गीता बोटे' });
  return { passCode, canoeCode };
}

async function voidBill(admin: Phone, name: string): Promise<void> {
  const { t } = admin;
  await openMenuItem(admin, 'bills');
  await admin.getButton(name).click();
  await admin.getButton(t('receipt.moreActions')).click();
  await admin.getButton(t('receipt.voidBill')).click();
  await getRadio(admin, t('bills.void.reasons.refunded')).click();
  await admin.getButton(t('bills.void.submit')).click();
  await expect(admin.getText(t('bills.void.done'))).toBeVisible();
  await goBack(admin);
  await goBack(admin);
}

test("a new office works its first day in Nepali, mostly offline, and the day's figures add up", async ({
  openPhone,
}) => {
  test.slow();
  const phoneOptions = { language: 'ne', isPrinterPaired: false } as const;
  const admin = await openPhone(phoneOptions);
  const clerk = await openPhone({ language: 'ne' });
  const guard = await openPhone(phoneOptions);
  const clerkEmail = createUniqueEmail('clerk');
  const guardEmail = createUniqueEmail('guard');
  const { t } = admin;

  await test.step('the admin follows the checklist, and the staff sign in', async () => {
    await registerOffice(admin);
    await addPrices(admin);
    await admin.getButton(t('office.setup.printer.title')).click();
    await pairPrinter(admin);
    await admin.getButton(t('office.setup.staff.title')).click();
    await admin.getButton(t('staff.invite.title')).click();
    await inviteStaff(admin, clerkEmail, 'clerk');
    await admin.getButton(t('staff.invite.title')).click();
    await inviteStaff(admin, guardEmail, 'guard');
    await goBack(admin);
    await addChhapanAndMembers(admin);
    await clerk.signIn(clerkEmail);
    await guard.signIn(guardEmail);
    for (const phone of [admin, clerk, guard]) {
      await phone.waitForFirstSync();
      await phone.setAirplaneMode(true);
    }
  });

  const codes = await test.step('the clerk sells and the guard scans, offline', async () => {
    const purjiCode = await sellProducts(clerk);
    const ticketCodes = await issueTickets(clerk);
    await expect(clerk.getText(t('home.badge.pending', { count: 6 }))).toBeVisible();
    await admitVisitor(guard, purjiCode, t('scanning.verdicts.unconfirmed'));
    return { purjiCode, ...ticketCodes };
  });

  await test.step('the phones sync at noon, and the offline guard misses a void', async () => {
    for (const phone of [clerk, guard, admin]) await reconnect(phone);
    await waitUntilCodeIsStored(guard, codes.canoeCode);
    await guard.setAirplaneMode(true);
    await voidBill(admin, 'गीता बोटे');
    await admitVisitor(guard, codes.passCode, t('scanning.verdicts.valid'));
    await admitVisitor(guard, codes.canoeCode, t('scanning.verdicts.valid'));
    await expect(await scanCode(guard, codes.purjiCode)).toContainText(t('scanning.verdicts.used'));
    await guard.getButton(t('scanning.scanNext')).click();
    await reconnect(guard);
  });

  await test.step('the clerk closes the day offline, and the cash matches', async () => {
    await expect(clerk.getText(t('tickets.takings', { count: 2 }))).toBeVisible();
    await clerk.setAirplaneMode(true);
    await openMenuItem(clerk, 'closings');
    await expect(clerk.getText(t('closings.empty.offlineTitle'))).toBeVisible();
    await clerk.getButton(t('closings.close.title')).click();
    await getField(clerk, t('closings.fields.openingCash')).fill('५००');
    await closeDay(clerk, '१११४०');
    await expect(clerk.getText(t('closings.balance.balanced')).first()).toBeVisible();
    await clerk.setAirplaneMode(false);
  });

  await test.step('the admin reads the same figures, and reviews the voided entry', async () => {
    await openMenuItem(admin, 'reports');
    await expect(admin.page.getByTestId('report-total')).toHaveText('रु १०,८४०.००');
    await expect(admin.page.getByTestId('report-cash')).toHaveText('१०,६४०');
    await expect(admin.page.getByTestId('report-digital')).toHaveText('२००');
    await goBack(admin);

    await openMenuItem(admin, 'closings');
    await expect(admin.getButton(t('closings.balance.balanced'))).toContainText('गनेको रु ११,१४०');
    await goBack(admin);

    await openMenuItem(admin, 'chhapans');
    await expect(admin.getButton('S-101')).toContainText(/६\sक्यु.फि./);
    await goBack(admin);

    await openMenuItem(admin, 'attention');
    const item = t('attention.itemKinds.ticket');
    await admin.getButton(t('attention.kinds.entry_after_void.title', { item })).click();
    await admin.getButton(t('attention.review.action')).click();
    await expect(admin.getText(t('attention.empty.open.title'))).toBeVisible();
  });
});
