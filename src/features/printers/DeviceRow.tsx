import type { ReactElement } from 'react';

import { Badge, ListRow, Text } from '@/design-system';
import { useTranslation } from '@/i18n';
import { isLikelyPrinter } from '@/printing/printers/sort-devices';
import type { BluetoothDevice } from '@/services/bluetooth-transport';
import { useSettings } from '@/store/app-context';

import type { DevicePairing } from './use-device-pairing';

interface DeviceRowProps {
  device: BluetoothDevice;
  pairing: DevicePairing;
  onPress: (device: BluetoothDevice) => void;
}

/** The address tells two printers of one model apart; their self-test pages print it. */
export function DeviceRow({ device, pairing, onPress }: DeviceRowProps): ReactElement {
  const { t } = useTranslation();
  const { address, name } = device;
  const isInUse = useSettings(
    ({ printerType, printerAddress }) => printerType === 'bluetooth' && printerAddress === address,
  );
  const isPairing = pairing.pendingAddress === address;
  const isPrinter = isLikelyPrinter(device);

  function renderState(): ReactElement | null {
    if (isPairing)
      return (
        <Text preset="caption" color="primary" aria-live="polite">
          {t('printers.pairing.inProgress')}
        </Text>
      );
    if (pairing.failedAddress === address) {
      return (
        <Text preset="caption" color="danger" role="alert">
          {t('printers.pairing.failed')}
        </Text>
      );
    }
    return isInUse ? (
      <Badge tone="success" icon="check" label={t('printers.pairing.inUse')} />
    ) : null;
  }

  return (
    <ListRow
      icon={isPrinter ? 'printer-outline' : 'bluetooth'}
      tone={isPrinter ? 'primary' : 'neutral'}
      title={name || t('printers.pairing.unnamedDevice')}
      subtitle={address}
      disabled={pairing.pendingAddress !== null && !isPairing}
      onPress={() => !isPairing && onPress(device)}
    >
      {renderState()}
    </ListRow>
  );
}
