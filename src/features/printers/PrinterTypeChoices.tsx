import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useUpdateSettings } from '@/components/use-update-settings';
import { ListGroup, RadioRow, SectionHeader } from '@/design-system';
import { useTranslation } from '@/i18n';
import { useServices, useSettings } from '@/store/app-context';

import { DEVICE_QUERY_OPTIONS } from './device-query-options';

const NO_BLUETOOTH_DEVICE = { printerAddress: null, printerName: null };

export function PrinterTypeChoices(): ReactElement {
  const { t } = useTranslation();
  const { sunmi } = useServices();
  const printerType = useSettings((settings) => settings.printerType);
  const updateSettings = useUpdateSettings();
  const { data: isSunmiAvailable } = useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: ['sunmi-availability'],
    queryFn: () => sunmi.isAvailable(),
  });

  return (
    <>
      <SectionHeader title={t('printers.printWith')} />
      <ListGroup>
        {(isSunmiAvailable === true || printerType === 'sunmi') && (
          <RadioRow
            icon="printer-pos-outline"
            title={t('printers.types.sunmi.title')}
            subtitle={t('printers.types.sunmi.hint')}
            isSelected={printerType === 'sunmi'}
            onPress={() => updateSettings({ printerType: 'sunmi', ...NO_BLUETOOTH_DEVICE })}
          />
        )}
        <RadioRow
          icon="bluetooth"
          title={t('printers.types.bluetooth.title')}
          subtitle={t(
            `printers.types.bluetooth.${printerType === 'bluetooth' ? 'changeHint' : 'hint'}`,
          )}
          isSelected={printerType === 'bluetooth'}
          onPress={() => router.push('/pair-printer')}
        />
        <RadioRow
          icon="cellphone"
          title={t('printers.types.none.title')}
          subtitle={t('printers.types.none.hint')}
          isSelected={printerType === 'none'}
          onPress={() => updateSettings({ printerType: 'none', ...NO_BLUETOOTH_DEVICE })}
        />
      </ListGroup>
    </>
  );
}
