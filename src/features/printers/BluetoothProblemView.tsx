import type { ReactElement } from 'react';

import { type Action, type IconName, StateView } from '@/design-system';
import { useTranslation } from '@/i18n';
import { useServices } from '@/store/app-context';

import type { BluetoothProblem } from './use-bluetooth-access';

const PROBLEM_ICONS: Record<BluetoothProblem, IconName> = {
  unsupported: 'cellphone-off',
  off: 'bluetooth-off',
  denied: 'bluetooth-connect',
  blocked: 'lock-outline',
  error: 'alert-circle-outline',
};

interface BluetoothProblemViewProps {
  problem: BluetoothProblem;
  onRequestAccess: () => void;
}

export function BluetoothProblemView({
  problem,
  onRequestAccess,
}: BluetoothProblemViewProps): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  const actions: Partial<Record<BluetoothProblem, Action>> = {
    off: {
      label: t('printers.pairing.turnOn'),
      onPress: () => void system.openSettings('bluetooth'),
    },
    denied: { label: t('printers.pairing.allow'), onPress: onRequestAccess },
    blocked: {
      label: t('common.actions.openSettings'),
      onPress: () => void system.openSettings('app'),
    },
    error: { label: t('common.actions.retry'), onPress: onRequestAccess },
  };

  return (
    <StateView
      icon={PROBLEM_ICONS[problem]}
      tone="warning"
      title={t(`printers.bluetoothProblems.${problem}.title`)}
      message={t(`printers.bluetoothProblems.${problem}.message`)}
      action={actions[problem]}
    />
  );
}
