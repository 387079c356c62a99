import { addDaysToDate, getBusinessDate } from '@/domain/business-date';
import { buildScan, buildTicket, buildVoid } from '@test/factories';

import {
  addTicket,
  createOffice,
  defineScenario,
  getBillOverrides,
  scanCode,
  type TestOffice,
} from '../support';
import { pushGrassSale } from '../support/bills';

const ELEPHANT_RIDE = {
  kind: 'elephant_ride',
  nameEn: 'Elephant ride',
  nameNe: 'हात्ती सफारी',
  leadName: 'Ram Mahato',
  adults: 3,
  foreigners: 0,
} as const;

let office: TestOffice;

async function createGuardOptions() {
  office = await createOffice();
  return { email: office.guard.email };
}

/** Returns a code for each verdict. */
async function createCodesByVerdict(): Promise<Record<string, string>> {
  const { admin, clerk2 } = office;
  const now = new Date().toISOString();
  const getVisitDate = (dayCount: number) => addDaysToDate(getBusinessDate(new Date()), dayCount);
  const validTicket = await addTicket(office, ELEPHANT_RIDE);
  const voidedTicket = await addTicket(office);
  const futureTicket = await addTicket(office, { visitDate: getVisitDate(1) });
  const usedTicket = await addTicket(office, { leadName: 'श्रीकृष्ण बहादुर चौधरी थारू र परिवार' });
  const { id: productId } = await office.addProduct();
  const { purji } = await pushGrassSale(office, { productId, customerName: 'Sita Chaudhary' });
  const billVoid = buildVoid({ adminUid: admin.uid, createdAt: now }, voidedTicket);
  const entry = buildScan({ guardUid: clerk2.uid, guardName: clerk2.name, at: now }, usedTicket);
  await admin.pushRecords([{ type: 'void', data: billVoid }]);
  await clerk2.pushRecords([{ type: 'scan', data: entry }]);
  return {
    used: usedTicket.code,
    voided: voidedTicket.code,
    'not-valid-today': futureTicket.code,
    expired: buildTicket({ visitDate: getVisitDate(-30) }, getBillOverrides(office)).code,
    invalid: 'https://example.com',
    unconfirmed: buildTicket({ kind: 'canoe' }, getBillOverrides(office)).code,
    valid: validTicket.code,
    purji: purji?.code ?? '',
  };
}

defineScenario('verdicts', createGuardOptions, async ({ phone, t, capture }) => {
  const codesByVerdict = await createCodesByVerdict();
  await phone.getButton(t('scanning.headCount', { count: 4 })).waitFor();
  await capture('scan');

  const confirmButton = phone.getButton(t('scanning.confirmEntry'));
  for (const [verdict, code] of Object.entries(codesByVerdict)) {
    await scanCode(phone, code);
    await capture(`verdict-${verdict}`);
    await confirmButton.or(phone.getButton(t('scanning.scanNext'))).click();
  }

  await phone.getButton(t('scanning.headCount', { count: 13 })).click();
  await phone.page.getByTestId('scan-log-row').first().waitFor();
  await phone.page
    .getByText(t('scanning.entryConfirmed'))
    .and(phone.page.locator(':not([data-testid=scan-log-row] *)'))
    .waitFor({ state: 'hidden' });
  await capture('scan-log');
});

defineScenario('checkpoint states', createGuardOptions, async ({ phone, page, t, capture }) => {
  await phone.getButton(t('scanning.manualEntry.title')).click();
  await page.getByLabel(t('scanning.manualEntry.label')).fill('9F3A-21C7');
  await capture('scan-manual-entry');
  await phone.getButton(t('scanning.manualEntry.check')).click();
  await capture('verdict-unknown');
  await phone.getButton(t('scanning.scanNext')).click();

  await phone.setClock(new Date('2010-01-01'));
  await phone.setAirplaneMode(true);
  await phone.getText(t('home.clock.wrong_date')).waitFor();
  await capture('scan-wrong-date');
  await scanCode(phone, buildTicket({}, getBillOverrides(office)).code);
  await capture('verdict-wrong-date');
});

defineScenario('camera access', createGuardOptions, async ({ phone, t, capture }) => {
  await phone.getButton(t('scanning.headCount', { count: 0 })).click();
  await phone.getText(t('scanning.log.empty.title')).waitFor();
  await capture('scan-log-empty');
  await phone.setSwitches({ cameraPermission: 'undetermined' });
  await phone.getButton(t('common.actions.back')).click();

  for (const [state, answer] of [
    ['undetermined', 'denied'],
    ['denied', 'blocked'],
  ] as const) {
    await phone.getText(t(`scanning.camera.${state}.message`)).waitFor();
    await capture(`camera-${state}`);
    await phone.setSwitches({ cameraPermissionAnswer: answer });
    await phone.getButton(t('scanning.camera.allow')).click();
  }
  await phone.getText(t('scanning.camera.blocked.message')).waitFor();
  await capture('camera-blocked');

  await phone.getButton(t('scanning.headCount', { count: 0 })).click();
  await phone.setSwitches({ cameraPermission: 'granted', hasCamera: false });
  await phone.getButton(t('common.actions.back')).click();
  await phone.getText(t('scanning.camera.unavailable.title')).waitFor();
  await capture('camera-unavailable');
});
