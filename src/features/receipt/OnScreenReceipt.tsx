import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { goBack } from '@/components/navigation';
import { PaperView } from '@/components/PaperView';
import { Column, IconButton, Row, Screen, ThemeProvider, useTheme } from '@/design-system';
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
  const [viewportHeight, setViewportHeight] = useState(0);
  const { bill, document, isNew } = receipt;
  return (
    <Screen
      testID="receipt"
      body="list"
      title={t(`receipt.saved.${bill.type}`)}
      subtitle={t('receipt.photographHint')}
      actions={<ReceiptMenu receipt={receipt} />}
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
      contentStyle={{ paddingTop: 0 }}
    >
      <RejectionBanner billId={bill.id} />
      <ScrollView onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}>
        <FittedPaper document={document} maxHeight={viewportHeight} />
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
