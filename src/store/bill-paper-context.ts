import { toByteArray } from 'base64-js';

import type { Bill } from '@/domain/bills';
import type { OfficeFields } from '@/domain/catalog';
import type { LocalDatabase } from '@/local-db/local-database';
import type { BillPaperContext } from '@/printing';

/** A bill still prints when the office's stored row is unreadable. */
const BLANK_OFFICE: OfficeFields = { name: '', address: null, phone: null, pan: null };

/** Returns what every printed document shows about the office. */
export function getOfficePaperContext(database: LocalDatabase): Omit<BillPaperContext, 'billVoid'> {
  const [office] = database.offices.list();
  const logo = database.metadata.get('logo');
  return {
    office: office ?? BLANK_OFFICE,
    logo: logo && office?.logoVersion ? toByteArray(logo.pngBase64) : null,
    calendarTable: database.getCalendarTable(),
  };
}

export function getBillPaperContext(database: LocalDatabase, bill: Bill): BillPaperContext {
  return { ...getOfficePaperContext(database), billVoid: database.voids.find(bill.id) ?? null };
}
