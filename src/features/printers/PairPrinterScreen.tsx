import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useUpdateSettings } from '@/components/use-update-settings';
import { Button, ListGroup, Screen, SectionHeader, SkeletonList } from '@/design-system';
import { useTranslation } from '@/i18n';
import type { BluetoothDevice } from '@/services/bluetooth-transport';

import { BluetoothProblemView } from './BluetoothProblemView';
import { DeviceRow } from './DeviceRow';
import { ScanNotice } from './ScanNotice';
import { useBluetoothAccess } from './use-bluetooth-access';
import { useDevicePairing } from './use-device-pairing';
import { useDeviceScan } from './use-device-scan';

function returnToPrinterScreen(): void {
  router.dismissTo('/printer');
}

export function PairPrinterScreen(): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const { access, requestAccess } = useBluetoothAccess();
  const scan = useDeviceScan();
  const pairing = useDevicePairing(selectDevice);
  const topBarProps = { title: t('printers.pairing.title'), onBack: returnToPrinterScreen };

  function selectDevice({ address, name }: BluetoothDevice): void {
    updateSettings({ printerType: 'bluetooth', printerAddress: address, printerName: name });
    returnToPrinterScreen();
  }

  if (access.state !== 'ready') {
    return (
      <Screen {...topBarProps}>
        {access.state === 'loading' ? (
          <SkeletonList rowCount={2} />
        ) : (
          <BluetoothProblemView problem={access.problem} onRequestAccess={requestAccess} />
        )}
      </Screen>
    );
  }

  const { pairedDevices } = access;
  const newDevices = scan.devices.filter(
    (device) => !pairedDevices.some(({ address }) => address === device.address),
  );
  const isScanning = scan.state === 'scanning';
  return (
    <Screen
      {...topBarProps}
      footer={
        <Button
          icon="magnify"
          label={t(isScanning ? 'printers.pairing.scanning' : 'printers.pairing.scan')}
          isLoading={isScanning}
          disabled={pairing.pendingAddress !== null}
          onPress={scan.startScan}
        />
      }
    >
      {pairedDevices.length > 0 && (
        <>
          <SectionHeader title={t('printers.pairing.paired')} />
          <ListGroup>
            {pairedDevices.map((device) => (
              <DeviceRow
                key={device.address}
                device={device}
                pairing={pairing}
                onPress={selectDevice}
              />
            ))}
          </ListGroup>
        </>
      )}
      <SectionHeader title={t('printers.pairing.nearby')} />
      {newDevices.length > 0 && (
        <ListGroup>
          {newDevices.map((device) => (
            <DeviceRow
              key={device.address}
              device={device}
              pairing={pairing}
              onPress={pairing.pairDevice}
            />
          ))}
        </ListGroup>
      )}
      <ScanNotice state={scan.state} hasFoundDevices={newDevices.length > 0} />
    </Screen>
  );
}
