import vectors from '@test/vectors/qr-payload.json';

import type { ItemKind } from './passes';
import { createQrPayload, getShortCode, parseShortCode, verifyQrPayload } from './qr-payload';

const credentials = { officeCode: vectors.officeCode, officeSecret: vectors.officeSecret };
const ERRORS_BY_CAUSE: Record<string, string> = {
  'date changed': 'bad_signature',
  'another office': 'wrong_office',
  'extra field': 'malformed',
};

describe.each(vectors.valid)('the $kind payload', ({ payload, kind, id }) => {
  it('is created from its kind and id', () => {
    expect(createQrPayload({ kind: kind as ItemKind, id }, credentials)).toBe(payload);
  });

  it('is verified, with or without surrounding white space', () => {
    expect(verifyQrPayload(payload, credentials)).toEqual({ ok: true, kind, id });
    expect(verifyQrPayload(` ${payload}\r\n`, credentials)).toEqual({ ok: true, kind, id });
  });

  it('is refused under another secret', () => {
    const result = verifyQrPayload(payload, { ...credentials, officeSecret: 'other-secret' });
    expect(result).toEqual({ ok: false, error: 'bad_signature' });
  });
});

describe('verifyQrPayload', () => {
  it.each(vectors.invalid)('refuses a payload with cause: $cause', ({ payload, cause }) => {
    const error = ERRORS_BY_CAUSE[cause];
    expect(verifyQrPayload(payload, credentials)).toEqual({ ok: false, error });
  });
});

describe('short codes', () => {
  it('prints the signature in upper case with a hyphen', () => {
    expect(getShortCode('FM1|BAGH|T|id|9f3a21c7')).toBe('9F3A-21C7');
  });

  it.each(['9F3A-21C7', '9f3a21c7', ' 9f3A 21c7 ', '९F३A-२१C७'])('accepts %j', (text) => {
    expect(parseShortCode(text)).toBe('9f3a21c7');
  });

  it.each(['', '9F3A-21C', '9F3A-21C70', '9G3A-21C7'])('refuses %j', (text) => {
    expect(parseShortCode(text)).toBeNull();
  });
});
