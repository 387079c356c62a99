import { create } from 'zustand';

import { getErrorMessageKey } from '@/components/error-messages';
import type { TranslationKey } from '@/i18n';
import { signInWithGoogle } from '@/services/api/accounts-api';
import { ApiError } from '@/services/api/api-client';
import type { AppContainer } from '@/store/app-context';
import { createSignInClient, startSession } from '@/store/start-session';

import { type CallbackParameters, consumeVerifier, openGoogleSignIn } from './google-sign-in';

interface SignInState {
  isBrowserOpen: boolean;
  isVerifying: boolean;
  errorKey: TranslationKey | null;
}

export const useSignInStore = create<SignInState>(() => ({
  isBrowserOpen: false,
  isVerifying: false,
  errorKey: null,
}));

export async function startSignIn(app: AppContainer): Promise<void> {
  // A second request would replace the stored `state` that the open browser's reply must match.
  if (useSignInStore.getState().isBrowserOpen) return;
  useSignInStore.setState({ isBrowserOpen: true, errorKey: null });
  try {
    const parameters = await openGoogleSignIn(app.services);
    if (parameters !== null) await completeSignIn(app, parameters);
  } catch {
    useSignInStore.setState({ errorKey: 'auth.errors.browser' });
  } finally {
    useSignInStore.setState({ isBrowserOpen: false });
  }
}

/** The browser's result and the callback route may both deliver one reply; the first one counts. */
export async function completeSignIn(
  app: AppContainer,
  { id_token: idToken, state }: CallbackParameters,
): Promise<void> {
  if (useSignInStore.getState().isVerifying) return;
  useSignInStore.setState({ isVerifying: true });
  try {
    const verifier = await consumeVerifier(app.services, state);
    if (verifier === null || idToken === undefined) {
      useSignInStore.setState(({ errorKey }) => ({
        errorKey: errorKey ?? 'auth.errors.incomplete',
      }));
      return;
    }
    const api = createSignInClient(app.services);
    const { session, accountToken, account, memberships } = await signInWithGoogle(api, {
      idToken,
      verifier,
    });
    if (session !== null) await startSession(app, session);
    else app.sessionStore.getState().setAccount({ token: accountToken, ...account, memberships });
  } catch (error) {
    useSignInStore.setState({ errorKey: getSignInErrorKey(error) });
  } finally {
    useSignInStore.setState({ isVerifying: false });
  }
}

function getSignInErrorKey(error: unknown): TranslationKey {
  if (!(error instanceof ApiError)) return getErrorMessageKey(error);
  if (error.failure === 'unreachable') return 'auth.errors.offline';
  if (error.failure === 'email_not_verified') return 'auth.errors.emailNotVerified';
  return error.isRefusal ? 'auth.errors.incomplete' : getErrorMessageKey(error);
}
