import { LIMITS } from '@/domain/limits';
import type { ImportPreview, ImportRow } from '@/services/api/member-import-api';
import { buildCustomer } from '@test/factories';
import { advanceTime, fireEvent, press, renderApp, screen } from '@test/render-app';

const SITA_ROW: ImportRow = {
  sheetName: null,
  rowNumber: 2,
  name: 'Sita Chaudhary',
  memberNo: '214',
  ward: null,
  phone: null,
  address: null,
  fault: null,
};
const FAULTY_ROW: ImportRow = {
  ...SITA_ROW,
  rowNumber: 3,
  name: 'Ram Mahato',
  fault: { cause: 'rounded_number', column: 'phone', value: '9.8E+09', otherRowNumber: null },
};
const PREVIEW: ImportPreview = {
  new: { count: 1, rows: [SITA_ROW] },
  existing: { count: 0, rows: [] },
  faulty: { count: 1, rows: [FAULTY_ROW] },
  ignoredHeaders: [],
  ignoredSheetNames: [],
};

async function renderImport({ sizeBytes = 100, isOnline = true } = {}) {
  const app = await renderApp({ signInAs: 'admin', route: '/member-import', isOnline });
  app.device.state.pickedFile = {
    name: 'members.csv',
    sizeBytes,
    appendTo: (formData, fieldName) => formData.append(fieldName, 'content'),
  };
  app.api.setRoute('POST /member-imports/preview', () => PREVIEW);
  app.api.setRoute('POST /member-imports', () => {
    app.office.putEntity('customer', buildCustomer({ name: SITA_ROW.name }));
    return { addedCount: 1, existingCount: 0, faultyCount: 1 };
  });
  const countRequests = (path: string): number =>
    app.api.requests.filter((request) => request.path === path).length;
  return { ...app, countRequests };
}

it('previews faulty rows with their number and cause before it saves anything', async () => {
  const { countRequests } = await renderImport();

  await press('Choose a file');

  expect(screen.getByText('Row 3')).toBeOnTheScreen();
  expect(screen.getByText(/^Phone was cut short to 9.8E\+09/)).toBeOnTheScreen();
  expect(countRequests('/member-imports')).toBe(0);
});

it('imports once on a double tap, and then pulls the new members', async () => {
  const { countRequests, database } = await renderImport();
  await press('Choose a file');

  fireEvent.press(screen.getByRole('button', { name: 'Add 1 member' }));
  await press('Add 1 member');
  await advanceTime(100);

  expect(screen.getByText('1 member added')).toBeOnTheScreen();
  expect(countRequests('/member-imports')).toBe(1);
  expect(database.customers.list()).toHaveLength(1);
});

it('keeps the preview when the import fails', async () => {
  const { api, t } = await renderImport();
  await press('Choose a file');
  api.setFault({ type: 'no_connection', path: '/member-imports' });

  await press('Add 1 member');

  expect(screen.getByText(t('common.errors.unreachable'))).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add 1 member' })).toBeEnabled();
});

it('refuses an oversized file without uploading it', async () => {
  const { countRequests } = await renderImport({ sizeBytes: LIMITS.importFileBytes + 1 });

  await press('Choose a file');

  expect(screen.getByText(/under 8 MB/)).toBeOnTheScreen();
  expect(countRequests('/member-imports/preview')).toBe(0);
});

it('retries the same file after the connection returns', async () => {
  const { api } = await renderImport();
  api.setFault({ type: 'no_connection', path: '/member-imports/preview', requestCount: 1 });
  await press('Choose a file');

  await press('Retry');

  expect(screen.getByText('Row 3')).toBeOnTheScreen();
});

it('says that it needs the internet', async () => {
  const { t } = await renderImport({ isOnline: false });

  expect(screen.getByText(t('common.states.offline.message'))).toBeOnTheScreen();
});

it('shares the template in the language of the app', async () => {
  const { api, device } = await renderImport();
  api.setRoute('GET /member-imports/template', ({ query }) => Buffer.from(query.language ?? ''));

  await press('Share the template');

  expect(device.state.sharedFiles).toMatchObject([
    { name: 'member-register.xlsx', bytes: Uint8Array.from(Buffer.from('en')) },
  ]);
});
