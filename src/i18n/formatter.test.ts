import { BUNDLED_CALENDAR_TABLE } from '@/domain/bikram-sambat';

import type { FormatterOptions } from './date-formatter';
import { createFormatter } from './formatter';

const OPTIONS: FormatterOptions = {
  language: 'en',
  numberingSystem: 'latin',
  calendar: 'bikram_sambat',
  calendarTable: BUNDLED_CALENDAR_TABLE,
};
const english = createFormatter(OPTIONS);
const nepali = createFormatter({ ...OPTIONS, language: 'ne', numberingSystem: 'devanagari' });

describe('numbers', () => {
  it('writes money with the currency sign and digits of the language', () => {
    expect(english.formatMoney(175_000)).toBe('Rs 1,750.00');
    expect(nepali.formatMoney(12_345_650)).toBe('रु १,२३,४५६.५०');
  });

  it('omits paisa from compact money only when there are none', () => {
    expect(english.formatMoneyCompact(175_000)).toBe('Rs 1,750');
    expect(english.formatMoneyCompact(175_050)).toBe('Rs 1,750.50');
  });

  it('writes a quantity with its unit', () => {
    expect(english.formatQuantity(2500, 'cft')).toBe('2.5 cft');
    expect(nepali.formatQuantity(3000, 'bhari')).toBe('३ भारी');
  });

  it.each([
    [0, '0'],
    [100, '100'],
    [100_000, '1,00,000'],
  ])('writes the count %d as %s', (count, expected) => {
    expect(english.formatCount(count)).toBe(expected);
  });
});

describe('dates', () => {
  it.each([
    ['long', '26 Poush 2083'],
    ['short', '26 Poush'],
    ['month', 'Poush 2083'],
    ['numeric', '2083/09/26'],
  ] as const)('writes the %s style as %s', (style, expected) => {
    expect(english.formatDate('2027-01-10', style)).toBe(expected);
  });

  it('writes Nepali month names and digits', () => {
    expect(nepali.formatDate('2027-01-10')).toBe('२६ पुस २०८३');
  });

  it('puts the preferred calendar first in a dual date', () => {
    const formatter = createFormatter({ ...OPTIONS, calendar: 'gregorian' });
    expect(formatter.formatDualDate('2027-01-10')).toBe('10 Jan 2027 · 26 Poush 2083');
  });

  it('writes the Gregorian date alone past the end of the table', () => {
    expect(english.formatDualDate('2200-03-01')).toBe('1 Mar 2200');
  });

  it('moves an instant to the next date at midnight in Nepal', () => {
    expect(english.formatDateTime('2027-01-10T18:14:59Z')).toBe('26 Poush, 11:59 pm');
    expect(english.formatDateTime('2027-01-10T18:15:00Z')).toBe('27 Poush, 12:00 am');
  });

  it.each([
    ['2027-01-09', 'Yesterday'],
    ['2027-01-10', 'Today'],
    ['2027-01-11', 'Tomorrow'],
    ['2027-01-12', '28 Poush 2083'],
  ])('names %s as %s', (date, expected) => {
    expect(english.formatRelativeDate(date, '2027-01-10')).toBe(expected);
  });

  it('names the weekday', () => {
    expect(english.formatWeekday('2027-01-10')).toBe('Sun');
  });

  it.each([
    ['2027-01-10T12:05:00Z', 'just now'],
    ['2027-01-10T11:59:00Z', '1 minute ago'],
    ['2027-01-10T09:30:00Z', '2 hours ago'],
    ['2027-01-07T12:00:00Z', '3 days ago'],
  ])('describes %s as %s', (instant, expected) => {
    expect(english.formatRelativeTime(instant, new Date('2027-01-10T12:00:00Z'))).toBe(expected);
  });
});

describe('names', () => {
  it('selects the name of the language', () => {
    expect(nepali.formatName({ nameEn: 'Grass', nameNe: 'घाँस' })).toBe('घाँस');
  });

  it('falls back to the other language when the name is empty', () => {
    expect(nepali.formatName({ nameEn: 'Grass', nameNe: '' })).toBe('Grass');
  });
});
