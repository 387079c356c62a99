import { defineScenario, EXAMPLE_LOGINS } from '../support';

defineScenario(
  'bills',
  { email: EXAMPLE_LOGINS.admin.email, route: '/bills' },
  async ({ phone, page, t, capture }) => {
    const selectChip = (name: string) => page.getByRole('radio', { name, exact: true }).click();
    const billRows = phone.getButton(/D\d+-\d{4}/);
    await billRows.first().waitFor();
    await capture('bills');

    await phone.setAirplaneMode(true);
    await selectChip(t('bills.recent', { dayCount: 7 }));
    await selectChip(t('bills.filters.voided'));
    await capture('bills-voided');

    await selectChip(t('bills.filters.all'));
    await selectChip(t('common.days.today'));
    await page.getByLabel(t('bills.search')).fill('Zoya');
    await phone.getText(t('bills.noResults')).waitFor();
    await capture('bills-no-results');

    await page.getByLabel(t('bills.search')).fill('');
    await phone.getButton(t('bills.pickDay')).click();
    await phone.pickDate('2025-01-01');
    await phone.getText(t('bills.history.offline')).waitFor();
    await capture('bills-offline');

    await page.route('**/bills?*', (route) => route.abort(), { times: 1 });
    await phone.setAirplaneMode(false);
    await phone.getText(t('bills.history.failed')).waitFor();
    await capture('bills-history-error');

    await phone.getButton(t('common.actions.retry')).click();
    await phone.getText(t('bills.empty.message')).waitFor();
    await capture('bills-empty');

    await selectChip(t('common.days.yesterday'));
    await billRows
      .filter({ hasText: t('common.units.bhari') })
      .first()
      .click();
    await phone.getButton(t('receipt.moreActions')).click();
    await phone.getButton(t('receipt.voidBill')).click();
    await selectChip(t('bills.void.reasons.mistake'));
    await capture('bill-void');
  },
);
