import type { Bill } from '@/domain/bills';
import * as billDocuments from '@/printing/documents/bill-document';
import { SIMULATED_PRINTER_SETTINGS } from '@dev/printer/printer-simulation';
import { buildProduct, buildSale, buildTicket, buildTicketType } from '@test/factories';
import { act, advanceTime, fireEvent, screen } from '@test/render-app';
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

function renderReceipt(bill: Bill, signInAs: 'clerk' | 'admin', testOffice = createTestOffice()) {
  testOffice.office.addRecord(
    bill.type === 'sale' ? { type: 'sale', data: bill } : { type: 'ticket', data: bill },
  );
  return renderCounter({ testOffice, signInAs, route: `/receipt/${bill.id}` });
}

it('names the cause of a print failure, and Retry prints the original', async () => {
  const { database, device } = await renderCounter();
  device.printer.store.setState({ hasPaper: false });
  await sellGrass();
  await advanceTime(PRINT_DURATION_MS);
  expect(
    screen.getByText('Bill 0001 is saved but not printed. The printer is out of paper.'),
  ).toBeOnTheScreen();

  device.printer.store.setState({ hasPaper: true });
  await pressButton('Retry');
  await advanceTime(PRINT_DURATION_MS);

  expect(screen.getByTestId('print-status')).toHaveTextContent(/Printed/);
  expect(listSales(database)).toMatchObject([{ printState: 'printed', copyCount: 0 }]);
});

it('saves the next sale while a bill prints', async () => {
  const { database, device } = await renderCounter();
  await sellGrass();

  await pressButton('Sell Grass again');
  await pressButton(/Save & Print/);
  expect(listSales(database).map(({ printState }) => printState)).not.toContain('printed');
  await advanceTime(PRINT_DURATION_MS);

  expect(device.printer.store.getState().jobs).toHaveLength(2);
});

it("prints another phone's unprinted bill as a copy", async () => {
  const sale = buildSale({ billNo: 'BAGH-D99-20270110-0001', printState: 'unprinted' });
  const { database } = await renderReceipt(sale, 'clerk');

  await pressButton('Reprint');
  await advanceTime(PRINT_DURATION_MS);

  expect(database.bills.get(sale.id)).toMatchObject({ printState: 'printed', copyCount: 1 });
});

it('prints the original of a bill that this phone issued before it had a printer', async () => {
  const { app, database } = await renderCounter({ settings: { printerType: 'none' } });
  await sellGrass();

  await act(async () => app.settingsStore.getState().updateSettings(SIMULATED_PRINTER_SETTINGS));
  await pressButton('Print');
  await advanceTime(PRINT_DURATION_MS);

  expect(listSales(database)).toMatchObject([{ printState: 'printed', copyCount: 0 }]);
});

it('starts one repeat sale, with no discard prompt, after two taps on "Sell again"', async () => {
  const { t } = await renderCounter();
  await sellGrass();

  const button = screen.getByRole('button', { name: 'Sell Grass again' });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime(100);

  expect(screen.queryByText(t('common.discardChanges.title'))).toBeNull();
  expect(getSaveButton()).toHaveTextContent(/Rs 50\.00/);
});

it('changes no past bill or reprint after a price edit', async () => {
  const grass = buildProduct();
  const { database, device } = await renderCounter({}, [grass]);
  const createBillDocument = jest.spyOn(billDocuments, 'createBillDocument');
  await sellGrass();
  await advanceTime(PRINT_DURATION_MS);

  const editedGrass = { ...grass, revision: 999, nameEn: 'Fodder', unitPrice: 9_000 };
  await act(async () => database.storeServerRows({ products: [editedGrass] }));
  await pressButton('Reprint');
  await advanceTime(PRINT_DURATION_MS);

  const copyIndex = createBillDocument.mock.calls.findIndex(([, { copyNumber }]) => copyNumber);
  const copyText = JSON.stringify(createBillDocument.mock.results[copyIndex]?.value);
  expect(device.printer.store.getState().jobs).toHaveLength(2);
  expect(copyText).toMatch(/COPY.*Grass.*Rs 50\.00/);
  expect(copyText).not.toMatch(/Fodder|90\.00/);
  expect(screen.getByTestId('receipt')).not.toHaveTextContent(/90\.00/);
});

it('shows the bill and its QR code for a photograph when no printer is set up', async () => {
  const { t } = await renderCounter({ settings: { printerType: 'none' } });

  await sellGrass();

  expect(screen.getByText(t('receipt.photographHint'))).toBeOnTheScreen();
  expect(screen.getByLabelText('QR code: Grass purji')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Reprint|Retry/ })).toBeNull();
});

it('shares the bill as a PDF named by its number', async () => {
  const sale = buildSale();
  const { device } = await renderReceipt(sale, 'clerk');

  await pressButton('More actions');
  await pressButton(/Share as PDF/);

  expect(device.state.sharedPdfs).toEqual([
    { name: `${sale.billNo}.pdf`, html: expect.stringContaining('Rs 150.00') },
  ]);
});

it('gives the reason when the server rejects the bill', async () => {
  const { database, t } = await renderCounter({ isOnline: false });
  await sellGrass();

  const billId = database.bills.getLast()?.id ?? '';
  await act(async () => database.outbox.setSyncState(billId, 'conflict', 'total_mismatch'));

  expect(screen.getByText(t('sync.reasons.total_mismatch'))).toBeOnTheScreen();
});

it('offers no void to a clerk', async () => {
  await renderReceipt(buildSale(), 'clerk');

  await pressButton('More actions');

  expect(screen.queryByRole('button', { name: /Void bill/ })).toBeNull();
});

it('shows a bill that an admin voids as voided, without its QR code', async () => {
  const { t } = await renderReceipt(buildSale(), 'admin');

  await pressButton('More actions');
  await pressButton(/Void bill/);
  await pressRadio(t('bills.void.reasons.mistake'));
  await pressButton(t('bills.void.submit'));

  expect(screen.getByText('Voided')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/QR code/)).toBeNull();
});

it('opens the same ticket type from the receipt of a ticket', async () => {
  const testOffice = createTestOffice();
  const { id: typeId } = testOffice.office.putEntity('ticketType', buildTicketType());
  const { view } = await renderReceipt(buildTicket({ typeId }), 'clerk', testOffice);

  await pressButton('Issue another ticket');

  expect(view.getPathname()).toBe(`/issue-ticket/${typeId}`);
});
