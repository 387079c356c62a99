import { buildProduct } from '@test/factories';
import { HttpError } from '@test/fake-api/http';
import { buildLogoPng } from '@test/paper-samples';
import {
  act,
  advanceTime,
  fillFields,
  press,
  renderApp,
  type RenderAppOptions,
  screen,
} from '@test/render-app';
import { signInThroughBrowser } from '@test/sign-in';
import { createTestOffice } from '@test/test-office';

describe('the office profile', () => {
  async function openProfile(options: RenderAppOptions = {}) {
    const app = await renderApp({ signInAs: 'admin', route: '/office-profile', ...options });
    const { api, office, device } = app;
    const setLogoVersion = (logoVersion: string | null) =>
      office.putEntity('office', { ...office.getRow(), logoVersion });
    api.setRoute('PUT /office/logo', () => setLogoVersion('v1'));
    api.setRoute('DELETE /office/logo', () => setLogoVersion(null));
    api.setRoute('GET /office/logo', buildLogoPng);
    const file = { name: 'logo.png', sizeBytes: 1_000, appendTo: jest.fn() };
    device.state.pickedFile = file;
    return { ...app, file };
  }

  it('previews the bill header as it is typed', async () => {
    await openProfile();

    await fillFields({ Address: 'Sauraha', PAN: '301234567' });

    expect(screen.getByText('Sauraha')).toBeOnTheScreen();
    expect(screen.getByText(/PAN\s301234567/)).toBeOnTheScreen();
  });

  it('saves offline, and later sends only the changed field', async () => {
    const { device, office } = await openProfile({ isOnline: false });

    await fillFields({ Phone: ' 056-580999 ' });
    await press('Save');
    act(() => device.network.setOnline(true));
    await advanceTime(1_000);

    expect(office.listRecords('edit')[0]?.changes).toEqual({ phone: '056-580999' });
  });

  it('caches an uploaded logo, and removes it after a confirmation', async () => {
    const { database } = await openProfile();

    await press('Add logo');
    expect(database.metadata.get('logo')?.version).toBe('v1');

    await press('Remove logo');
    await press('Remove');
    expect(screen.getByRole('button', { name: 'Add logo' })).toBeOnTheScreen();
  });

  it('says that the logo needs the internet', async () => {
    const { t } = await openProfile({ isOnline: false });

    await press('Add logo');

    expect(screen.getByText(t('office.logo.errors.offline'))).toBeOnTheScreen();
  });

  it('refuses a file over 5 MB without sending it', async () => {
    const { file } = await openProfile();
    file.sizeBytes = 5 * 1024 ** 2 + 1;

    await press('Add logo');

    expect(screen.getByText(/This file is over 5 MB/)).toBeOnTheScreen();
    expect(file.appendTo).not.toHaveBeenCalled();
  });

  it.each([
    [413, 'body_too_large', /over 5 MB/],
    [422, 'image_too_large', /picture is too big/],
    [422, 'invalid_image', /Choose a PNG, JPEG or WebP/],
  ])('explains a %d %s refusal of the logo', async (status, code, expectedText) => {
    const { api } = await openProfile();
    api.setRoute('PUT /office/logo', () => {
      throw new HttpError(status, code);
    });

    await press('Add logo');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the setup checklist', () => {
  const noPrinter = { printerType: 'none' } as const;

  it('shows every step while the price list is empty, with finished ones ticked', async () => {
    await renderApp({ signInAs: 'admin', settings: noPrinter });

    expect(screen.getByText('1 of 3 done')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Invite staff/ })).toHaveTextContent(/Done/);
  });

  it('shrinks to the next step once a product arrives', async () => {
    const { office } = await renderApp({ signInAs: 'admin', settings: noPrinter });

    office.putEntity('product', buildProduct());
    await advanceTime(1_000);

    expect(screen.getByRole('button', { name: /Pair a printer/ })).toBeOnTheScreen();
    expect(screen.queryByText('Invite staff')).toBeNull();
  });

  it('is absent once every step is done', async () => {
    const testOffice = createTestOffice();
    testOffice.office.putEntity('product', buildProduct());

    await renderApp({ signInAs: 'admin', testOffice });

    expect(screen.queryByLabelText('Hide the setup steps')).toBeNull();
  });

  it("is absent until the phone's first sync has finished", async () => {
    const { device, testOffice, view } = await renderApp({ signInAs: null });
    testOffice.api.setFault({ type: 'api_error', status: 500, path: '/sync/pull' });

    await signInThroughBrowser(device, testOffice.staff.admin.email);

    expect(view.getPathname()).toBe('/');
    expect(screen.queryByLabelText('Hide the setup steps')).toBeNull();
  });

  it('is absent for a clerk', async () => {
    await renderApp({ signInAs: 'clerk', settings: noPrinter });

    expect(screen.queryByLabelText('Hide the setup steps')).toBeNull();
  });

  it('stays dismissed after a restart', async () => {
    const { device, testOffice, view } = await renderApp({ signInAs: 'admin' });
    await press('Hide the setup steps');
    view.unmount();

    await renderApp({ signInAs: null, device, testOffice });

    expect(screen.getByRole('tab', { name: 'Sell' })).toBeSelected();
    expect(screen.queryByLabelText('Hide the setup steps')).toBeNull();
  });
});
