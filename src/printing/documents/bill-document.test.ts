import { buildSale } from '@test/factories';
import {
  buildBillOptions,
  PAPER_SETTINGS,
  SAMPLE_BILLS,
  type SampleBill,
} from '@test/paper-samples';

import type { Language } from '@/domain/device-settings';
import { getShortCode } from '@/domain/qr-payload';

import { createBillDocument } from './bill-document';

function getLines({ bill, options }: SampleBill, language: Language = 'en'): string[] {
  const settings = { ...PAPER_SETTINGS, language };
  const { blocks } = createBillDocument(bill, buildBillOptions({ ...options, settings }));
  return blocks
    .flatMap((block) => {
      if (block.type === 'row') return `${block.left} | ${block.right}`;
      if (block.type === 'qr') return `QR ${block.payload}`;
      return 'text' in block ? block.text : [];
    })
    .map((line) => line.replace(/\u00a0/g, ' '));
}

describe('createBillDocument', () => {
  it('lists the office, details, lines, total and purji of a grass sale', () => {
    const { bill } = SAMPLE_BILLS.grass;
    const code = bill.purji?.code ?? '';
    expect(getLines({ bill })).toEqual([
      'Baghmara Community Forest',
      'Ratnanagar, Chitwan',
      'Phone 056-580123 · PAN 301234567',
      `Bill no. | ${bill.billNo}`,
      '2083/09/26 · 2027-01-10 | 10:45 am',
      'Customer | श्रीकृष्ण चौधरी',
      'Clerk | Sita Chaudhary',
      'Grass',
      '3 bhari × 50.00 | 150.00',
      'Total | Rs 150.00',
      expect.stringMatching(/^In words: .*one hundred fifty/i),
      'Payment | Cash',
      'Grass purji',
      `QR ${code}`,
      getShortCode(code),
      'Valid until 2083/09/26 · 2027-01-10',
      code,
    ]);
  });

  it('uses Nepali names and digits, and keeps the bill number and AD date in Latin digits', () => {
    const { bill } = SAMPLE_BILLS.grass;
    expect(getLines({ bill }, 'ne')).toEqual(
      expect.arrayContaining([
        `बिल नं. | ${bill.billNo}`,
        'घाँस',
        '३ भारी × ५०.०० | १५०.००',
        'म्याद: २०८३/०९/२६ · 2027-01-10 सम्म',
      ]),
    );
  });

  it('notes the mark number, species and member price of a timber line', () => {
    expect(getLines(SAMPLE_BILLS.timber)).toContain('Mark no. CH-101 · Sal · Member price');
  });

  it('lists the bands, flat fee, vehicle and visit date of a ticket', () => {
    expect(getLines(SAMPLE_BILLS.ticket)).toEqual(
      expect.arrayContaining([
        'Vehicle no. | ना ४ च १२३४',
        'Jeep safari | 5 people',
        'Adult 2 × 100.00 | 200.00',
        'Child 1 × 50.00 | 50.00',
        'SAARC 1 × 750.00 | 750.00',
        'Foreigner 1 × 1,500.00 | 1,500.00',
        'Jeep fee | 4,500.00',
        'Total | Rs 7,000.00',
        'Visit date 2083/09/27 · 2027-01-11',
      ]),
    );
  });

  it('stamps a copy with its number', () => {
    expect(getLines(SAMPLE_BILLS.copy)).toContain('COPY / प्रतिलिपि 2');
  });

  it('stamps a voided bill, gives the reason and leaves out its code', () => {
    const lines = getLines(SAMPLE_BILLS.void);
    expect(lines).toEqual(expect.arrayContaining(['VOID / रद्द', 'Reason | Entered twice']));
    expect(lines.join()).not.toContain(SAMPLE_BILLS.void.bill.code);
  });

  it('prints the stored BS date even when the calendar table has since changed', () => {
    const lines = getLines({ bill: buildSale({ bsDate: '2083-09-25' }) });
    expect(lines).toContain('2083/09/25 · 2027-01-10 | 10:45 am');
  });

  it('prints the AD date alone for a bill past the end of the calendar table', () => {
    expect(getLines({ bill: buildSale({ bsDate: null }) })).toContain('2027-01-10 | 10:45 am');
  });
});
