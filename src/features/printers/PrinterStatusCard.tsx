import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Badge, Button, Card, Column, IconButton, IconCircle, Row, Text } from '@/design-system';
import { useTranslation } from '@/i18n';
import { useHasPrinter } from '@/store/app-context';

import { usePrinterName } from './use-printer-name';
import type { PrinterStatusCheck } from './use-printer-status';
import { FAULT_ICONS } from './fault-icons';

const ICON_SIZE = 56;

export function PrinterStatusCard({ status, checkStatus }: PrinterStatusCheck): ReactElement {
  const { t } = useTranslation();
  const printerName = usePrinterName();
  const hasPrinter = useHasPrinter();

  if (!hasPrinter) {
    return (
      <Card>
        <Row>
          <IconCircle icon="cellphone" size={ICON_SIZE} />
          <Column fills gap="none">
            <Text preset="subtitle">{t('printers.screenFallback.title')}</Text>
            <Text preset="caption" color="muted">
              {t('printers.screenFallback.message')}
            </Text>
          </Column>
        </Row>
      </Card>
    );
  }

  const fault = status === 'checking' || status === 'ready' ? null : status;
  const workingTone = status === 'ready' ? 'success' : 'neutral';
  const workingIcon = status === 'ready' ? 'printer-check' : 'printer-search';
  const tone = fault ? 'warning' : workingTone;
  return (
    <Card>
      <Row>
        <IconCircle icon={fault ? FAULT_ICONS[fault] : workingIcon} tone={tone} size={ICON_SIZE} />
        <Column fills gap="xs" aria-live="polite">
          <Text preset="subtitle" numberOfLines={2}>
            {printerName}
          </Text>
          <Badge tone={tone} label={t(`printers.status.${status}`)} />
        </Column>
        <IconButton
          icon="refresh"
          label={t('printers.checkAgain')}
          disabled={status === 'checking'}
          onPress={checkStatus}
        />
      </Row>
      {fault && <Text color="muted">{t(`printers.advice.${fault}`)}</Text>}
      {(fault === 'bluetooth_off' || fault === 'permission_needed') && (
        <Button
          variant="tonal"
          icon="bluetooth-settings"
          label={t('printers.setUpBluetooth')}
          onPress={() => router.push('/pair-printer')}
        />
      )}
    </Card>
  );
}
