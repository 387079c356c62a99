import { readdirSync } from 'node:fs';

import { renderApp, screen } from '@test/render-app';

const GUARD_ROUTES = ['/scan', '/more', '/scan-log', '/settings', '/sync'];
const SELLING_TABS = ['/', '/tickets'];
const ADMIN_ROUTES = [
  '/attention',
  '/attention/abc',
  '/chhapan-form',
  '/invite-staff',
  '/member-import',
  '/office-profile',
  '/price-list',
  '/product-form',
  '/staff',
  '/staff/abc',
  '/ticket-type-form',
];

/** Returns the URL of each route file in `app/`, with a made-up value for each parameter. */
function listRoutes(isInsideOffice: boolean): string[] {
  return readdirSync('app', { recursive: true, encoding: 'utf8' })
    .map((file) => `/${file.replaceAll('\\', '/')}`)
    .filter((file) => file.endsWith('.tsx') && !/\/[_+]/.test(file))
    .filter((file) => file.startsWith('/(office)/') === isInsideOffice)
    .map((file) => file.replace(/\/\([\w-]+\)|(\/index)?\.tsx$/g, '').replace(/\[\w+\]/g, 'abc'))
    .map((route) => route || '/');
}

const officeRoutes = listRoutes(true);
const signInRoutes = listRoutes(false);

describe('a link opened by a guard', () => {
  it.each([...SELLING_TABS, ...signInRoutes])('leads from %s to Scan', async (route) => {
    await renderApp({ signInAs: 'guard', route });

    expect(screen.getByRole('tab', { name: 'Scan' })).toBeSelected();
    expect(screen.queryByRole('tab', { name: /Sell|Tickets/ })).toBeNull();
  });

  it.each(
    officeRoutes.filter((route) => !GUARD_ROUTES.includes(route) && !SELLING_TABS.includes(route)),
  )('is refused for %s', async (route) => {
    const { t } = await renderApp({ signInAs: 'guard', route });

    expect(screen.getByText(t('common.states.notAllowed.title'))).toBeOnTheScreen();
  });

  it.each(GUARD_ROUTES)('opens %s', async (route) => {
    const { t, view } = await renderApp({ signInAs: 'guard', route });

    expect(view.getPathname()).toBe(route);
    expect(screen.queryByText(t('common.states.notAllowed.title'))).toBeNull();
  });
});

describe('a link opened by a clerk', () => {
  it.each(signInRoutes)('leads from %s to Sell', async (route) => {
    await renderApp({ signInAs: 'clerk', route });

    expect(screen.getByRole('tab', { name: 'Sell' })).toBeSelected();
  });

  it.each(ADMIN_ROUTES)('is refused for %s', async (route) => {
    const { t } = await renderApp({ signInAs: 'clerk', route });

    expect(screen.getByText(t('common.states.notAllowed.title'))).toBeOnTheScreen();
  });

  it.each(officeRoutes.filter((route) => !ADMIN_ROUTES.includes(route)))(
    'opens %s',
    async (route) => {
      const { t, view } = await renderApp({ signInAs: 'clerk', route });

      expect(view.getPathname()).toBe(route);
      expect(screen.queryByText(t('common.states.notAllowed.title'))).toBeNull();
    },
  );
});
