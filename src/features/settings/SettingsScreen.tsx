import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { LanguageChips } from '@/components/LanguageChips';
import { goBack } from '@/components/navigation';
import { useUpdateSettings } from '@/components/use-update-settings';
import { Button, Card, ChipGroup, Field, ListGroup, ListRow, Screen, Text } from '@/design-system';
import type { CalendarSystem, NumberingSystem, ThemePreference } from '@/domain/device-settings';
import { useTranslation } from '@/i18n';
import { useSettings } from '@/store/app-context';
import { useOffice, usePermission } from '@/store/office-context';

import { useSignOut } from './use-sign-out';

const THEMES: ThemePreference[] = ['light', 'dark', 'system'];
const CALENDARS: CalendarSystem[] = ['bikram_sambat', 'gregorian'];

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { session, services } = useOffice();
  const settings = useSettings((state) => state);
  const canSell = usePermission('sell');
  const { isSyncing, signOut } = useSignOut();
  const updateSettings = useUpdateSettings();

  return (
    <Screen title={t('settings.title')} onBack={goBack}>
      {canSell && (
        <ListGroup>
          <ListRow
            icon="printer-outline"
            title={t('settings.printer')}
            subtitle={
              settings.printerType === 'none'
                ? t('settings.noPrinter')
                : t('settings.printerSummary', {
                    name: settings.printerName ?? t('settings.printer'),
                    paperMm: settings.paperMm,
                  })
            }
            onPress={() => router.push('/printer')}
          />
        </ListGroup>
      )}
      <Card>
        <Field label={t('home.language')}>
          <LanguageChips />
        </Field>
        {settings.language === 'ne' && (
          <Field label={t('settings.digits')}>
            <ChipGroup<NumberingSystem>
              label={t('settings.digits')}
              options={[
                { value: 'devanagari', label: '१ २ ३' },
                { value: 'latin', label: '1 2 3' },
              ]}
              value={settings.nepaliNumberingSystem}
              onChange={(nepaliNumberingSystem) => updateSettings({ nepaliNumberingSystem })}
            />
          </Field>
        )}
        <Field label={t('settings.calendar')}>
          <ChipGroup
            label={t('settings.calendar')}
            options={CALENDARS.map((value) => ({ value, label: t(`settings.calendars.${value}`) }))}
            value={settings.calendar}
            onChange={(calendar) => updateSettings({ calendar })}
          />
        </Field>
        <Field label={t('settings.theme')}>
          <ChipGroup
            label={t('settings.theme')}
            options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
            value={settings.theme}
            onChange={(theme) => updateSettings({ theme })}
          />
        </Field>
      </Card>
      <Button
        variant="dangerOutline"
        icon="logout"
        label={t('settings.signOut.action')}
        isLoading={isSyncing}
        onPress={() => void signOut()}
      />
      <Text preset="caption" color="muted" align="center">
        {t('settings.version', {
          version: services.config.appVersion,
          device: session.deviceShort,
        })}
      </Text>
    </Screen>
  );
}
