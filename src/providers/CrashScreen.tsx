import { type ErrorBoundaryProps, SplashScreen } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { Button, Screen, StateView } from '@/design-system';
import { useTranslation } from '@/i18n';
import { NewerFormatError } from '@/local-db/format-migrations';

/** Replaces the screens after a render error. Records are stored as they are made, so none is lost. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const cause = error instanceof NewerFormatError ? 'outdated' : 'unexpected';

  useEffect(() => void SplashScreen.hideAsync(), []);

  return (
    <Screen
      footer={
        <Button icon="refresh" label={t('home.crash.restart')} onPress={() => void retry()} />
      }
    >
      <StateView
        icon="leaf"
        tone="warning"
        title={t(`home.crash.${cause}.title`)}
        message={t(`home.crash.${cause}.message`)}
      />
    </Screen>
  );
}
