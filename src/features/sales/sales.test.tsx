import { BackHandler } from 'react-native';

import type { Chhapan, Product } from '@/domain/catalog';
import { LocalDatabase } from '@/local-db/local-database';
import {
  buildChhapan,
  buildCustomer,
  buildProduct,
  buildSale,
  buildSaleLine,
  buildTimberProduct,
  buildVoid,
  TEST_ADMIN_UID,
  TEST_DATE,
} from '@test/factories';
import { act, advanceTime, fireEvent, renderApp, screen } from '@test/render-app';
import {
  getSaveButton,
  listSales,
  PRINT_DURATION_MS,
  pressButton,
  pressRadio,
  renderCounter,
  sellGrass,
} from '@test/sell-screen';
import { createTestOffice } from '@test/test-office';

function typeText(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

async function startTimberLine(quantityText: string): Promise<void> {
  await pressRadio(/Furniture wood/);
  await pressButton(/Choose a chhapan/);
  await pressRadio(/CH-101/);
  typeText('Cubic feet', quantityText);
}

function renderTimberCounter(chhapan: Chhapan = buildChhapan()) {
  const testOffice = createTestOffice();
  testOffice.office.putEntity('chhapan', chhapan);
  return renderCounter({ testOffice }, [buildTimberProduct()]);
}

describe('saving', () => {
  it('field case 3: two taps 80 ms apart make one record and one print job', async () => {
    const { database, device } = await renderCounter();
    await pressRadio(/Grass/);
    const button = getSaveButton();

    fireEvent.press(button);
    await advanceTime(80);
    fireEvent.press(button);
    await advanceTime(PRINT_DURATION_MS);

    expect(listSales(database)).toMatchObject([{ billNo: 'BAGH-D01-20270110-0001' }]);
    expect(device.printer.store.getState().jobs).toHaveLength(1);
  });

  it('field case 4: the sale is in storage when the printer throws', async () => {
    const { database, device, office } = await renderCounter({ isOnline: false });
    const store = device.openStore(`office-${office.id}`);
    let storedSaleCount = 0;
    jest.spyOn(device.bluetooth, 'connect').mockImplementation(() => {
      storedSaleCount = listSales(new LocalDatabase(store.reopen())).length;
      throw new Error('connect failed');
    });

    await sellGrass();
    await advanceTime(PRINT_DURATION_MS);

    expect(storedSaleCount).toBe(1);
    expect(listSales(database)).toMatchObject([{ printState: 'failed' }]);
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it.each([0, 1])(
    'field case 4: a disk that fills after %i writes keeps the form, prints nothing and skips no number',
    async (writeCount) => {
      const { database, device, office, t } = await renderCounter({ isOnline: false });
      const store = device.openStore(`office-${office.id}`);
      store.remainingWriteCount = writeCount;

      await sellGrass();
      expect(screen.getByText(t('common.errors.saveFailed'))).toBeOnTheScreen();
      await advanceTime(PRINT_DURATION_MS);
      expect(listSales(database)).toEqual([]);
      expect(device.printer.store.getState().jobs).toEqual([]);

      store.remainingWriteCount = Infinity;
      await pressButton('Save & Print, Rs 50.00');
      expect(listSales(database)).toMatchObject([{ billNo: 'BAGH-D01-20270110-0001' }]);
    },
  );

  it('field case 13: a phone reset to 2010 asks for the date, and repeats no number', async () => {
    const { database, device, t } = await renderCounter({ isOnline: false });
    await sellGrass();
    await pressButton('Sell Grass again');

    device.state.clockOffsetMs = Date.parse('2010-01-01') - Date.now();
    await pressButton(/Save & Print/);
    expect(screen.getByText(t('receipt.wrongDate'))).toBeOnTheScreen();
    await advanceTime(60_000);
    expect(screen.getByRole('button', { name: t('home.clock.openSettings') })).toBeOnTheScreen();

    device.state.clockOffsetMs = 0;
    await pressButton(/Save & Print/);
    expect(listSales(database).map(({ billNo }) => billNo.slice(-4))).toEqual(['0001', '0002']);
    expect(database.bills.listByDate('2010-01-01')).toEqual([]);
  });

  it('field case 17: a sale shows its receipt while the network never answers', async () => {
    const { device, t } = await renderCounter();
    device.network.setFault({ type: 'no_answer' });

    await sellGrass();

    expect(screen.getByText('Sale saved · Cash')).toBeOnTheScreen();
    expect(screen.getByText(t('receipt.sync.pending'))).toBeOnTheScreen();
  });
});

describe('quantities and prices', () => {
  it('field case 14: 0.5 kg at Rs 25.25 costs Rs 12.63', async () => {
    await renderCounter({}, [buildProduct({ unit: 'kg', unitPrice: 2_525 })]);
    await pressRadio(/Grass/);

    typeText('Kg', '0.5');

    expect(getSaveButton()).toHaveAccessibleName('Save & Print, Rs 12.63');
  });

  it('field case 22: the quantity "२.५" sells 2.5', async () => {
    const { database } = await renderCounter();
    await pressRadio(/Grass/);

    typeText('Bhari', '२.५');
    await pressButton('Save & Print, Rs 125.00');

    expect(listSales(database)).toMatchObject([{ lines: [{ qtyThousandths: 2_500 }] }]);
  });

  it.each([
    ['2,5', 'validation.number.misplaced_comma'],
    ['0', 'validation.number.zero'],
    ['', 'validation.number.empty'],
  ] as const)('refuses the quantity "%s" and names the cause', async (text, messageKey) => {
    const { database, t } = await renderCounter();
    await pressRadio(/Grass/);

    typeText('Bhari', text);
    await pressButton(/Save & Print/);

    expect(screen.getByText(t(messageKey))).toBeOnTheScreen();
    expect(listSales(database)).toEqual([]);
  });

  it('applies the member price, and starts the repeat sale with no customer and cash', async () => {
    const testOffice = createTestOffice();
    testOffice.office.putEntity('customer', buildCustomer({ memberOfCfug: true }));
    const products = [buildProduct({ memberPrice: 3_000 })];
    const { database } = await renderCounter({ testOffice }, products);
    await pressRadio(/Grass/);
    await pressRadio('2');
    await pressButton(/Customer/);
    await pressButton(/Ram Mahato/);
    await pressRadio('Digital');
    typeText('Transaction reference', ' TX-9 ');

    await pressButton('Save & Print, Rs 60.00');
    await pressButton('Sell Grass again');
    await pressButton('Save & Print, Rs 50.00');

    expect(listSales(database)).toMatchObject([
      { customerName: 'Ram Mahato', payment: 'digital', paymentReference: 'TX-9' },
      { customerName: null, payment: 'cash', paymentReference: null },
    ]);
  });

  it('saves the lines that remain after one is removed', async () => {
    const firewood: Partial<Product> = { kind: 'firewood', nameEn: 'Firewood', unit: 'kg' };
    const { database } = await renderCounter({}, [buildProduct(), buildProduct(firewood)]);
    await pressRadio(/Grass/);
    await pressButton('Add another product');
    await pressRadio(/Firewood/);

    await pressButton('Remove Grass');
    await pressRadio('25');
    await pressButton(/Save & Print/);

    expect(listSales(database)).toMatchObject([
      { lines: [{ kind: 'firewood', qtyThousandths: 25_000 }], purji: null },
    ]);
  });

  it('refuses cash below the total, and shows the change on the receipt', async () => {
    const { t } = await renderCounter();
    await pressRadio(/Grass/);
    await pressButton('Work out change');

    typeText('Cash received', '40');
    await pressButton(/Save & Print/);
    expect(screen.getByText(t('sales.errors.cashTooLow'))).toBeOnTheScreen();

    typeText('Cash received', '५००');
    await pressButton(/Save & Print/);
    expect(screen.getByTestId('receipt')).toHaveTextContent(/Change dueRs 450.00/);
  });
});

describe('timber', () => {
  it('field case 14: 1.13 cft at Rs 350.50 costs Rs 396.07', async () => {
    await renderTimberCounter();

    await startTimberLine('1.13');

    expect(getSaveButton()).toHaveAccessibleName('Save & Print, Rs 396.07');
  });

  it('field case 14: 6.4 and then 3.6 cft use up a chhapan of 10', async () => {
    const { database } = await renderTimberCounter();

    for (const quantityText of ['6.4', '3.6']) {
      await startTimberLine(quantityText);
      await pressButton(/Save & Print/);
      await pressButton('Home');
    }

    expect(database.chhapans.list()).toMatchObject([{ remainingCftThousandths: 0 }]);
  });

  it('applies the chhapan limit to the sum of the lines', async () => {
    const { database } = await renderTimberCounter();
    await startTimberLine('6');
    await pressButton('Add another product');
    await startTimberLine('5');

    await pressButton(/Save & Print/);

    expect(screen.getByText('Only 4 cft is left in this chhapan.')).toBeOnTheScreen();
    expect(listSales(database)).toEqual([]);
  });

  it('checks the volume that remains at the moment of saving', async () => {
    const chhapan = buildChhapan();
    const { database } = await renderTimberCounter(chhapan);
    await startTimberLine('8');

    await act(async () => {
      const pulledChhapan = { ...chhapan, revision: 999, remainingCftThousandths: 3_000 };
      database.storeServerRows({ chhapans: [pulledChhapan] });
      fireEvent.press(getSaveButton());
    });

    expect(screen.getByText('Only 3 cft is left in this chhapan.')).toBeOnTheScreen();
    expect(listSales(database)).toEqual([]);
  });

  it('asks for the chhapan of a product that needs one', async () => {
    const { t } = await renderTimberCounter();
    await pressRadio(/Furniture wood/);

    await pressButton(/Save & Print/);

    expect(screen.getByText(t('sales.errors.chhapanRequired'))).toBeOnTheScreen();
  });

  it('fills the quantity with the sum of measured logs and sawn pieces', async () => {
    await renderTimberCounter();
    await pressRadio(/Furniture wood/);
    await pressButton('Measure');
    typeText('Girth (in)', '48');
    typeText('Length (ft)', '10');
    await pressButton('Add another size');
    await pressRadio('Sawn timber');
    typeText('Width (in)', '6');
    typeText('Thick (in)', '2');
    typeText('Length (ft)', '12');
    typeText('Pieces this size', '3');

    await pressButton('Use volume, 13 cft');

    expect(screen.getByLabelText('Cubic feet')).toHaveDisplayValue('13');
  });
});

describe('the Sell tab', () => {
  it.each([
    ['clerk', /Rs 200today · 2 bills/],
    ['admin', /Rs 900today · 3 bills/],
  ] as const)("shows today's unvoided takings to a %s", async (role, expectedText) => {
    const testOffice = createTestOffice();
    const voidedSale = buildSale();
    const lines = [buildSaleLine({ qtyThousandths: 14_000 })];
    const adminSale = buildSale({ lines, clerkUid: TEST_ADMIN_UID });
    const yesterdaySale = buildSale({ createdAt: '2027-01-09T05:00:00.000Z' });
    for (const data of [buildSale(), voidedSale, yesterdaySale, adminSale]) {
      testOffice.office.addRecord({ type: 'sale', data });
    }
    testOffice.office.addRecord({ type: 'void', data: buildVoid({}, voidedSale) });
    await renderCounter({ testOffice, signInAs: role });

    await sellGrass();
    await advanceTime(PRINT_DURATION_MS);
    await pressButton('Home');

    expect(screen.getByTestId('takings')).toHaveTextContent(expectedText);
  });

  it("does not list the day's bills again for a sale", async () => {
    const { database } = await renderCounter();
    const listByDate = jest.spyOn(database.bills, 'listByDate');

    await sellGrass();
    await advanceTime(PRINT_DURATION_MS);

    expect(listByDate).not.toHaveBeenCalledWith(TEST_DATE);
  });

  it('says "No products yet" when none is active', async () => {
    await renderCounter({}, [buildProduct({ active: false })]);

    expect(screen.getByText('No products yet')).toBeOnTheScreen();
  });

  it('asks for a connection until the first sync has brought the price list', async () => {
    const testOffice = createTestOffice();
    testOffice.api.setFault({ type: 'no_connection', path: '/sync/pull' });
    const { api, t } = await renderCounter({ testOffice });
    await advanceTime(100);
    expect(screen.getByText(t('sales.empty.notSynced'))).toBeOnTheScreen();

    api.setFault(null);
    await pressButton('Retry');

    expect(screen.getByRole('radio', { name: /Grass/ })).toBeOnTheScreen();
  });

  it('asks before the back button discards a filled sale', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderCounter();
    await pressRadio(/Grass/);
    const pressBack = () => act(async () => addListener.mock.calls.some(([, handle]) => handle()));

    await pressBack();
    await pressButton('Keep editing');
    expect(getSaveButton()).toBeEnabled();

    await pressBack();
    await pressButton('Discard');
    expect(getSaveButton()).toBeDisabled();
  });

  it('reopens a bill that was saved but never shown', async () => {
    const { database, device, testOffice, view } = await renderCounter();
    view.unmount();
    const numberContext = { officeCode: 'BAGH', deviceShort: 'D01', now: new Date() };
    database.bills.saveNew(numberContext, (billNo) => buildSale({ billNo }));

    const restarted = await renderApp({ signInAs: null, device, testOffice });

    expect(screen.getByText('BAGH-D01-20270110-0001')).toBeOnTheScreen();
    expect(restarted.database.bills.getUnshown()).toBeUndefined();
  });
});
