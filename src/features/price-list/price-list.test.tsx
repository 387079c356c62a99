import { buildProduct, buildTicketType, buildTimberProduct } from '@test/factories';
import { advanceTime, fillFields, fireEvent, press, renderApp, screen } from '@test/render-app';
import { createTestOffice } from '@test/test-office';

function openPriceList(testOffice = createTestOffice()) {
  return renderApp({ signInAs: 'admin', route: '/price-list', testOffice });
}

async function openProduct(product = buildProduct()) {
  const testOffice = createTestOffice();
  testOffice.office.putEntity('product', product);
  const app = await openPriceList(testOffice);
  await press(new RegExp(product.nameEn));
  return { ...app, product };
}

describe('a product', () => {
  it('needs only a price when it comes from a starter', async () => {
    const { office } = await openPriceList();

    await press('Furniture wood');
    await fillFields({ 'Price / cft': '१,८००.५०' });
    await press('Save');

    expect(screen.getByText('Rs 1,800.50')).toBeOnTheScreen();
    expect(office.listRecords('edit').map(({ changes }) => changes)).toEqual([
      {
        kind: 'furniture_wood',
        nameEn: 'Furniture wood',
        nameNe: 'फर्निचर काठ',
        unit: 'cft',
        unitPrice: 180_050,
        memberPrice: null,
        purjiValidDays: 1,
        requiresChhapan: true,
        active: true,
      },
    ]);
  });

  it('is saved once on a double tap', async () => {
    const { database } = await openPriceList();
    await press('Grass');
    await fillFields({ 'Price / bhari': '50' });

    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime(100);

    expect(database.products.list()).toHaveLength(1);
  });

  it("is refused beyond the server's limits", async () => {
    const { database } = await openPriceList();
    await press('Add product');

    await fillFields({
      'Name in English': 'x'.repeat(121),
      'Price / bhari': '1000000.01',
      'Member price': '2,5',
      'Purji days': '366',
    });
    await press('Save');

    expect(screen.getByText('Fill this in.')).toBeOnTheScreen();
    expect(screen.getByText('Use 120 letters or fewer.')).toBeOnTheScreen();
    expect(screen.getByText('Enter 10,00,000 or less.')).toBeOnTheScreen();
    expect(screen.getByText(/A comma is in the wrong place/)).toBeOnTheScreen();
    expect(screen.getByText('Enter 365 or less.')).toBeOnTheScreen();
    expect(database.products.list()).toEqual([]);
  });

  it('keeps typed values, and replaces prefilled ones, when its kind changes', async () => {
    const { database } = await openPriceList();
    await press('Grass');
    await fillFields({ 'Name in English': 'Dry wood', 'Price / bhari': '8', 'Purji days': '0' });

    await press('Firewood', 'radio');
    await press('Save');

    expect(database.products.list()).toMatchObject([
      { kind: 'firewood', nameEn: 'Dry wood', nameNe: 'दाउरा', unit: 'kg', unitPrice: 800 },
    ]);
  });

  it('takes no chhapan once its unit is not cft', async () => {
    const { office } = await openProduct(buildTimberProduct());

    await press('pcs', 'radio');
    expect(screen.queryByText('Needs a chhapan')).toBeNull();
    await press('Save');

    expect(office.listRecords('edit')[0]?.changes).toEqual({
      unit: 'piece',
      requiresChhapan: false,
    });
  });

  it('keeps a price that arrives while its name is being edited', async () => {
    const { office, database, product } = await openProduct();
    await fillFields({ 'Name in English': 'Fodder' });
    office.putEntity('product', { ...product, unitPrice: 6_000 });
    await advanceTime(1_000);
    expect(database.products.get(product.id)?.unitPrice).toBe(6_000);

    await press('Save');

    expect(office.listRecords('edit')[0]?.changes).toEqual({ nameEn: 'Fodder' });
  });

  it('stays in the list, marked, when it is switched off', async () => {
    await openProduct();

    await press(/On sale/, 'switch');
    await press('Save');

    expect(screen.getByText('Not on sale')).toBeOnTheScreen();
  });

  it('asks before discarding a change', async () => {
    await openProduct();
    await fillFields({ 'Price / bhari': '75' });

    await press('Back');
    await press('Keep editing');

    expect(screen.getByLabelText('Price / bhari')).toHaveDisplayValue('75');
  });

  it('can be saved again after the storage was full', async () => {
    const { device, database, product, t } = await openProduct();
    await fillFields({ 'Price / bhari': '75' });
    for (const store of device.stores.values()) store.remainingWriteCount = 0;
    await press('Save');
    expect(screen.getByText(t('common.errors.saveFailed'))).toBeOnTheScreen();

    for (const store of device.stores.values()) store.remainingWriteCount = Infinity;
    await press('Save');

    expect(database.products.get(product.id)?.unitPrice).toBe(7_500);
  });
});

describe('a ticket type', () => {
  it('needs only its three prices when it comes from a starter', async () => {
    const { office } = await openPriceList();
    await press('Tickets', 'radio');
    await press('Jeep safari');
    await press('Save');
    expect(screen.getAllByText('Enter a number.')).toHaveLength(3);

    await fillFields({ Adult: '500', Child: '0', Foreigner: '2000' });
    await press('Save');

    expect(office.listRecords('edit')[0]?.changes).toEqual({
      kind: 'jeep_safari',
      nameEn: 'Jeep safari',
      nameNe: 'जिप सफारी',
      priceAdult: 50_000,
      priceChild: 0,
      priceForeigner: 200_000,
      priceSaarc: null,
      flatFee: null,
      maxParty: 10,
      needsVehicle: true,
      active: true,
    });
  });

  it('loses its SAARC rate when the field is cleared', async () => {
    const testOffice = createTestOffice();
    testOffice.office.putEntity('ticketType', buildTicketType({ priceSaarc: 50_000 }));
    const { office } = await renderApp({
      signInAs: 'admin',
      route: '/price-list?section=tickets',
      testOffice,
    });
    await press(/Jungle pass/);

    await fillFields({ SAARC: '', 'Flat fee': '3000' });
    await press('Save');

    expect(office.listRecords('edit')[0]?.changes).toEqual({ priceSaarc: null, flatFee: 300_000 });
  });
});

it('does not open for a clerk', async () => {
  await renderApp({ signInAs: 'clerk', route: '/price-list' });

  expect(screen.queryByRole('button', { name: 'Add product' })).toBeNull();
});

it('offers no form for a product that the phone does not hold', async () => {
  const { t } = await renderApp({ signInAs: 'admin', route: '/product-form?id=unknown' });

  expect(screen.getByText(t('common.states.notFound.title'))).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});
