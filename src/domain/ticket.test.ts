import { buildBillContext, buildTicketType, TEST_CREDENTIALS, TEST_DATE } from '@test/factories';

import { verifyQrPayload } from './qr-payload';
import {
  calculateTicketTotal,
  createTicket,
  validateParty,
  validateVisitDate,
  type TicketInput,
} from './ticket';

const ticketType = buildTicketType();
const party = { adults: 2, children: 1, saarc: 0, foreigners: 1 };

describe('calculateTicketTotal', () => {
  it('adds the price bands', () => {
    expect(calculateTicketTotal(ticketType, party)).toBe(175_000);
  });

  it('adds the SAARC band, and the flat fee once', () => {
    const prices = { ...ticketType, priceSaarc: 75_000, flatFee: 200_000 };
    expect(calculateTicketTotal(prices, { ...party, saarc: 2 })).toBe(525_000);
  });
});

describe('validateParty', () => {
  it.each([
    [{ adults: 4 }, null],
    [{ adults: 5 }, 'party_too_large'],
    [{ adults: 0, children: 0, foreigners: 0 }, 'party_empty'],
    [{ adults: -1 }, 'invalid_count'],
    [{ children: 0.5 }, 'invalid_count'],
    [{ saarc: 1 }, 'saarc_not_offered'],
  ])('with %j and a limit of 6 returns %s', (counts, expected) => {
    expect(validateParty({ ...party, ...counts }, ticketType)).toBe(expected);
  });
});

describe('validateVisitDate', () => {
  it.each([
    ['2027-01-09', 'date_in_past'],
    ['2027-01-10', null],
    ['2028-01-11', null],
    ['2028-01-12', 'date_too_far'],
    ['2027-02-30', 'invalid_date'],
  ])('for %s on 2027-01-10 returns %s', (visitDate, expected) => {
    expect(validateVisitDate(visitDate, TEST_DATE)).toBe(expected);
  });
});

describe('createTicket', () => {
  const input: TicketInput = {
    ticketType,
    party,
    leadName: ' Maya Gurung ',
    vehicleNo: 'Na 1 Ja 1234',
    visitDate: '2027-01-11',
    payment: 'cash',
    paymentReference: null,
  };

  it('stores the names, prices and party as sold', () => {
    expect(createTicket(input, buildBillContext())).toMatchObject({
      ...party,
      typeId: ticketType.id,
      nameNe: ticketType.nameNe,
      priceAdult: 10_000,
      leadName: 'Maya Gurung',
      total: 175_000,
    });
  });

  it('signs an id that holds the visit date, kind and party size', () => {
    const { id, code } = createTicket(input, buildBillContext());
    expect(id).toMatch(/^20270111-3004-/);
    expect(verifyQrPayload(code, TEST_CREDENTIALS)).toEqual({ ok: true, kind: 'ticket', id });
  });

  it.each([
    [true, 'Na 1 Ja 1234'],
    [false, null],
  ])('with needsVehicle %s stores the vehicle number as %s', (needsVehicle, expected) => {
    const vehicleInput = { ...input, ticketType: buildTicketType({ needsVehicle }) };
    expect(createTicket(vehicleInput, buildBillContext()).vehicleNo).toBe(expected);
  });

  it('throws for a blank lead name, which the server would reject', () => {
    expect(() => createTicket({ ...input, leadName: ' ' }, buildBillContext())).toThrow('leadName');
  });

  it('throws when the visit date has passed in Nepal', () => {
    const context = buildBillContext({ now: new Date('2027-01-11T18:15:00Z') });
    expect(() => createTicket(input, context)).toThrow('date_in_past');
  });
});
