import type { Locator } from '@playwright/test';

import type { Phone } from './phone';

/** A product tile or a chip. A string must be the whole name. */
export function getRadio(phone: Phone, name: string | RegExp): Locator {
  return phone.page.getByRole('radio', { name, exact: true });
}

export function getSaveButton(phone: Phone): Locator {
  return phone.getButton(phone.t('sales.saveAndPrint'));
}

/** Sells one unit for cash from the Sell tab, and waits for the receipt. */
export async function sellProduct(phone: Phone, name = /Grass|घाँस/): Promise<void> {
  await getRadio(phone, name).click();
  await getSaveButton(phone).click();
  await phone.page.getByTestId('receipt').waitFor();
}

export async function chooseChhapan(phone: Phone, markNo: RegExp): Promise<void> {
  await phone.getButton(phone.t('sales.chhapan.choose')).click();
  await getRadio(phone, markNo).click();
}

export const TIMBER_FIELDS = {
  kind: 'furniture_wood',
  nameEn: 'Sal wood',
  nameNe: 'सालको काठ',
  unit: 'cft',
  unitPrice: 180_000,
  requiresChhapan: true,
} as const;

/** Finishes the open closing form, and waits for the slip. */
export async function closeDay(phone: Phone, countedCash: string): Promise<void> {
  const { t } = phone;
  await phone.page.getByLabel(t('closings.fields.countedCash')).fill(countedCash);
  await phone.getButton(t('closings.close.title')).click();
  await phone.getButton(t('closings.close.confirm')).click();
  await phone.getText(t('closings.slip.title')).waitFor();
}
