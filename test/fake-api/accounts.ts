import { createHash } from 'node:crypto';

import { z } from 'zod';

import { MILLISECONDS_PER_DAY } from '@/domain/business-date';
import type { Office } from '@/domain/catalog';
import { ROLES, type Role } from '@/domain/staff';
import type { Clock } from '@/services/services';

import { createTestId } from '../factories';
import type { FakeOffice, FakeStaff } from './fake-office';
import { HttpError } from './http';

export interface Account {
  email: string;
  name: string;
}

export interface Caller {
  office: FakeOffice;
  staff: FakeStaff;
}

export interface FakeSession {
  token: string;
  officeSecret: string;
  staff: Account & { uid: string; role: Role };
  office: Office;
}

type TokenClaims = ({ kind: 'account' } & Account) | ({ kind: 'session' } & Caller);

const ID_TOKEN_PREFIX = 'dev.';
const LIFETIME_MILLISECONDS = { account: 3_600_000, session: 90 * MILLISECONDS_PER_DAY };
const idTokenSchema = z.object({ email: z.string(), name: z.string(), nonce: z.string() });

export function deriveNonce(verifier: string): string {
  return createHash('sha256').update(verifier).digest('base64url');
}

function decodeIdToken(idToken: string): z.infer<typeof idTokenSchema> | null {
  if (!idToken.startsWith(ID_TOKEN_PREFIX)) return null;
  try {
    const json = Buffer.from(idToken.slice(ID_TOKEN_PREFIX.length), 'base64url').toString();
    return idTokenSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

/** Issues and checks tokens. */
export class Accounts {
  private readonly tokens = new Map<string, TokenClaims & { issuedAt: number }>();
  private readonly usedNonces = new Set<string>();

  constructor(private readonly clock: Clock) {}

  verifyIdToken(idToken: string, verifier: string): Account {
    const claims = decodeIdToken(idToken);
    if (claims?.nonce !== deriveNonce(verifier) || this.usedNonces.has(claims.nonce)) {
      throw new HttpError(401, 'invalid_id_token');
    }
    this.usedNonces.add(claims.nonce);
    return { email: claims.email.toLowerCase(), name: claims.name };
  }

  issueToken(claims: TokenClaims): string {
    const token = `${claims.kind}.${createTestId()}`;
    this.tokens.set(token, { ...claims, issuedAt: this.clock.getNow().getTime() });
    return token;
  }

  startSession({ office, staff }: Caller, name: string = staff.name): FakeSession {
    if (staff.name !== name) office.updateStaff(staff, { name });
    staff.hasSignedIn = true;
    return {
      token: this.issueToken({ kind: 'session', office, staff }),
      officeSecret: office.secret,
      staff: { uid: staff.uid, name, email: staff.email, role: staff.role },
      office: office.getRow(),
    };
  }

  /** Returns a new token when `token` is at least a day old. */
  renewToken(token: string | null): string | null {
    const claims = this.getClaims(token);
    const age = this.clock.getNow().getTime() - claims.issuedAt;
    return age >= MILLISECONDS_PER_DAY ? this.issueToken(claims) : null;
  }

  revokeTokens(): void {
    this.tokens.clear();
  }

  getCaller(token: string | null, roles: readonly Role[] = ROLES): Caller {
    const claims = this.getClaims(token);
    if (claims.kind !== 'session') throw new HttpError(401, 'invalid_token');
    if (!claims.staff.active) throw new HttpError(403, 'staff_deactivated');
    if (!roles.includes(claims.staff.role)) throw new HttpError(403, 'role_not_allowed');
    return { office: claims.office, staff: claims.staff };
  }

  /** Accepts either kind of token. */
  getAccount(token: string | null): Account {
    const claims = this.getClaims(token);
    const { email, name } = claims.kind === 'account' ? claims : this.getCaller(token).staff;
    return { email, name };
  }

  getAccountOfAccountToken(token: string | null): Account {
    if (this.getClaims(token).kind !== 'account') throw new HttpError(401, 'invalid_token');
    return this.getAccount(token);
  }

  private getClaims(token: string | null): TokenClaims & { issuedAt: number } {
    const claims = this.tokens.get(token ?? '');
    const now = this.clock.getNow().getTime();
    if (claims === undefined || now - claims.issuedAt >= LIFETIME_MILLISECONDS[claims.kind]) {
      throw new HttpError(401, 'invalid_token');
    }
    return claims;
  }
}
