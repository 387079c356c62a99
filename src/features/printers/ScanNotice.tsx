import type { ReactElement } from 'react';

import { Banner, SkeletonList, Text } from '@/design-system';
import { useTranslation } from '@/i18n';
import { useServices } from '@/store/app-context';

import type { DeviceScan } from './use-device-scan';

const SETTINGS_PAGES = { blocked: 'app', location_off: 'location' } as const;

interface ScanNoticeProps {
  state: DeviceScan['state'];
  hasFoundDevices: boolean;
}

export function ScanNotice({ state, hasFoundDevices }: ScanNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { system } = useServices();

  if (state === 'scanning') return <SkeletonList rowCount={1} />;
  if (state === 'idle' || (state === 'finished' && hasFoundDevices)) {
    return <Text color="muted">{t('printers.pairing.scanHint')}</Text>;
  }

  const problem = state === 'finished' ? 'nothing_found' : state;
  const settingsPage =
    state === 'blocked' || state === 'location_off' ? SETTINGS_PAGES[state] : null;
  return (
    <Banner
      tone="warning"
      title={t(`printers.scanProblems.${problem}.title`)}
      message={t(`printers.scanProblems.${problem}.message`)}
      action={
        settingsPage
          ? {
              label: t('common.actions.openSettings'),
              onPress: () => void system.openSettings(settingsPage),
            }
          : undefined
      }
    />
  );
}
