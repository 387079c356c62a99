import { createOffice, defineScenario, EXAMPLE_LOGINS } from '../support';

defineScenario(
  'tickets',
  { email: EXAMPLE_LOGINS.clerk1.email, route: '/tickets' },
  async ({ phone, page, t, capture }) => {
    const fillField = (name: string, text: string) =>
      page.getByRole('textbox', { name, exact: true }).fill(text);
    await phone.getButton(t('common.ticketKinds.jungle_pass')).first().waitFor();
    await capture('tickets');

    await phone.getButton(t('common.ticketKinds.jungle_pass')).first().click();
    await fillField(t('tickets.bands.adults'), '2');
    await fillField(t('tickets.bands.children'), '1');
    await fillField(t('tickets.bands.foreigners'), '1');
    await fillField(t('paper.ticket.leadName'), 'Ram Mahato');
    await capture('issue-ticket');

    await phone.setAirplaneMode(true);
    await phone.getButton(t('tickets.issueAndPrint')).click();
    await phone.getText(t('receipt.print.states.printed')).waitFor();
    await capture('receipt-ticket');

    await phone.getButton(t('receipt.home')).click();
    await phone.getButton(t('common.ticketKinds.jeep_safari')).click();
    await page.getByRole('radio', { name: t('common.days.tomorrow') }).click();
    await fillField(t('tickets.bands.adults'), '11');
    await phone.getButton(t('tickets.issueAndPrint')).click();
    await phone.getText(t('validation.required')).first().waitFor();
    await capture('issue-ticket-errors');
  },
);

defineScenario(
  'tickets without a price list',
  async () => ({ email: (await createOffice()).admin.email, route: '/tickets' }),
  async ({ phone, t, capture }) => {
    await phone.getText(t('tickets.empty.title')).waitFor();
    await capture('tickets-empty');

    await phone.launch('/issue-ticket/missing');
    await phone.getText(t('tickets.notOnSale.title')).waitFor();
    await capture('issue-ticket-not-on-sale');
  },
);
