import { createStore, type StoreApi } from 'zustand/vanilla';

import { type Role, ROLES } from '@/domain/staff';
import { parseObject } from '@/local-db/json-store';
import { isString, matchObject, matchOneOf } from '@/local-db/shape-check';
import type { Membership } from '@/services/api/accounts-api';
import type { SecretStore } from '@/services/services';

const SESSION_KEY = 'session';

export interface SignedInStaff {
  uid: string;
  name: string;
  email: string;
  role: Role;
}

export interface Session {
  /** Distinguishes sign-ins, so that a late reply to one cannot end or change the next. */
  id: string;
  token: string;
  officeId: string;
  officeCode: string;
  officeSecret: string;
  installationId: string;
  deviceShort: string;
  staff: SignedInStaff;
}

const isSession = matchObject({
  id: isString,
  token: isString,
  officeId: isString,
  officeCode: isString,
  officeSecret: isString,
  installationId: isString,
  deviceShort: isString,
  staff: matchObject({
    uid: isString,
    name: isString,
    email: isString,
    role: matchOneOf(...ROLES),
  }),
});

/** A verified Google account that has not entered an office yet. */
export interface Account {
  token: string;
  email: string;
  memberships: Membership[];
}

export type SignOutReason = 'requested' | 'deactivated' | 'expired';

export interface SessionState {
  /** False until the stored session has been read. */
  isRestored: boolean;
  session: Session | null;
  account: Account | null;
  signOutReason: SignOutReason | null;
  setAccount: (account: Account | null) => void;
  restoreSession: () => Promise<void>;
  saveSession: (session: Session) => Promise<void>;
  /** Clears the token and the office secret. The office's records stay on the phone. */
  endSession: (reason: SignOutReason) => Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(
  secrets: SecretStore,
  hasInstallation: (officeId: string) => boolean,
): SessionStore {
  return createStore<SessionState>((set) => ({
    isRestored: false,
    session: null,
    account: null,
    signOutReason: null,
    setAccount: (account) => set({ account, signOutReason: null }),
    async restoreSession() {
      // A keystore that lost its key rejects the read; signing in again replaces the value.
      const text = await secrets.getSecret(SESSION_KEY).catch(() => null);
      const session = parseObject<Session>(text ?? undefined, isSession);
      // A session that outlived its bill counters would repeat their numbers.
      const isUsable = session !== undefined && hasInstallation(session.officeId);
      set({ isRestored: true, session: isUsable ? session : null });
    },
    async saveSession(session) {
      set({ session, account: null, signOutReason: null });
      await secrets.setSecret(SESSION_KEY, JSON.stringify(session));
    },
    async endSession(signOutReason) {
      set({ session: null, account: null, signOutReason });
      await secrets.deleteSecret(SESSION_KEY);
    },
  }));
}
