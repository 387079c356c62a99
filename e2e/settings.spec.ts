import type { Page } from '@playwright/test';

import { getTranslator } from '@/i18n/translator';

import { createOffice, expect, test } from './support';

const DARK_BACKGROUND = 'rgb(13, 20, 17)';
const LIGHT_BACKGROUND = 'rgb(250, 248, 243)';
const nepali = getTranslator('ne', 'devanagari');

/** Each route, with a text that appears once the screen has its content. */
const NEPALI_TEXT_BY_ROUTE = {
  '/': 'घाँस',
  '/tickets': 'वन प्रवेश टिकट',
  '/more': nepali('more.bills'),
  '/price-list': 'घाँस',
  '/bills': nepali('bills.title'),
  '/customers': nepali('customers.title'),
  '/chhapans': nepali('chhapans.title'),
  '/reports': nepali('reports.title'),
  '/closings': nepali('more.closings'),
  '/attention': nepali('more.attention'),
  '/staff': nepali('staff.statuses.active'),
  '/printer': nepali('printers.test.title'),
  '/sync': nepali('sync.empty.title'),
};

function getBackgroundColors(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    Array.from(document.querySelectorAll('#root div'))
      .filter((element) => element.clientHeight > 0)
      .map((element) => getComputedStyle(element).backgroundColor),
  );
}

test('acceptance 11: Nepali and dark mode change every screen, product names included', async ({
  openPhone,
}) => {
  test.slow();
  const office = await createOffice();
  await office.addProduct({ nameEn: 'Grass', nameNe: 'घाँस' });
  await office.addTicketType({ nameEn: 'Jungle pass', nameNe: 'वन प्रवेश टिकट' });
  const phone = await openPhone({ email: office.admin.email, route: '/settings' });

  await phone.page.getByRole('radio', { name: 'Dark' }).click();
  await phone.page.getByRole('radio', { name: 'नेपाली' }).click();
  await expect(phone.getText(nepali('settings.title'))).toBeVisible();

  for (const [route, text] of Object.entries(NEPALI_TEXT_BY_ROUTE)) {
    await test.step(route, async () => {
      await phone.launch(route);
      await expect(phone.getText(text).first()).toBeVisible();
      await expect(phone.getText(/Grass|Jungle pass/)).toHaveCount(0);
      const backgroundColors = await getBackgroundColors(phone.page);
      expect(backgroundColors).toContain(DARK_BACKGROUND);
      expect(backgroundColors).not.toContain(LIGHT_BACKGROUND);
    });
  }
});
