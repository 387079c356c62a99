import { createOffice, defineScenario, type TestOffice } from '../support';
import { addTimberLine, RecordSource } from '../support/attention';
import { getRadio } from '../support/counter';

let office: TestOffice;

async function createAdminOptions(): Promise<{ email: string; route: string }> {
  office = await createOffice();
  return { email: office.admin.email, route: '/attention' };
}

/** Adds one item of each kind. Returns a function that oversells the chhapan further. */
async function addEveryKind(): Promise<() => Promise<void>> {
  const { guard, clerk2 } = office;
  const { id: productId } = await office.addProduct();
  const { id: typeId } = await office.addTicketType();
  const timberLine = await addTimberLine(office);

  const today = new RecordSource(office, 0);
  const oversell = (): Promise<void> => today.pushBills(today.buildSale(timberLine));
  await oversell();
  await oversell();

  const yesterday = new RecordSource(office, 1);
  const [sharedTicket, voidedTicket] = [
    yesterday.buildTicket(typeId),
    yesterday.buildTicket(typeId),
  ];
  const usedSale = yesterday.buildSale({ productId });
  await yesterday.pushBills(sharedTicket, voidedTicket, usedSale);
  await yesterday.pushEntry(guard, sharedTicket, 12);
  await yesterday.pushEntry(clerk2, sharedTicket, 40);
  await yesterday.pushVoid(voidedTicket, 5);
  await yesterday.pushEntry(guard, voidedTicket, 15);
  await yesterday.pushEntry(guard, usedSale, 3);
  await yesterday.pushVoid(usedSale, 9);

  const earlier = new RecordSource(office, 12);
  const cheapSale = earlier.buildSale({ productId, unitPrice: 3_500 });
  await earlier.pushEntry(guard, earlier.buildTicket(typeId), 10);
  const sale = earlier.buildSale({ productId });
  await earlier.pushBills(
    cheapSale,
    sale,
    earlier.buildSale({ productId }, { billNo: sale.billNo }),
  );
  return oversell;
}

defineScenario('attention items', createAdminOptions, async ({ phone, page, t, capture }) => {
  const oversell = await addEveryKind();
  const oversoldRow = phone.getButton('S-101');
  const reviewButton = phone.getButton(t('attention.review.action'));
  const billRows = phone.getButton(/Grass|घाँस|Jungle|जंगल|वन प्रवेश|Sal wood|सालको/);
  await phone.launch('/attention');
  await oversoldRow.waitFor();
  await capture('attention');

  const item = t('attention.itemKinds.ticket');
  const titlesByName = {
    'attention-entry': t('attention.kinds.entry_after_void.title', { item }),
    'attention-missing-number': t('attention.kinds.missing_numbers.title', { count: 1 }),
    'attention-price': t('attention.kinds.unlisted_price.title'),
  };
  for (const [name, title] of Object.entries(titlesByName)) {
    await phone.getButton(title).click();
    await reviewButton.waitFor();
    await billRows.first().waitFor();
    await capture(name);
    await page.goBack();
  }
  await capture('attention-older');

  await phone.launch('/attention');
  await oversoldRow.click();
  await billRows.first().waitFor();
  await capture('attention-oversold');
  await reviewButton.click();
  await getRadio(phone, t('attention.statuses.reviewed')).click();
  await oversoldRow.waitFor();
  await capture('attention-reviewed');

  await oversell();
  await oversoldRow.click();
  await reviewButton.waitFor();
  await capture('attention-worsened');
});

defineScenario('attention states', createAdminOptions, async ({ phone, page, t, capture }) => {
  await phone.getText(t('attention.empty.open.title')).waitFor();
  await capture('attention-empty');

  await phone.launch(`/attention/${office.id}`);
  await phone.getText(t('attention.resolved.title')).waitFor();
  await capture('attention-resolved');

  await page.route(/\/attention\?status/, (route) =>
    route.fulfill({
      status: 500,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { error: { code: 'internal_error', message: '' } },
    }),
  );
  await phone.launch('/attention');
  await phone.getButton(t('common.actions.retry')).waitFor();
  await capture('attention-error');

  await phone.setSwitches({ isNetworkStalled: true });
  await getRadio(phone, t('attention.statuses.reviewed')).click();
  await capture('attention-loading');

  await phone.setAirplaneMode(true);
  await phone.getText(t('attention.offline')).waitFor();
  await capture('attention-offline');
});
