import { BUNDLED_CALENDAR_TABLE } from '@/domain/bikram-sambat';

import { buildOffice, createTestId } from '../factories';
import type { Backend } from './backends';
import {
  ACCOUNT_NAME,
  addStaff,
  ANY_INSTANT,
  createClient,
  createEmail,
  createOffice,
  createOfficeCode,
  createSignInBody,
  expectError,
  OFFICE_NAME,
  signIn,
} from './client';
import { Phone } from './phone';

export function describeAccountContract(getBackend: () => Backend): void {
  describe('sign-in', () => {
    it('gives a new account a token and no session', async () => {
      const email = createEmail();
      expect(await signIn(getBackend(), email)).toEqual({
        accountToken: expect.any(String),
        account: { email, name: ACCOUNT_NAME },
        memberships: [],
        session: null,
      });
    });

    it('accepts an ID token once, and only with its verifier', async () => {
      const client = createClient(getBackend());
      const body = createSignInBody(createEmail());
      const otherBody = { ...body, verifier: createTestId() };
      await expectError(client.post('/auth/google', otherBody), 401, 'invalid_id_token');
      await client.post('/auth/google', body);
      await expectError(client.post('/auth/google', body), 401, 'invalid_id_token');
    });

    it('starts the session of a single invitation, whatever the letter case', async () => {
      const admin = await createOffice(getBackend());
      const email = createEmail();
      const invitation = { email: email.toUpperCase(), role: 'guard' };
      await createClient(getBackend(), admin.token).post('/staff', invitation);
      expect((await signIn(getBackend(), email)).session).toMatchObject({
        officeSecret: admin.officeSecret,
        staff: { email, name: ACCOUNT_NAME, role: 'guard' },
        office: admin.office,
      });
    });

    it('lets an account with two memberships choose one of them', async () => {
      const email = createEmail();
      const { office } = await createOffice(getBackend(), email);
      await createOffice(getBackend(), email);
      const { accountToken, memberships, session } = await signIn(getBackend(), email);
      expect([memberships.length, session]).toEqual([2, null]);

      const client = createClient(getBackend(), accountToken);
      expect((await client.post('/auth/sessions', { officeId: office.id })).data.office).toEqual(
        office,
      );
      await expectError(
        client.post('/auth/sessions', { officeId: createTestId() }),
        404,
        'not_found',
      );
    });

    it('refuses an office route without a session token', async () => {
      const { accountToken } = await signIn(getBackend(), createEmail());
      for (const token of [undefined, 'unknown-token', accountToken]) {
        await expectError(createClient(getBackend(), token).get('/calendar'), 401, 'invalid_token');
      }
    });
  });

  describe('offices', () => {
    it('makes the creator its admin', async () => {
      const email = createEmail();
      const { token, staff, office } = await createOffice(getBackend(), email);
      const { id, code, revision } = office;
      expect(staff).toEqual({ uid: expect.any(String), email, name: ACCOUNT_NAME, role: 'admin' });
      expect(office).toEqual(
        buildOffice({ id, code, revision, name: OFFICE_NAME, createdAt: ANY_INSTANT }),
      );
      expect((await createClient(getBackend(), token).get('/me')).data).toEqual({
        account: { email, name: ACCOUNT_NAME },
        memberships: [{ officeId: id, officeName: OFFICE_NAME, officeCode: code, role: 'admin' }],
      });
    });

    it('refuses a code that is taken or malformed', async () => {
      const { code, name } = (await createOffice(getBackend())).office;
      const client = createClient(
        getBackend(),
        (await signIn(getBackend(), createEmail())).accountToken,
      );
      await expectError(client.post('/offices', { name, code }), 409, 'office_code_taken');
      await expectError(client.post('/offices', { name, code: 'AB' }), 422, 'invalid_request');
    });

    it('returns the same office when its creator repeats the request', async () => {
      const client = createClient(
        getBackend(),
        (await signIn(getBackend(), createEmail())).accountToken,
      );
      const body = { name: OFFICE_NAME, code: createOfficeCode() };
      const { office } = (await client.post('/offices', body)).data;
      expect((await client.post('/offices', body)).data.office).toEqual(office);
    });

    it('serves the calendar table that the app bundles', async () => {
      const client = createClient(getBackend(), (await createOffice(getBackend())).token);
      expect((await client.get('/calendar')).data).toEqual(BUNDLED_CALENDAR_TABLE);
    });
  });

  describe('installations', () => {
    it('numbers each installation once', async () => {
      const client = createClient(getBackend(), (await createOffice(getBackend())).token);
      const firstId = createTestId();
      const deviceShorts: string[] = [];
      for (const installationId of [firstId, createTestId(), firstId]) {
        deviceShorts.push(
          (await client.post('/installations', { installationId })).data.deviceShort,
        );
      }
      expect(deviceShorts).toEqual(['D01', 'D02', 'D01']);
    });

    it('lists their last sync, without their ids', async () => {
      const admin = await Phone.register(getBackend(), await createOffice(getBackend()));
      await admin.addStaffPhone('clerk');
      await admin.pull();
      const lastStaff = { lastStaffUid: expect.any(String), lastStaffName: ACCOUNT_NAME };
      expect((await admin.client.get('/installations')).data).toEqual([
        { deviceShort: 'D01', lastSyncAt: ANY_INSTANT, ...lastStaff },
        { deviceShort: 'D02', lastSyncAt: null, ...lastStaff },
      ]);
    });
  });

  describe('staff', () => {
    it('lists an invitation under its e-mail address, once', async () => {
      const client = createClient(getBackend(), (await createOffice(getBackend())).token);
      const invitation = { email: createEmail(), role: 'clerk' };
      const { uid } = (await client.post('/staff', invitation)).data;
      const expected = {
        ...invitation,
        uid,
        name: invitation.email,
        status: 'invited',
        lastSyncAt: null,
      };
      expect((await client.get('/staff')).data).toEqual([expect.anything(), expected]);
      expect((await client.post(`/staff/${uid}/invitation`)).data).toEqual(expected);
      await expectError(client.post('/staff', invitation), 409, 'staff_exists');
    });

    it("applies a role change and a deactivation to the member's next request", async () => {
      const admin = await createOffice(getBackend());
      const { token, staff } = await addStaff(getBackend(), admin, 'admin');
      const adminClient = createClient(getBackend(), admin.token);
      const client = createClient(getBackend(), token);

      await adminClient.patch(`/staff/${staff.uid}`, { role: 'clerk' });
      await expectError(client.get('/staff'), 403, 'role_not_allowed');
      await adminClient.patch(`/staff/${staff.uid}`, { active: false });
      await expectError(client.get('/calendar'), 403, 'staff_deactivated');
    });

    it('keeps one active admin who has signed in', async () => {
      const { token, staff } = await createOffice(getBackend());
      const client = createClient(getBackend(), token);
      await client.post('/staff', { email: createEmail(), role: 'admin' });
      await expectError(client.patch(`/staff/${staff.uid}`, { role: 'clerk' }), 409, 'last_admin');
    });

    it("does not find another office's staff", async () => {
      const { staff } = await createOffice(getBackend());
      const client = createClient(getBackend(), (await createOffice(getBackend())).token);
      await expectError(client.patch(`/staff/${staff.uid}`, { active: false }), 404, 'not_found');
    });
  });
}
