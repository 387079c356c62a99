import { router } from 'expo-router';
import type { ReactElement } from 'react';

import {
  Button,
  GradientHeader,
  ListGroup,
  ListRow,
  Screen,
  SectionHeader,
  Spacer,
  StateView,
} from '@/design-system';
import { useTranslation } from '@/i18n';
import { createSession } from '@/services/api/accounts-api';
import { useApp, useSessionState } from '@/store/app-context';
import { startSession } from '@/store/start-session';

import { useAccountRequest } from './use-account-request';

/** Follows sign-in when the account has no office, or several. */
export function ChooseOfficeScreen(): ReactElement {
  const { t } = useTranslation();
  const app = useApp();
  const account = useSessionState((state) => state.account);
  const setAccount = useSessionState((state) => state.setAccount);
  const { isPending, runRequest } = useAccountRequest();
  const memberships = account?.memberships ?? [];

  function enterOffice(officeId: string): void {
    void runRequest(async (api) => startSession(app, await createSession(api, officeId)));
  }

  return (
    <Screen
      header={<GradientHeader title={t('auth.choose.title')} subtitle={account?.email} />}
      footer={
        <Button
          variant="ghost"
          label={t('auth.choose.otherAccount')}
          onPress={() => setAccount(null)}
        />
      }
    >
      {memberships.length === 0 ? (
        <StateView
          icon="forest-outline"
          title={t('auth.choose.noOfficeTitle')}
          message={t('auth.choose.noOfficeMessage')}
        />
      ) : (
        <>
          <SectionHeader title={t('auth.choose.offices')} />
          <ListGroup>
            {memberships.map(({ officeId, officeName, officeCode, role }) => (
              <ListRow
                key={officeId}
                icon="forest-outline"
                title={officeName}
                subtitle={`${officeCode} · ${t(`common.roles.${role}`)}`}
                disabled={isPending}
                onPress={() => enterOffice(officeId)}
              />
            ))}
          </ListGroup>
          <Spacer />
        </>
      )}
      <ListGroup>
        <ListRow
          icon="office-building-outline"
          title={t('auth.create.title')}
          subtitle={t('auth.choose.createHint')}
          onPress={() => router.push('/create-office')}
        />
        <ListRow
          icon="email-outline"
          tone="info"
          title={t('auth.choose.wait')}
          subtitle={t('auth.choose.waitHint')}
          onPress={() => router.push('/waiting')}
        />
      </ListGroup>
    </Screen>
  );
}
