import { getTranslator, TRANSLATIONS } from './translator';

function listTexts(node: unknown, keyPath = ''): [string, string][] {
  if (typeof node === 'string') return [[keyPath, node]];
  return Object.entries(node as object).flatMap(([key, child]) =>
    listTexts(child, `${keyPath}.${key}`),
  );
}

function getPlaceholdersByKey(translations: object): Record<string, string[]> {
  return Object.fromEntries(
    listTexts(translations).map(([key, text]) => [
      key,
      [...new Set(text.match(/\{\{.*?\}\}/g))].sort(),
    ]),
  );
}

describe('translations', () => {
  it('have the same keys and placeholders in both languages', () => {
    expect(getPlaceholdersByKey(TRANSLATIONS.ne)).toEqual(getPlaceholdersByKey(TRANSLATIONS.en));
  });

  it('have no blank text', () => {
    expect(listTexts(TRANSLATIONS).filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

describe('getTranslator', () => {
  it('selects the plural form', () => {
    const t = getTranslator('en');
    expect([1, 4].map((count) => t('common.counts.people', { count }))).toEqual([
      '1 person',
      '4 people',
    ]);
  });

  it('writes interpolated numbers in the numbering system', () => {
    expect(getTranslator('ne', 'devanagari')('common.counts.bills', { count: 1200 })).toBe(
      '१,२०० बिल',
    );
    expect(getTranslator('ne', 'latin')('common.counts.bills', { count: 1200 })).toBe('1,200 बिल');
  });

  it('leaves interpolated text unchanged', () => {
    const time = '<b>12</b> $t(common.appName) {{time}}';
    expect(getTranslator('ne', 'devanagari')('common.time.am', { time })).toBe(`${time} पूर्वाह्न`);
  });
});
