import { getRandomBytes } from '@test/factories';
import vectors from '@test/vectors/qr-payload.json';

import { createPurjiId, createTicketId, getCodeValidityDate, parseCodeId } from './code-id';
import { createUuid } from './identifiers';
import type { ItemKind } from './passes';

const validityDate = '2027-01-10';

describe('createUuid', () => {
  it.each([
    [0x00, '00000000-0000-4000-8000-000000000000'],
    [0xff, 'ffffffff-ffff-4fff-bfff-ffffffffffff'],
  ])('sets the version and variant bits over bytes of %d', (byte, expected) => {
    expect(createUuid((byteCount) => new Uint8Array(byteCount).fill(byte))).toBe(expected);
  });
});

describe('code ids', () => {
  it.each(vectors.valid)('reads the fields of $id', ({ payload, kind, id, ...fields }) => {
    expect(parseCodeId(id, kind as ItemKind)).toEqual({ itemKind: kind, ...fields });
    expect(getCodeValidityDate(id)).toBe(fields.validityDate);
  });

  it('writes the date, kind and party size of a ticket into a version 8 UUID', () => {
    const id = createTicketId({ validityDate, ticketKind: 'canoe', partySize: 12 }, getRandomBytes);
    expect(id).toMatch(/^20270110-5012-8[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$/);
  });

  it.each([2.5, 1_000, null])('writes 000 for a purji quantity of %s', (quantity) => {
    const id = createPurjiId({ validityDate, unit: 'kg', quantity }, getRandomBytes);
    expect(id).toMatch(/^20270110-2000-/);
    expect(parseCodeId(id, 'purji')).toMatchObject({ unit: 'kg', quantity: null });
  });

  it.each([
    ['an impossible date', '20270230-1003-87d4-a0f9-c25be81736aa'],
    ['an unknown unit', '20270110-5003-87d4-a0f9-c25be81736aa'],
    ['another UUID version', '20270110-1003-47d4-a0f9-c25be81736aa'],
  ])('does not parse an id with %s', (_cause, id) => {
    expect(parseCodeId(id, 'purji')).toBeNull();
  });

  it('finds no validity date in a random UUID', () => {
    expect(getCodeValidityDate(createUuid(getRandomBytes))).toBeNull();
  });
});
