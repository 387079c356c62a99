/** Steps that staff take through the screens, in the language that the phone was opened with. */
import { expect, type Locator } from '@playwright/test';

import type { ProductKind, TicketKind } from '@/domain/catalog';

import { getRadio } from './counter';
import type { Phone } from './phone';

type MenuItem = 'attention' | 'bills' | 'chhapans' | 'closings' | 'customers' | 'reports';

export function getField(phone: Phone, name: string): Locator {
  return phone.page.getByRole('textbox', { name });
}

/** `values` maps each field's label to its text. */
export async function fillFields(phone: Phone, values: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(values)) await getField(phone, label).fill(text);
}

export function goBack(phone: Phone): Promise<void> {
  return phone.getButton(phone.t('common.actions.back')).click();
}

export function openTab(phone: Phone, tab: 'sell' | 'tickets' | 'more'): Promise<void> {
  return phone.page.getByRole('tab', { name: phone.t(`home.tabs.${tab}`) }).click();
}

export async function openMenuItem(phone: Phone, item: MenuItem): Promise<void> {
  await openTab(phone, 'more');
  await phone.getButton(new RegExp(`^${phone.t(`more.${item}`)}`)).click();
}

export async function saveForm(phone: Phone, values: Record<string, string>): Promise<void> {
  const saveButton = phone.getButton(phone.t('common.actions.save'));
  await fillFields(phone, values);
  await saveButton.click();
  await expect(saveButton).toBeHidden();
}

export async function addStarterProduct(
  phone: Phone,
  kind: ProductKind,
  prices: { unitPrice: string; memberPrice: string },
): Promise<void> {
  const { t } = phone;
  await phone.getButton(t(`common.productKinds.${kind}`)).click();
  await saveForm(phone, {
    [t('priceList.products.price', { unit: '' })]: prices.unitPrice,
    [t('priceList.products.memberPrice')]: prices.memberPrice,
  });
}

export async function addStarterTicket(
  phone: Phone,
  kind: TicketKind,
  prices: { adult: string; child: string; foreigner: string },
): Promise<void> {
  const { t } = phone;
  await phone.getButton(t(`common.ticketKinds.${kind}`)).click();
  await saveForm(phone, {
    [t('priceList.tickets.priceAdult')]: prices.adult,
    [t('priceList.tickets.priceChild')]: prices.child,
    [t('priceList.tickets.priceForeigner')]: prices.foreigner,
  });
}

export async function inviteStaff(
  phone: Phone,
  email: string,
  role: 'clerk' | 'guard',
): Promise<void> {
  const { t } = phone;
  await getField(phone, t('staff.invite.email')).fill(email);
  await getRadio(phone, new RegExp(t(`common.roles.${role}`))).click();
  await phone.getButton(t('staff.invite.submit')).click();
  await expect(phone.getText(t('staff.invite.sent', { email }))).toBeVisible();
}

/** Starts on the ticket list and ends there. Returns the QR code on the paper. */
export async function issueTicket(
  phone: Phone,
  kind: TicketKind,
  values: Record<string, string>,
): Promise<string> {
  const { t } = phone;
  const paperIndex = (await phone.getPrintedPapers()).length;
  await phone.getButton(new RegExp(`^${t(`common.ticketKinds.${kind}`)}`)).click();
  await fillFields(phone, values);
  await phone.getButton(t('tickets.issueAndPrint')).click();
  const code = await phone.readPrintedCode(paperIndex);
  await phone.getButton(t('receipt.home')).click();
  return code;
}

/** Leaves airplane mode and waits, on a tab, until the phone has sent everything. */
export async function reconnect(phone: Phone): Promise<void> {
  await phone.setAirplaneMode(false);
  await expect(phone.page.getByTestId('sync-badge').filter({ visible: true }).last()).toContainText(
    phone.t('home.badge.synced'),
  );
}
