import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { goBack } from '@/components/navigation';
import { PaperView } from '@/components/PaperView';
import {
  Column,
  createStyles,
  Icon,
  IconButton,
  Row,
  Screen,
  Text,
  ThemeProvider,
  useTheme,
} from '@/design-system';
import { useTranslation } from '@/i18n';
import type { PaperDocument } from '@/printing';

import { ChangeDueCard } from './ChangeDueCard';
import { goHome, NextBillButton } from './NextBillButton';
import { ReceiptMenu } from './ReceiptMenu';
import { RejectionBanner } from './SyncState';
import type { ReceiptLayoutProps } from './use-receipt';

/** Below this scale the text and the QR modules are too small for a photograph. */
const MIN_PAPER_SCALE = 0.65;

/** Shrinks the paper towards `maxHeight`, so that one photograph holds the whole bill. */
function FittedPaper(props: { document: PaperDocument; maxHeight: number }): ReactElement {
  const [paperHeight, setPaperHeight] = useState(0);
  const fittingScale = paperHeight > 0 && props.maxHeight > 0 ? props.maxHeight / paperHeight : 1;
  const scale = Math.min(1, Math.max(MIN_PAPER_SCALE, fittingScale));
  return (
    <View
      onLayout={({ nativeEvent }) => setPaperHeight(nativeEvent.layout.height)}
      style={{ transform: [{ scale }], marginVertical: (paperHeight * (scale - 1)) / 2 }}
    >
      <PaperView document={props.document} hasLargeQr />
    </View>
  );
}

function OnScreenReceiptContent({ receipt, changeDuePaisa }: ReceiptLayoutProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [viewportHeight, setViewportHeight] = useState(0);
  const { bill, document, isNew } = receipt;
  return (
    <Screen
      testID="receipt"
      body="list"
      onBack={isNew ? undefined : goBack}
      footer={
        <>
          <ChangeDueCard changeDuePaisa={changeDuePaisa} />
          <Row gap="sm">
            <IconButton
              icon="home-outline"
              variant="outline"
              size="large"
              label={t('receipt.home')}
              onPress={() => goHome(bill)}
            />
            <Column fills>
              <NextBillButton bill={bill} />
            </Column>
          </Row>
        </>
      }
      contentStyle={styles.content}
    >
      <Row gap="sm" justify="center">
        <Icon name="camera-outline" size={20} color="primary" />
        <Text role="heading" preset="label" color="primary" style={styles.hint}>
          {t('receipt.photographHint')}
        </Text>
      </Row>
      <RejectionBanner billId={bill.id} />
      <ScrollView
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        contentContainerStyle={styles.scrollContent}
      >
        <FittedPaper document={document} maxHeight={viewportHeight} />
        <ReceiptMenu receipt={receipt} />
      </ScrollView>
    </Screen>
  );
}

/** Stands in for the paper on a phone without a printer, and is light in both themes. */
export function OnScreenReceipt(props: ReceiptLayoutProps): ReactElement {
  return (
    <ThemeProvider scheme="light" language={useTheme().language}>
      <OnScreenReceiptContent {...props} />
    </ThemeProvider>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.sm, paddingTop: 0 },
  hint: { flexShrink: 1 },
  scrollContent: { gap: spacing.md, paddingBottom: spacing.sm },
}));
