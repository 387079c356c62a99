import {
  buildPass,
  buildSale,
  buildScan,
  buildTicket,
  createTestId,
  getRandomBytes,
  TEST_CREDENTIALS,
  TEST_DATE,
  TEST_GUARD_UID,
  TEST_INSTANT,
  TEST_OFFICE_ID,
} from '@test/factories';
import fc from 'fast-check';

import { getBillCodeId, type Bill } from './bills';
import { createQrPayload, getShortCode, getSignature } from './qr-payload';
import type { Scan } from './scans';
import { createScan, decideVerdict, isEntryAllowed, type Verdict } from './verdict';

interface CheckpointState {
  bills?: Bill[];
  voidedBills?: Bill[];
  entries?: Scan[];
  source?: 'camera' | 'manual';
  today?: string;
}

function getVerdict(text: string, state: CheckpointState = {}): Verdict {
  const {
    bills = [],
    voidedBills = [],
    entries = [],
    source = 'camera',
    today = TEST_DATE,
  } = state;
  const passes = bills.map((bill) => buildPass(bill));
  return decideVerdict({
    text,
    source,
    today,
    credentials: TEST_CREDENTIALS,
    lookup: {
      getPass: (codeId) => passes.find((pass) => pass.id === codeId),
      findPassByShortCode: (signature) =>
        passes.find(({ code }) => getSignature(code) === signature),
      isCodeVoided: (codeId) => voidedBills.some((bill) => getBillCodeId(bill) === codeId),
      getFirstEntry: (codeId) => entries.find((scan) => scan.codeId === codeId),
    },
  });
}

const ticket = buildTicket();
const entry = buildScan({}, ticket);
const purjiCode = buildPass(buildSale()).code;

describe('decideVerdict', () => {
  it('is valid for a known ticket on its visit date', () => {
    expect(getVerdict(ticket.code, { bills: [ticket] })).toMatchObject({
      status: 'valid',
      item: { pass: buildPass(ticket) },
    });
  });

  it('is used after an entry, even when the ticket is not known or has expired', () => {
    const verdict = getVerdict(ticket.code, { entries: [entry], today: '2027-01-11' });
    expect(verdict).toMatchObject({ status: 'used', firstEntry: entry });
  });

  it('is voided for a ticket that is both voided and used', () => {
    const verdict = getVerdict(ticket.code, { voidedBills: [ticket], entries: [entry] });
    expect(verdict.status).toBe('voided');
  });

  it('is expired for a ticket after its visit date', () => {
    expect(getVerdict(ticket.code, { today: '2027-01-11' }).status).toBe('expired');
  });

  it('admits a purji on any date up to validUntil', () => {
    const dates = ['2027-01-09', '2027-01-10', '2027-01-11'];
    const results = dates.map((today) => isEntryAllowed(getVerdict(purjiCode, { today })));
    expect(results).toEqual([true, true, false]);
  });

  it('is invalid for a signed id that holds no validity date', () => {
    const code = createQrPayload({ kind: 'ticket', id: createTestId() }, TEST_CREDENTIALS);
    expect(getVerdict(code)).toEqual({ status: 'invalid', reason: 'malformed' });
  });

  it("field case 18: refuses tomorrow's ticket without having synced", () => {
    expect(getVerdict(buildTicket({ visitDate: '2027-01-11' }).code)).toMatchObject({
      status: 'not_valid_today',
      item: { validityDate: '2027-01-11' },
    });
  });

  it('field case 18: refuses a month-old purji without having synced', () => {
    expect(getVerdict(purjiCode, { today: '2027-02-10' }).status).toBe('expired');
  });

  it("field case 18: shows the kind and party size of today's unknown canoe ticket", () => {
    expect(getVerdict(buildTicket({ kind: 'canoe' }).code)).toMatchObject({
      status: 'unconfirmed',
      item: { ticketKind: 'canoe', partySize: 4, pass: null },
    });
  });

  it.each([
    ['a trailing newline', `${ticket.code}\n`, 'used'],
    ['upper case', ticket.code.toUpperCase(), 'invalid'],
    ['an extra field', `${ticket.code}|x`, 'invalid'],
  ])('field case 20: does not admit a used code with %s', (_change, text, expected) => {
    expect(getVerdict(text, { bills: [ticket], entries: [entry] }).status).toBe(expected);
  });

  it('is invalid when any one character of a payload is changed', () => {
    const replacements = fc.oneof(
      fc.constantFrom(...'0123456789abcdefABCDEFTP|- \n'),
      fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    );
    fc.assert(
      fc.property(fc.constantFrom(ticket.code, purjiCode), replacements, (code, replacement) => {
        const statuses = [...code]
          .map((_character, index) => code.slice(0, index) + replacement + code.slice(index + 1))
          .filter((text) => text !== code)
          .map((text) => getVerdict(text, { bills: [ticket] }).status);
        expect(new Set(statuses)).toEqual(new Set(['invalid']));
      }),
    );
  });

  it('refuses any arbitrary text without throwing', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        expect(isEntryAllowed(getVerdict(text, { source: 'manual' }))).toBe(false);
      }),
    );
  });
});

describe('manual entry', () => {
  const shortCode = getShortCode(ticket.code);

  it('finds a known ticket by its short code', () => {
    const verdict = getVerdict(shortCode, { bills: [ticket], source: 'manual' });
    expect(verdict).toMatchObject({ status: 'valid', item: { code: ticket.code } });
  });

  it('is unknown for a short code that is not on the phone', () => {
    expect(getVerdict(shortCode, { source: 'manual' })).toEqual({ status: 'unknown' });
  });

  it('accepts the whole payload', () => {
    expect(getVerdict(ticket.code, { source: 'manual' }).status).toBe('unconfirmed');
  });

  it('does not accept a bill number', () => {
    expect(getVerdict(ticket.billNo, { bills: [ticket], source: 'manual' }).status).toBe('invalid');
  });

  it('is the only source that accepts a short code', () => {
    expect(getVerdict(shortCode, { bills: [ticket], source: 'camera' }).status).toBe('invalid');
  });
});

describe('createScan', () => {
  const context = {
    officeId: TEST_OFFICE_ID,
    guardUid: TEST_GUARD_UID,
    guardName: entry.guardName,
    now: new Date(TEST_INSTANT),
    getRandomBytes,
  };

  it('records an entry with the party size and the trimmed payload', () => {
    const scan = createScan(getVerdict(`${ticket.code}\n`), context);
    expect(scan).toEqual({ ...entry, id: scan.id, headCount: 4 });
  });

  it('counts one person for a purji', () => {
    const scan = createScan(getVerdict(purjiCode), context);
    expect(scan).toMatchObject({ itemKind: 'purji', result: 'valid', headCount: 1 });
  });

  it('counts nobody for a used code', () => {
    const scan = createScan(getVerdict(ticket.code, { entries: [entry] }), context);
    expect(scan).toMatchObject({ result: 'used', reason: null, headCount: 0 });
  });

  it('records the reason and the item of a refusal', () => {
    const scan = createScan(getVerdict(ticket.code, { voidedBills: [ticket] }), context);
    expect(scan).toMatchObject({ result: 'invalid', reason: 'voided', codeId: ticket.id });
  });

  it("does not store text that is not this office's code", () => {
    const scan = createScan(getVerdict('WIFI:S:home;P:password;;'), context);
    expect(scan).toMatchObject({ code: '', codeId: null, itemKind: null, reason: 'malformed' });
  });
});
