import type { Route } from '@playwright/test';

import { CONTROL_LABELS } from '@/design-system/tokens/control-labels';

import { createOffice, defineScenario, EXAMPLE_LOGINS } from '../support';
import {
  chooseChhapan,
  getRadio,
  getSaveButton,
  sellProduct,
  TIMBER_FIELDS,
} from '../support/counter';

const GRASS = /Grass|घाँस/;
const THREE = /^[3३]$/;
const LONG_NAME =
  'Bishnu Maya Kumari Chaudhary Tharu of Bachhauli Buffer Zone Women’s Saving Group';

async function createCounterOffice(): ReturnType<typeof createOffice> {
  const office = await createOffice('Baghmara Forest');
  await office.addProduct({ memberPrice: 3_000 });
  const firewood = { nameEn: 'Firewood', nameNe: 'दाउरा', unitPrice: 800 };
  await office.addProduct({ ...firewood, kind: 'firewood', unit: 'kg' });
  await office.addProduct(TIMBER_FIELDS);
  await office.addChhapan();
  await office.addCustomer({ memberOfCfug: true, memberNo: '214' });
  return office;
}

async function getClerkOptions(): Promise<{ email: string }> {
  return { email: (await createCounterOffice()).clerk1.email };
}

defineScenario('sell', getClerkOptions, async ({ phone, page, t, capture }) => {
  await phone.setAirplaneMode(true);
  await sellProduct(phone);
  await phone.getButton(t('receipt.home')).click();
  await phone.getButton(t('sales.customer.choose')).click();
  await phone.getText('Sita Chaudhary').click();
  await getRadio(phone, GRASS).click();
  await getRadio(phone, THREE).click();
  await capture('sell');

  await phone.getButton(t('sales.addLine')).click();
  await getRadio(phone, /Firewood|दाउरा/).click();
  await getRadio(phone, t('common.payment.digital')).click();
  await capture('sell-lines');

  await getRadio(phone, t('common.payment.cash')).click();
  await phone.getButton(t('sales.payment.showChange')).click();
  await page.getByLabel(t('sales.payment.cashReceived')).fill('500');
  await capture('sell-change');

  await getSaveButton(phone).click();
  await phone.getText(t('receipt.print.states.printed')).waitFor();
  await capture('receipt-change');
});

defineScenario('sell timber', getClerkOptions, async ({ phone, page, t, capture }) => {
  await getRadio(phone, /Sal wood|सालको काठ/).click();
  await chooseChhapan(phone, /S-101/);
  await page.getByRole('textbox', { name: t('common.unitNames.cft') }).fill('12');
  await capture('sell-timber-limit');

  await phone.getButton(t('sales.calculator.open')).click();
  await page.getByLabel(t('sales.calculator.girth')).fill('36');
  await page.getByLabel(t('sales.calculator.length')).fill('8');
  await phone.getButton(t('sales.calculator.addPiece')).click();
  await getRadio(phone, t('sales.calculator.shapes.sawn')).click();
  await page.getByLabel(t('sales.calculator.width')).fill('6');
  await page.getByLabel(t('sales.calculator.thickness')).fill('2');
  await page.getByLabel(t('sales.calculator.length')).fill('12');
  await capture('sell-calculator');
});

defineScenario(
  'sell at the start',
  { email: EXAMPLE_LOGINS.clerk1.email },
  async ({ phone, t, capture }) => {
    await getRadio(phone, GRASS).waitFor();
    await capture('sell-start');
    await phone.setAirplaneMode(true);
    await phone.setClock(new Date('2010-01-01T04:00:00Z'));
    await phone.setAirplaneMode(false);
    await phone.getText(t('home.clock.wrong_date')).waitFor();
    await capture('sell-wrong-date');
  },
);

defineScenario(
  'sell without products',
  async () => ({ email: (await createOffice()).admin.email }),
  async ({ phone, t, capture }) => {
    await phone.getText(t('sales.empty.title')).waitFor();
    await capture('sell-empty');
  },
);

defineScenario(
  'receipt',
  async () => ({ email: (await createCounterOffice()).admin.email }),
  async ({ phone, t, capture, language }) => {
    await sellProduct(phone);
    await phone.getText(t('receipt.print.states.printed')).waitFor();
    await capture('receipt');

    await phone.setPrinter({ hasPaper: false });
    await phone.getButton(t('receipt.reprint')).click();
    await phone.getButton(t('common.actions.retry')).waitFor();
    await capture('receipt-print-failed');
    await phone.getButton(CONTROL_LABELS[language].close).click();

    await phone.getButton(t('receipt.moreActions')).click();
    await capture('receipt-menu');
    await phone.getButton(t('receipt.voidBill')).click();
    await getRadio(phone, t('bills.void.reasons.mistake')).click();
    await phone.getButton(t('bills.void.submit')).click();
    await phone.getText(t('bills.void.done')).waitFor();
    await phone.getText(t('bills.void.done')).waitFor({ state: 'hidden' });
    await capture('receipt-voided');
  },
);

defineScenario(
  'receipt without a printer',
  async () => ({ ...(await getClerkOptions()), isPrinterPaired: false }),
  async ({ phone, capture }) => {
    await sellProduct(phone);
    await capture('receipt-no-printer');
  },
);

defineScenario(
  'long names and a crore total',
  async () => {
    const office = await createCounterOffice();
    await office.addCustomer({ name: LONG_NAME });
    await office.addProduct({
      nameEn: 'Seasoned thatch and reeds from the Rapti river bank',
      nameNe: 'राप्ती किनारको सुकेको खरखडाई र बाबियो',
      unitPrice: 100_000_000,
    });
    return { email: office.clerk1.email };
  },
  async ({ phone, t, capture }) => {
    await phone.getButton(t('sales.customer.choose')).click();
    await phone.getText(LONG_NAME).click();
    await getRadio(phone, /Seasoned|राप्ती/).click();
    await getRadio(phone, /^(10|१०)$/).click();
    await capture('sell-long-names');
    await getSaveButton(phone).click();
    await phone.getText(t('receipt.print.states.printed')).waitFor();
    await capture('receipt-long-names');
  },
);

defineScenario('sell before the first sync', {}, async ({ phone, page, t, capture }) => {
  const pendingPulls: Route[] = [];
  await page.route('**/sync/pull*', (route) => void pendingPulls.push(route));
  await phone.signIn(EXAMPLE_LOGINS.clerk2.email);
  await page.getByTestId('takings').waitFor();
  await capture('sell-loading');

  await phone.setAirplaneMode(true);
  await Promise.all(pendingPulls.map((route) => route.abort()));
  await phone.getText(t('sales.empty.notSynced')).waitFor();
  await capture('sell-not-synced');
});

defineScenario('rejected receipt', getClerkOptions, async ({ phone, page, t, capture }) => {
  // The server rejects a sale whose total differs from its lines.
  await page.route('**/sync/push', (route) =>
    route.continue({ postData: route.request().postData()?.replace('"total":5000', '"total":1') }),
  );
  await sellProduct(phone);
  await phone.getText(t('receipt.sync.rejected')).waitFor();
  await phone.getText(t('receipt.print.states.printed')).waitFor();
  await capture('receipt-rejected');
});
