import { useRef, useState } from 'react';

import { showErrorToast } from '@/components/error-messages';
import { useTranslation } from '@/i18n';
import { type ApiClient, ApiError } from '@/services/api/api-client';
import { useApp } from '@/store/app-context';
import { createSignInClient } from '@/store/start-session';

interface AccountRequest {
  isPending: boolean;
  runRequest: (request: (api: ApiClient) => Promise<void>) => Promise<void>;
}

/** Runs requests with the account's token. A refusal returns to sign-in; other failures show a toast. */
export function useAccountRequest(): AccountRequest {
  const { t } = useTranslation();
  const { services, sessionStore } = useApp();
  const [isPending, setIsPending] = useState(false);
  // Both taps of a double tap can run before `isPending` is rendered.
  const isRequestActive = useRef(false);

  async function runRequest(request: (api: ApiClient) => Promise<void>): Promise<void> {
    const { account, endSession } = sessionStore.getState();
    if (isRequestActive.current || account === null) return;
    isRequestActive.current = true;
    setIsPending(true);
    try {
      await request(createSignInClient(services, account.token));
    } catch (error) {
      if (error instanceof ApiError && error.isRefusal) await endSession('expired');
      else showErrorToast(t, error);
    } finally {
      isRequestActive.current = false;
      setIsPending(false);
    }
  }

  return { isPending, runRequest };
}
