import type { Sale } from '@/domain/bills';
import type { Product } from '@/domain/catalog';
import type { LocalDatabase } from '@/local-db/local-database';

import { buildProduct, TEST_DATE } from './factories';
import { loadRasterizerResources } from './rasterizer-resources';
import { press, renderApp, type RenderAppOptions, screen } from './render-app';
import { createTestOffice } from './test-office';

/** Longer than a bill takes on the simulated printer, reconnection attempts included. */
export const PRINT_DURATION_MS = 20_000;

// CanvasKit loads on real timers, which fake ones would outrun.
beforeAll(loadRasterizerResources, 60_000);

/** Renders the app for an office that sells `products`. */
export function renderCounter(
  { testOffice = createTestOffice(), ...options }: RenderAppOptions = {},
  products: Product[] = [buildProduct()],
) {
  for (const product of products) testOffice.office.putEntity('product', product);
  return renderApp({ ...options, testOffice });
}

export const pressButton = (name: string | RegExp) => press(name);
export const pressRadio = (name: string | RegExp) => press(name, 'radio');

export function getSaveButton() {
  return screen.getByRole('button', { name: /Save & Print/ });
}

export async function sellGrass(): Promise<void> {
  await pressRadio(/Grass/);
  await pressButton(/Save & Print/);
}

/** Returns the test date's sales in order of bill number. */
export function listSales(database: LocalDatabase): Sale[] {
  return database.bills
    .listByDate(TEST_DATE)
    .filter((bill) => bill.type === 'sale')
    .sort((first, second) => first.billNo.localeCompare(second.billNo));
}
