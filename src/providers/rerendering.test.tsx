import { buildProduct, buildTicketType } from '@test/factories';
import { fillFields, press, renderApp, screen } from '@test/render-app';
import { createTestOffice } from '@test/test-office';

async function renderRoute(route: string): Promise<void> {
  const testOffice = createTestOffice();
  testOffice.office.putEntity('product', buildProduct());
  testOffice.office.putEntity('product', buildProduct({ kind: 'firewood', nameEn: 'Firewood' }));
  testOffice.office.putEntity('ticketType', buildTicketType());
  await renderApp({ testOffice, route, isOnline: false });
}

/** A text that renders again gets a new props object, whether or not its content changed. */
async function listRerenderedTexts(action: () => Promise<void>): Promise<string[]> {
  const listTextProps = () => screen.getAllByText(/\w/).map((element) => element.props);
  const earlierProps = new Set(listTextProps());
  await action();
  return listTextProps()
    .filter((props) => !earlierProps.has(props))
    .map((props) => [props.children].flat().join('').replace(/\s/g, ' '));
}

describe('on the Sell screen', () => {
  beforeEach(async () => {
    await renderRoute('/');
    await press(/Grass/, 'radio');
    await fillFields({ Bhari: '6' });
  });

  it('a stepper tap renders only the quantity and the total', async () => {
    expect(await listRerenderedTexts(() => press(/Increase/))).toEqual([
      'Bhari',
      '7 × Rs 50.00',
      'Save & Print',
      'Rs 350.00',
    ]);
  });

  it('a keystroke in the quantity renders only the quantity and the total', async () => {
    expect(await listRerenderedTexts(() => fillFields({ Bhari: '60' }))).toEqual([
      'Bhari',
      '60 × Rs 50.00',
      'Save & Print',
      'Rs 3,000.00',
    ]);
  });
});

describe('on the ticket form', () => {
  beforeEach(async () => {
    await renderRoute('/tickets');
    await press(/Jungle pass/);
    await fillFields({ 'Lead name': 'R' });
  });

  it('a stepper tap renders only that band and the totals', async () => {
    expect(await listRerenderedTexts(() => press(/Increase Adults/))).toEqual([
      'Adults',
      'Rs 100 each',
      'Total',
      '2 of 6 people',
      'Rs 200.00',
      'Issue & Print',
      'Rs 200.00',
    ]);
  });

  it('a keystroke in the lead name renders only that field', async () => {
    expect(await listRerenderedTexts(() => fillFields({ 'Lead name': 'Ra' }))).toEqual([
      'Lead name',
    ]);
  });
});
