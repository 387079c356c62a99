import type { ReactElement } from 'react';

import { Banner, Button, Field, IconButton, Row } from '@/design-system';
import { useTranslation } from '@/i18n';
import type { LocalDatabase } from '@/local-db/local-database';
import { useDatabaseQuery } from '@/store/database-hooks';

import { MAX_LOGO_MEGABYTES, useLogoActions } from './use-logo-actions';

function queryCachedVersion(database: LocalDatabase): string | undefined {
  return database.metadata.get('logo')?.version;
}

export function LogoControls({ logoVersion }: { logoVersion: string | null }): ReactElement {
  const { t } = useTranslation();
  const { pendingAction, errorKey, pickLogo, removeLogo } = useLogoActions();
  const cachedVersion = useDatabaseQuery(['metadata'], queryCachedVersion);
  const hasLogo = logoVersion !== null;
  const isPending = pendingAction !== null;
  const limit = { megabytes: MAX_LOGO_MEGABYTES };
  return (
    <>
      <Field hint={t('office.logo.hint', limit)} error={errorKey ? t(errorKey, limit) : undefined}>
        <Row gap="sm">
          <Button
            variant="secondary"
            icon="image-plus"
            label={t(hasLogo ? 'office.logo.change' : 'office.logo.add')}
            isLoading={pendingAction === 'upload'}
            disabled={isPending}
            fills
            onPress={() => void pickLogo()}
          />
          {hasLogo && (
            <IconButton
              icon="delete-outline"
              label={t('office.logo.remove')}
              disabled={isPending}
              onPress={() => void removeLogo()}
            />
          )}
        </Row>
      </Field>
      {hasLogo && cachedVersion !== logoVersion && !isPending && (
        <Banner icon="cloud-sync-outline" message={t('office.logo.notDownloaded')} />
      )}
    </>
  );
}
