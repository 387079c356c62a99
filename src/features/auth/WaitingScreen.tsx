import type { ReactElement } from 'react';

import { goBack } from '@/components/navigation';
import { Button, Screen, StateView } from '@/design-system';
import { useTranslation } from '@/i18n';
import { createSession, fetchMemberships } from '@/services/api/accounts-api';
import type { ApiClient } from '@/services/api/api-client';
import { useApp, useSessionState } from '@/store/app-context';
import { startSession } from '@/store/start-session';
import { showToast } from '@/store/toast.store';

import { useAccountRequest } from './use-account-request';

export function WaitingScreen(): ReactElement {
  const { t } = useTranslation();
  const app = useApp();
  const account = useSessionState((state) => state.account);
  const { isPending, runRequest } = useAccountRequest();

  async function enterNewOffice(api: ApiClient): Promise<void> {
    const knownOfficeIds = new Set(account?.memberships.map(({ officeId }) => officeId));
    const memberships = await fetchMemberships(api);
    const invitation = memberships.find(({ officeId }) => !knownOfficeIds.has(officeId));
    if (invitation) await startSession(app, await createSession(api, invitation.officeId));
    else showToast({ tone: 'info', message: t('auth.waiting.notYet') });
  }

  return (
    <Screen
      onBack={goBack}
      footer={
        <Button
          icon="refresh"
          label={t('auth.waiting.check')}
          isLoading={isPending}
          onPress={() => void runRequest(enterNewOffice)}
        />
      }
    >
      <StateView
        icon="email-outline"
        tone="info"
        title={t('auth.waiting.title')}
        message={t('auth.waiting.message', { email: account?.email ?? '' })}
      />
    </Screen>
  );
}
