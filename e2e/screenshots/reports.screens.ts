import { addDaysToDate, getBusinessDate } from '@/domain/business-date';

import { createOffice, defineScenario, EXAMPLE_LOGINS } from '../support';

const route = '/reports';
const admin = { email: EXAMPLE_LOGINS.admin.email, route };

defineScenario('reports by period', admin, async ({ phone, page, t, capture }) => {
  await page.getByTestId('report-total').waitFor();
  await phone.getButton(t('reports.previousPeriod')).click();
  await capture('reports-day');

  for (const kind of ['week', 'month', 'fiscalYear'] as const) {
    await page.getByRole('radio', { name: t(`reports.periods.${kind}`) }).click();
    await page.getByRole('slider').scrollIntoViewIfNeeded();
    await capture(`reports-${kind === 'fiscalYear' ? 'fiscal-year' : kind}`);
  }
  await phone.getText(t('reports.sections.voids'), { exact: true }).waitFor();
  await phone.getText(t('reports.sections.clerks')).evaluate((title) => title.scrollIntoView());
  await page.mouse.move(180, 300);
  await page.mouse.wheel(0, -140);
  await capture('reports-breakdown');
});

defineScenario('reports sheets', admin, async ({ phone, page, t, capture }) => {
  await phone.getButton(t('reports.range.title')).click();
  await phone.getButton(t('reports.range.startDate')).click();
  await phone.pickDate(addDaysToDate(getBusinessDate(new Date()), -400));
  await capture('reports-range-too-long');
  await phone.getButton(t('reports.range.startDate')).click();
  await phone.pickDate(addDaysToDate(getBusinessDate(new Date()), -9));
  await capture('reports-range');
  await phone.getButton(t('reports.range.submit')).click();
  await page.getByRole('slider').waitFor();

  await phone.getButton(t('reports.export.title')).click();
  await capture('reports-export');
  await phone.setSwitches({ isNetworkStalled: true });
  await phone.getButton(t('reports.export.submit')).click();
  await capture('reports-export-preparing');
});

defineScenario('reports without the server', admin, async ({ phone, page, t, capture }) => {
  await page.getByTestId('report-total').waitFor();
  await phone.setSwitches({ isNetworkStalled: true });
  await page.getByRole('radio', { name: t('reports.periods.week') }).click();
  await capture('reports-loading');
  await phone.setSwitches({ isNetworkStalled: false, isAirplaneMode: true });
  await phone.getText(t('reports.offline')).waitFor();
  await capture('reports-offline');
  await page.getByRole('radio', { name: t('common.days.today') }).click();
  await phone.getText(t('reports.gaps.title')).waitFor();
  await capture('reports-incomplete');

  await page.route('**/reports?*', (request) =>
    request.fulfill({
      status: 503,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { error: { code: 'service_unavailable', message: 'Database unavailable.' } },
    }),
  );
  await phone.setAirplaneMode(false);
  await page.getByRole('radio', { name: t('reports.periods.month') }).click();
  await phone.getText(t('common.errors.server')).waitFor();
  await capture('reports-error');
});

defineScenario(
  'reports of a clerk with no printer',
  { email: EXAMPLE_LOGINS.clerk1.email, route, isPrinterPaired: false },
  async ({ phone, t, capture }) => {
    await phone.getText(t('reports.scope.own')).waitFor();
    await capture('reports-clerk');
    await phone.getButton(t('reports.print.action')).click();
    await phone.getText(t('reports.print.noPrinter')).waitFor();
    await capture('reports-summary');
  },
);

defineScenario(
  'reports of a new office',
  async () => ({ email: (await createOffice()).admin.email, route }),
  async ({ phone, t, capture }) => {
    await phone.getText(t('reports.empty.title')).waitFor();
    await capture('reports-empty');
  },
);
