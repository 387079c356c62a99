import { z } from 'zod';

import { ROLES } from '@/domain/staff';

import type { FakeOffice, FakeStaff } from './fake-office';
import { HttpError, parseInput } from './http';
import type { Routes } from './route';

const invitationSchema = z.object({
  email: z.string().trim().pipe(z.email()),
  role: z.enum(ROLES),
});
const updateSchema = z.object({ role: z.enum(ROLES).nullish(), active: z.boolean().nullish() });

function getStatus({ active, hasSignedIn }: FakeStaff): 'invited' | 'active' | 'deactivated' {
  if (!active) return 'deactivated';
  return hasSignedIn ? 'active' : 'invited';
}

function getDetail(member: FakeStaff): object {
  const { uid, email, name, role, lastSyncAt } = member;
  return { uid, email, name, role, status: getStatus(member), lastSyncAt };
}

function getMember(office: FakeOffice, uid = ''): FakeStaff {
  const member = office.staff.get(uid);
  if (member === undefined) throw new HttpError(404, 'not_found');
  return member;
}

export const STAFF_ROUTES: Routes = {
  'GET /staff': ({ token }, { accounts }) =>
    [...accounts.getCaller(token, ['admin']).office.staff.values()].map(getDetail),

  'POST /staff': ({ body, token }, { accounts }) => {
    const { office } = accounts.getCaller(token, ['admin']);
    const invitation = parseInput(invitationSchema, body);
    if (office.findStaff(invitation.email)) throw new HttpError(409, 'staff_exists');
    return getDetail(office.addStaff(invitation));
  },

  'PATCH /staff/{uid}': ({ body, params, token }, { accounts }) => {
    const { office } = accounts.getCaller(token, ['admin']);
    const { role, active } = parseInput(updateSchema, body);
    const member = getMember(office, params.uid);
    const changes = { role: role ?? member.role, active: active ?? member.active };
    const hasAdmin = [...office.staff.values()]
      .map((other) => (other === member ? { ...member, ...changes } : other))
      .some((other) => other.role === 'admin' && getStatus(other) === 'active');
    if (!hasAdmin) throw new HttpError(409, 'last_admin');
    return getDetail(office.updateStaff(member, changes));
  },

  'POST /staff/{uid}/invitation': ({ params, token }, { accounts }) => {
    const member = getMember(accounts.getCaller(token, ['admin']).office, params.uid);
    if (getStatus(member) !== 'invited') throw new HttpError(409, 'staff_not_invited');
    return getDetail(member);
  },
};
