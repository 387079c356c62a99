import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { useApp } from '@/store/app-context';

import { completeSignIn } from './sign-in.store';

/** Android may report the browser as dismissed and deliver Google's reply as this link instead. */
export function AuthCallbackScreen(): null {
  const app = useApp();
  const { id_token: idToken, state } = useLocalSearchParams<{
    id_token?: string;
    state?: string;
  }>();

  useEffect(() => {
    void completeSignIn(app, { id_token: idToken, state });
    router.dismissTo('/sign-in');
  }, [app, idToken, state]);

  return null;
}
