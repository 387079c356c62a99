import type { ReactElement } from 'react';

import { Banner } from '@/design-system';
import { useTranslation } from '@/i18n';
import { useServices } from '@/store/app-context';
import { useClockState } from '@/store/time-hooks';

/** Appears only while the phone's clock is wrong. */
export function ClockBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { system } = useServices();
  const clockState = useClockState();
  if (clockState === 'correct') return null;
  return (
    <Banner
      icon="clock-alert-outline"
      tone={clockState === 'wrong_date' ? 'danger' : 'warning'}
      message={t(`home.clock.${clockState}`)}
      action={{
        label: t('home.clock.openSettings'),
        onPress: () => void system.openSettings('date'),
      }}
    />
  );
}
