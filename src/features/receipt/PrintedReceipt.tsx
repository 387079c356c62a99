import type { ReactElement } from 'react';
import { View } from 'react-native';

import { goBack } from '@/components/navigation';
import { PaperView } from '@/components/PaperView';
import {
  Button,
  createStyles,
  GradientHeader,
  Icon,
  IconButton,
  Row,
  Screen,
  StatusPill,
  Text,
  useTheme,
} from '@/design-system';
import { useFormatter, useTranslation } from '@/i18n';
import { useHasPrinter } from '@/store/app-context';

import { ChangeDueCard } from './ChangeDueCard';
import { goHome, NextBillButton } from './NextBillButton';
import { PrintButton, PrintStatusPill } from './PrintControls';
import { ReceiptMenu } from './ReceiptMenu';
import { RejectionBanner, SyncStateCaption } from './SyncState';
import type { Receipt, ReceiptLayoutProps } from './use-receipt';

/** How far the paper reaches up over the header. */
const PAPER_OVERLAP = 44;
const SAVED_MARK_SIZE = 40;

function ReceiptHeader({ receipt }: { receipt: Receipt }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { colors } = useTheme();
  const styles = useStyles();
  const { bill, billVoid, isNew } = receipt;
  const payment = t(`common.payment.${bill.payment}`);
  return (
    <GradientHeader style={styles.header}>
      <Row gap="sm">
        {isNew && !billVoid ? (
          <View style={styles.savedMark}>
            <Icon name="check-bold" style={{ color: colors.valid }} />
          </View>
        ) : (
          <IconButton
            icon="arrow-left"
            variant="header"
            label={t('common.actions.back')}
            onPress={goBack}
          />
        )}
        <View style={styles.summary}>
          <View accessible role="heading" style={styles.texts}>
            <Text
              preset="headline"
              color="onHeader"
              shrinksToFit
              style={billVoid && styles.voidedTotal}
            >
              {formatMoney(bill.total)}
            </Text>
            <Text preset="caption" color="onHeaderMuted">
              {billVoid ? payment : `${t(`receipt.saved.${bill.type}`)} · ${payment}`}
            </Text>
          </View>
          {billVoid ? (
            <StatusPill label={t('receipt.voided')} tone="danger" icon="cancel" />
          ) : (
            <PrintStatusPill bill={bill} />
          )}
        </View>
      </Row>
    </GradientHeader>
  );
}

export function PrintedReceipt({ receipt, changeDuePaisa }: ReceiptLayoutProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasPrinter = useHasPrinter();
  const { bill, billVoid, document } = receipt;
  return (
    <Screen
      testID="receipt"
      header={<ReceiptHeader receipt={receipt} />}
      contentStyle={styles.content}
      footer={
        <>
          {!billVoid && <ChangeDueCard changeDuePaisa={changeDuePaisa} />}
          <Row gap="sm">
            {hasPrinter && <PrintButton bill={bill} style={styles.secondaryButton} />}
            <Button
              style={styles.secondaryButton}
              variant="secondary"
              icon="home-outline"
              label={t('receipt.home')}
              onPress={() => goHome(bill)}
            />
            <ReceiptMenu receipt={receipt} />
          </Row>
          <NextBillButton bill={bill} />
        </>
      }
    >
      <RejectionBanner billId={bill.id} />
      <View style={styles.paper}>
        <PaperView document={document} />
      </View>
      <SyncStateCaption billId={bill.id} />
    </Screen>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  header: { paddingBottom: PAPER_OVERLAP + spacing.md, marginBottom: -PAPER_OVERLAP },
  savedMark: {
    width: SAVED_MARK_SIZE,
    height: SAVED_MARK_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.onHeader,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  texts: { maxWidth: '100%' },
  voidedTotal: { textDecorationLine: 'line-through' },
  secondaryButton: { flex: 1, paddingHorizontal: spacing.xs },
  content: { paddingTop: 0 },
  paper: { paddingHorizontal: spacing.sm },
}));
