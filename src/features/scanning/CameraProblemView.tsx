import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ClockBanner } from '@/components/ClockBanner';
import { OfficeHeader } from '@/components/OfficeHeader';
import { TabScreen } from '@/components/TabScreen';
import { type Action, Button, ShortcutRow, StateView } from '@/design-system';
import { useTranslation } from '@/i18n';
import { useServices } from '@/store/app-context';

import type { CameraProblem } from './use-camera';
import { useHeadCount } from './use-head-count';

interface CameraProblemViewProps {
  problem: CameraProblem;
  onRequestAccess: () => void;
  onTypeCode: () => void;
}

/** Replaces the camera while it is not permitted or not working. */
export function CameraProblemView({
  problem,
  onRequestAccess,
  onTypeCode,
}: CameraProblemViewProps): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  const headCount = useHeadCount();

  const allowAction: Action = { label: t('scanning.camera.allow'), onPress: onRequestAccess };
  const settingsAction: Action = {
    label: t('common.actions.openSettings'),
    onPress: () => void system.openSettings('app'),
  };
  const mainAction = {
    undetermined: allowAction,
    denied: allowAction,
    blocked: settingsAction,
    unavailable: { label: t('common.actions.retry'), onPress: onRequestAccess },
  }[problem];
  const isFirstRequest = problem === 'undetermined';

  return (
    <TabScreen
      header={<OfficeHeader />}
      footer={
        <>
          <Button
            label={t('scanning.manualEntry.title')}
            icon="keyboard-outline"
            variant="secondary"
            onPress={onTypeCode}
          />
          <Button {...mainAction} />
        </>
      }
    >
      <ClockBanner />
      <StateView
        icon={isFirstRequest ? 'camera-outline' : 'camera-off-outline'}
        tone={isFirstRequest ? 'primary' : 'warning'}
        title={t(`scanning.camera.${problem}.title`)}
        message={t(`scanning.camera.${problem}.message`)}
        secondaryAction={problem === 'denied' ? settingsAction : undefined}
      />
      <ShortcutRow
        icon="account-multiple-outline"
        title={t('scanning.headCount', { count: headCount })}
        onPress={() => router.push('/scan-log')}
      />
    </TabScreen>
  );
}
