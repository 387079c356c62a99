import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { trySave } from '@/components/error-messages';
import {
  Column,
  createStyles,
  Icon,
  IconButton,
  ListGroup,
  ListRow,
  ProgressBar,
  Row,
  ShortcutRow,
  Text,
} from '@/design-system';
import { useTranslation } from '@/i18n';
import { useHasPrinter } from '@/store/app-context';
import { useDatabaseQuery, useLastSyncAt } from '@/store/database-hooks';
import { useOffice, usePermission } from '@/store/office-context';

import { querySetupState } from './setup-state';

const STEPS = [
  { key: 'prices', icon: 'tag-plus-outline', route: '/price-list' },
  { key: 'printer', icon: 'printer-outline', route: '/printer' },
  { key: 'staff', icon: 'account-plus-outline', route: '/staff' },
] as const;

/**
 * An admin's first steps: a card while the price list is empty, then one row with the next step.
 * Renders nothing for other roles, and once it is complete or dismissed.
 */
export function SetupChecklist(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { database } = useOffice();
  const isAdmin = usePermission('manageOffice');
  const hasPrinter = useHasPrinter();
  const { hasPrices, hasStaff, isDismissed } = useDatabaseQuery(
    ['product', 'ticketType', 'staff', 'metadata'],
    querySetupState,
  );
  // Until the first sync ends, an established office looks like a new one.
  const hasSynced = useLastSyncAt() !== undefined;
  const isDone = { prices: hasPrices, printer: hasPrinter, staff: hasStaff };
  const nextStep = STEPS.find(({ key }) => !isDone[key]);
  if (!isAdmin || !hasSynced || isDismissed || nextStep === undefined) return null;

  const doneCount = STEPS.filter(({ key }) => isDone[key]).length;
  const stepCounts = { doneCount, stepCount: STEPS.length };
  const dismissButton = (
    <IconButton
      icon="close"
      variant="plain"
      label={t('office.setup.dismiss')}
      onPress={() => trySave(t, () => database.metadata.set('isSetupDismissed', true))}
    />
  );

  if (hasPrices) {
    return (
      <ShortcutRow
        icon={nextStep.icon}
        title={t(`office.setup.${nextStep.key}.title`)}
        detail={t('office.setup.shortProgress', stepCounts)}
        trailing={dismissButton}
        onPress={() => router.push(nextStep.route)}
      />
    );
  }

  return (
    <ListGroup>
      <Column gap="xs" style={styles.header}>
        <Row gap="xs">
          <Column gap="none" fills>
            <Text role="heading" preset="subtitle">
              {t('office.setup.title')}
            </Text>
            <Text preset="caption" color="muted">
              {t('office.setup.progress', stepCounts)}
            </Text>
          </Column>
          {dismissButton}
        </Row>
        <Column style={styles.progress}>
          <ProgressBar fraction={doneCount / STEPS.length} />
        </Column>
      </Column>
      {STEPS.map(({ key, icon, route }) => (
        <ListRow
          key={key}
          icon={icon}
          tone={isDone[key] ? 'neutral' : 'primary'}
          trailing={isDone[key] ? <Icon name="check-circle" color="primary" /> : undefined}
          title={t(`office.setup.${key}.title`)}
          subtitle={isDone[key] ? t('common.actions.done') : t(`office.setup.${key}.hint`)}
          onPress={() => router.push(route)}
        />
      ))}
    </ListGroup>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.md },
  progress: { paddingRight: spacing.md },
}));
