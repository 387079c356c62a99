import { expect, type Locator } from '@playwright/test';

import type { Phone } from './phone';

/** Holds `code` before the camera until its verdict appears. Returns the verdict sheet. */
export async function scanCode(phone: Phone, code: string): Promise<Locator> {
  const sheet = phone.page.getByTestId('verdict-sheet');
  await phone.showCodeToCamera(code);
  await expect(sheet).toBeVisible();
  await phone.showCodeToCamera(null);
  return sheet;
}
