import { z } from 'zod';

import { padDigits } from '@/domain/digits';

import { buildOffice, createTestId } from '../factories';
import type { Account, Caller } from './accounts';
import { FakeOffice } from './fake-office';
import { HttpError, parseInput } from './http';
import { nameSchema } from './record-schemas';
import type { ApiState, Routes } from './route';

const signInSchema = z.object({ idToken: z.string(), verifier: z.string().min(16).max(256) });
const officeSchema = z.object({ name: nameSchema, code: z.string().regex(/^[A-Z0-9]{4,8}$/) });

function listMemberships({ offices }: ApiState, { email }: Account): Caller[] {
  return offices
    .flatMap((office) => {
      const staff = office.findStaff(email);
      return staff?.active ? [{ office, staff }] : [];
    })
    .sort((first, second) => first.office.getRow().name.localeCompare(second.office.getRow().name));
}

function getAccountOverview(state: ApiState, account: Account): object {
  const memberships = listMemberships(state, account).map(({ office, staff }) => {
    const { id: officeId, name: officeName, code: officeCode } = office.getRow();
    return { officeId, officeName, officeCode, role: staff.role };
  });
  return { account, memberships };
}

export const ACCOUNT_ROUTES: Routes = {
  'GET /health': () => ({ status: 'ok' }),

  'POST /auth/google': ({ body }, state) => {
    const { idToken, verifier } = parseInput(signInSchema, body);
    const account = state.accounts.verifyIdToken(idToken, verifier);
    const [membership, ...otherMemberships] = listMemberships(state, account);
    const hasSingleMembership = membership !== undefined && otherMemberships.length === 0;
    return {
      ...getAccountOverview(state, account),
      accountToken: state.accounts.issueToken({ kind: 'account', ...account }),
      session: hasSingleMembership ? state.accounts.startSession(membership, account.name) : null,
    };
  },

  'POST /auth/sessions': ({ body, token }, state) => {
    const account = state.accounts.getAccountOfAccountToken(token);
    const { officeId } = parseInput(z.object({ officeId: z.guid() }), body);
    const membership = listMemberships(state, account).find(({ office }) => office.id === officeId);
    if (membership === undefined) throw new HttpError(404, 'not_found');
    return state.accounts.startSession(membership, account.name);
  },

  'GET /me': ({ token }, state) => getAccountOverview(state, state.accounts.getAccount(token)),

  'POST /offices': ({ body, token }, { accounts, offices, clock }) => {
    const account = accounts.getAccountOfAccountToken(token);
    const { name, code } = parseInput(officeSchema, body);
    let office = offices.find((candidate) => candidate.getRow().code === code);
    if (office === undefined) {
      const createdAt = clock.getNow().toISOString();
      office = new FakeOffice(
        buildOffice({ id: createTestId(), name, code, createdAt }),
        createTestId(),
      );
      office.addStaff({ ...account, role: 'admin' });
      offices.push(office);
    }
    // A repeat by the office's admin succeeds, since the first response may have been lost.
    const staff = office.findStaff(account.email);
    if (staff?.role !== 'admin' || !staff.active || office.getRow().name !== name) {
      throw new HttpError(409, 'office_code_taken');
    }
    return accounts.startSession({ office, staff });
  },

  'POST /installations': ({ body, token }, { accounts }) => {
    const { office, staff } = accounts.getCaller(token);
    const { installationId } = parseInput(z.object({ installationId: z.guid() }), body);
    const installation = office.installations.get(installationId) ?? {
      deviceShort: `D${padDigits(office.installations.size + 1, 2)}`,
      signedInUids: new Set<string>(),
      lastSyncAt: null,
    };
    installation.signedInUids.add(staff.uid);
    office.installations.set(installationId, { ...installation, lastStaff: staff });
    return { deviceShort: installation.deviceShort, epoch: office.epoch };
  },

  'GET /installations': ({ token }, { accounts }) => {
    const { office } = accounts.getCaller(token, ['admin', 'clerk']);
    return [...office.installations.values()].map(({ deviceShort, lastSyncAt, lastStaff }) => ({
      deviceShort,
      lastSyncAt,
      lastStaffUid: lastStaff.uid,
      lastStaffName: lastStaff.name,
    }));
  },

  'GET /calendar': ({ token }, { accounts, calendarTable }) => {
    accounts.getCaller(token);
    return calendarTable;
  },
};
