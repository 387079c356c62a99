import fc from 'fast-check';

import { extractDigits } from './digits';
import { getTextLength, normalizeOptionalText, normalizeSearchText, normalizeText } from './text';

describe('normalizeText', () => {
  it.each([
    ['trims', '  राम ', 'राम'],
    ['composes to NFC', 'e\u0301', '\u00e9'],
    ['removes control characters', 'Ra\u0000m\u001b\u0085', 'Ram'],
    ['replaces a line break with a space', 'Ward 4\r\nSauraha', 'Ward 4 Sauraha'],
    ['removes lone surrogates', 'a\udc00b\ud83d', 'ab'],
    ['keeps surrogate pairs', 'a🐘', 'a🐘'],
    ['keeps the zero-width joiner of an eyelash ra', 'र्\u200dय', 'र्\u200dय'],
  ])('%s', (_behavior, text, expected) => {
    expect(normalizeText(text)).toBe(expected);
  });

  it('does not change text that it has already normalized', () => {
    const codeUnit = fc.integer({ min: 0, max: 0xffff }).map((code) => String.fromCharCode(code));
    fc.assert(
      fc.property(fc.string({ unit: codeUnit }), (text) => {
        expect(normalizeText(normalizeText(text))).toBe(normalizeText(text));
      }),
    );
  });

  it('returns null for blank optional text', () => {
    expect(normalizeOptionalText(' \n')).toBeNull();
  });
});

describe('search text', () => {
  it('has lower case, Latin digits, single spaces and no joiners', () => {
    expect(normalizeSearchText(' RAM  १२ र्\u200dय')).toBe('ram 12 र्य');
  });

  it('field case 22: matches "९८४५" to a phone number saved with punctuation', () => {
    expect(extractDigits('+977 984-5012345')).toContain(normalizeSearchText('९८४५'));
  });
});

describe('getTextLength', () => {
  it('counts code points', () => {
    expect(getTextLength('🐘श्री')).toBe(5);
  });
});
