/** What the Home tabs read at launch, and again after each sale and each synced page. */
import type { Bill } from '@/domain/bills';
import type { Office, Product } from '@/domain/catalog';
import { listActiveEntries } from '@/domain/catalog-order';
import type { Takings, TakingsFilter } from '@/local-db/daily-takings';
import type { LocalDatabase } from '@/local-db/local-database';

export function queryOfficeProfile(database: LocalDatabase): Office | undefined {
  return database.offices.list()[0];
}

export function queryActiveProducts(database: LocalDatabase): Product[] {
  return listActiveEntries(database.products.list());
}

export function queryLastBill({
  bills,
  voids,
}: LocalDatabase): { bill: Bill; isVoided: boolean } | null {
  const bill = bills.getLast();
  return bill ? { bill, isVoided: voids.find(bill.id) !== undefined } : null;
}

export function queryTakings(
  { bills, voids }: LocalDatabase,
  businessDate: string,
  filter: TakingsFilter,
): Takings {
  return bills.getDailyTakings(businessDate).calculateTakings(filter, voids.getVoidedBillIds());
}
