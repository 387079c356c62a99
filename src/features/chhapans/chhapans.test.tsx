import type { Chhapan } from '@/domain/catalog';
import { buildChhapan, buildSale, buildSaleLine, buildTimberProduct } from '@test/factories';
import { fillFields, press, renderApp, type RenderAppOptions, screen } from '@test/render-app';
import { createTestOffice } from '@test/test-office';

const timber = buildTimberProduct();

function openWithChhapans(chhapans: Chhapan[], options: RenderAppOptions = {}) {
  const { testOffice = createTestOffice() } = options;
  testOffice.office.putEntity('product', timber);
  for (const chhapan of chhapans) testOffice.office.putEntity('chhapan', chhapan);
  return renderApp({ signInAs: 'admin', route: '/chhapans', ...options, testOffice });
}

const open = buildChhapan({ markNo: 'A-1', remainingCftThousandths: 6_000 });
const oversold = buildChhapan({ markNo: 'B-2', species: 'Teak', remainingCftThousandths: -6_000 });

describe('the list', () => {
  it('filters open and closed chhapans, and says by how much one is oversold', async () => {
    await openWithChhapans([open, oversold]);

    await press('Closed', 'radio');
    expect(screen.getByText('Oversold by 6 cft')).toBeOnTheScreen();
    expect(screen.queryByText('A-1')).toBeNull();

    await press('Open', 'radio');
    expect(screen.getByText('6 cft left')).toBeOnTheScreen();
    expect(screen.queryByText('B-2')).toBeNull();
  });

  it('searches by species', async () => {
    await openWithChhapans([open, oversold]);

    await fillFields({ 'Mark no. or species': 'टिक' });

    expect(screen.getByText('B-2')).toBeOnTheScreen();
    expect(screen.queryByText('A-1')).toBeNull();
  });

  it('gives a clerk no way to add, edit or retire', async () => {
    await openWithChhapans([open], { signInAs: 'clerk' });
    expect(screen.queryByRole('button', { name: 'Add chhapan' })).toBeNull();

    await press(/A-1/);

    expect(screen.getByText('Sold 4 cft')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Edit|Retire/ })).toBeNull();
  });
});

describe('the detail screen', () => {
  it('lists the sales drawn from the chhapan', async () => {
    const testOffice = createTestOffice();
    const line = buildSaleLine({ kind: 'furniture_wood', unit: 'cft', chhapanId: open.id });
    testOffice.office.addRecord({ type: 'sale', data: buildSale({ lines: [line] }) });

    await openWithChhapans([open], { route: `/chhapans/${open.id}`, testOffice });

    expect(screen.getByText(/Rs 150/)).toBeOnTheScreen();
  });

  it('retires and restores offline', async () => {
    const { database } = await openWithChhapans([open], {
      route: `/chhapans/${open.id}`,
      isOnline: false,
    });

    await press('Retire');
    await press('Yes, retire');
    expect(screen.getByText('Retired')).toBeOnTheScreen();

    await press('Restore');
    await press('Yes, restore');
    expect(database.chhapans.get(open.id)?.retiredAt).toBeNull();
  });
});

describe('the form', () => {
  it('stores a listed species under one name, whatever the language', async () => {
    const { database, t } = await openWithChhapans([], { settings: { language: 'ne' } });
    await press(t('chhapans.add'));

    await fillFields({ [t('chhapans.form.markNo')]: 'C-3', [t('chhapans.form.volume')]: '१२.५' });
    await press('सिसौ', 'radio');
    await press(t('common.actions.save'));

    expect(database.chhapans.list()).toMatchObject([
      { markNo: 'C-3', species: 'Sissoo', remainingCftThousandths: 12_500, retiredAt: null },
    ]);
  });

  it('saves a repeated mark only after a confirmation', async () => {
    const { database } = await openWithChhapans([open], { route: '/chhapan-form' });
    await fillFields({ 'Mark no.': 'a1', Species: 'Mango', 'Marked volume': '5' });
    expect(screen.getByText('Mark A-1 is already recorded (Sal, 10 cft).')).toBeOnTheScreen();

    await press('Save');
    expect(database.chhapans.list()).toHaveLength(1);

    await press('Save anyway');
    expect(database.chhapans.list()).toHaveLength(2);
  });

  it('refuses a volume below what is sold', async () => {
    const { office } = await openWithChhapans([open], { route: `/chhapan-form?id=${open.id}` });

    await fillFields({ 'Marked volume': '3.999' });
    await press('Save');
    expect(screen.getByText('4 cft is already sold. Enter that much or more.')).toBeOnTheScreen();

    await fillFields({ 'Marked volume': '4' });
    await press('Save');
    expect(office.listRecords('edit')).toMatchObject([
      { changes: { volumeCftThousandths: 4_000 } },
    ]);
  });

  it('corrects the mark of an oversold, retired chhapan and nothing else', async () => {
    const chhapan = { ...oversold, species: 'साल', retiredAt: oversold.createdAt };
    const { office } = await openWithChhapans([chhapan], {
      route: `/chhapan-form?id=${chhapan.id}`,
    });

    await fillFields({ 'Mark no.': 'B-20' });
    await press('Save');

    expect(office.listRecords('edit')[0]?.changes).toEqual({ markNo: 'B-20' });
  });
});

describe('the picker', () => {
  async function openPicker(): Promise<void> {
    await press(/Furniture wood/, 'radio');
    await press(/Choose a chhapan/);
  }

  it('offers only open chhapans', async () => {
    await openWithChhapans([open, buildChhapan(), oversold], {
      signInAs: 'clerk',
      route: '/',
    });

    await openPicker();

    expect(screen.getByRole('radio', { name: /A-1/ })).toHaveTextContent(/6 cft left/);
    expect(screen.queryByText('B-2')).toBeNull();
  });

  it('subtracts what the sale already draws', async () => {
    const { t } = await openWithChhapans([open, buildChhapan()], { signInAs: 'clerk', route: '/' });
    await openPicker();
    await press(/A-1/, 'radio');
    await fillFields({ 'Cubic feet': '2.5' });
    await press(t('sales.addLine'));

    await openPicker();

    expect(screen.getByRole('radio', { name: /A-1/ })).toHaveTextContent(
      /3.5 cft left.*2.5 cft on this bill/,
    );
  });

  it('tells a clerk whom to ask when none is open', async () => {
    const { t } = await openWithChhapans([oversold], { signInAs: 'clerk', route: '/' });

    await openPicker();

    expect(screen.getByText(t('chhapans.empty.clerkMessage'))).toBeOnTheScreen();
  });
});
