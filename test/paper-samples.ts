import { PNG } from 'pngjs';

import { BUNDLED_CALENDAR_TABLE } from '@/domain/bikram-sambat';
import type { Bill } from '@/domain/bills';
import type { DeviceSettings } from '@/domain/device-settings';
import type { BillDocumentOptions } from '@/printing';

import { buildOffice, buildSale, buildSaleLine, buildTicket, buildVoid } from './factories';

export const PAPER_SETTINGS: DeviceSettings = {
  printerType: 'bluetooth',
  printerAddress: '00:11:22:33:44:55',
  printerName: 'MPT-II',
  paperMm: 58,
  imageMode: 'raster',
  cutsPaper: false,
  language: 'en',
  nepaliNumberingSystem: 'devanagari',
  calendar: 'bikram_sambat',
  theme: 'light',
};

export function buildBillOptions(
  overrides: Partial<BillDocumentOptions> = {},
): BillDocumentOptions {
  return {
    office: buildOffice({ address: 'Ratnanagar, Chitwan', phone: '056-580123', pan: '301234567' }),
    logo: null,
    calendarTable: BUNDLED_CALENDAR_TABLE,
    billVoid: null,
    settings: PAPER_SETTINGS,
    ...overrides,
  };
}

/** A 120-pixel disc on white that fades from black at the left edge to white at the right. */
export function buildLogoPng(): Uint8Array {
  const size = 120;
  const png = new PNG({ width: size, height: size });
  png.data.fill(255);
  for (let index = 0; index < size * size; index++) {
    const x = index % size;
    const isInside = Math.hypot(x - size / 2, Math.floor(index / size) - size / 2) < size / 2;
    if (isInside) png.data.fill(x * 2, index * 4, index * 4 + 3);
  }
  return Uint8Array.from(PNG.sync.write(png));
}

const LONG_NAME = 'बाघमारा मध्यवर्ती सामुदायिक वन उपभोक्ता समूह Baghmara Buffer Zone '
  .repeat(2)
  .slice(0, 120);
const firewoodLine = buildSaleLine({
  kind: 'firewood',
  nameEn: 'Firewood',
  nameNe: 'दाउरा',
  unit: 'kg',
  qtyThousandths: 42_500,
  unitPrice: 800,
});
const timberLine = buildSaleLine({
  kind: 'furniture_wood',
  nameEn: 'Furniture wood',
  nameNe: 'फर्निचर काठ',
  unit: 'cft',
  qtyThousandths: 6_400,
  unitPrice: 180_000,
  isMemberPrice: true,
  markNo: 'CH-101',
  species: 'Sal',
});
const voidedTicket = buildTicket();

export interface SampleBill {
  bill: Bill;
  options?: Partial<BillDocumentOptions>;
}

/** One bill of each kind, and bills at the input limits. */
export const SAMPLE_BILLS = {
  grass: { bill: buildSale({ customerName: 'श्रीकृष्ण चौधरी' }) },
  firewood: { bill: buildSale({ lines: [firewoodLine] }) },
  timber: { bill: buildSale({ lines: [timberLine], customerName: 'Ram Mahato' }) },
  mixed: {
    bill: buildSale({
      lines: [buildSaleLine(), firewoodLine, timberLine],
      payment: 'digital',
      paymentReference: 'FP-88213904',
    }),
  },
  ticket: {
    bill: buildTicket({
      kind: 'jeep_safari',
      nameEn: 'Jeep safari',
      nameNe: 'जिप सफारी',
      saarc: 1,
      priceSaarc: 75_000,
      flatFee: 450_000,
      vehicleNo: 'ना ४ च १२३४',
      visitDate: '2027-01-11',
    }),
  },
  copy: { bill: buildSale(), options: { copyNumber: 2 } },
  void: { bill: voidedTicket, options: { billVoid: buildVoid({}, voidedTicket) } },
  logo: { bill: buildSale(), options: { logo: buildLogoPng() } },
  longNames: {
    bill: buildSale({
      billNo: 'WWWWWWWW-D107-20270110-10042',
      customerName: LONG_NAME,
      clerkName: 'W'.repeat(120),
      lines: [buildSaleLine({ nameEn: LONG_NAME, nameNe: LONG_NAME })],
    }),
    options: { office: buildOffice({ name: LONG_NAME }) },
  },
  tenLines: {
    bill: buildSale({
      lines: Array.from({ length: 10 }, (_, index) => (index % 3 ? firewoodLine : timberLine)),
    }),
  },
  croreTotal: {
    bill: buildSale({ lines: [{ ...timberLine, qtyThousandths: 12_345_678, unitPrice: 987_650 }] }),
  },
} satisfies Record<string, SampleBill>;
