import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { goBack } from '@/components/navigation';
import { PaperView } from '@/components/PaperView';
import { StandardStateView } from '@/components/StandardStateView';
import { Banner, Button, IconButton, Row, Screen } from '@/design-system';
import { calculateCashDifference, calculateExpectedCash, type Closing } from '@/domain/closings';
import { useFormatter, useTranslation } from '@/i18n';

import { BALANCE_APPEARANCES } from './balance-appearance';
import { describeCashDifference } from './closing-text';
import { useLocalClosings } from './use-closings';
import { useHandoverSlip } from './use-handover-slip';

function ClosingDetail({ closing }: { closing: Closing }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { hasPrinter, createSlip, printSlip } = useHandoverSlip();
  const printing = useMutation({ mutationFn: printSlip });
  return (
    <Screen
      title={closing.clerkName}
      subtitle={formatter.formatDateTime(closing.createdAt)}
      onBack={goBack}
      footer={
        <Row gap="sm">
          {hasPrinter && (
            <IconButton
              icon="printer-outline"
              variant="outline"
              size="large"
              label={t('closings.slip.print')}
              disabled={printing.isPending}
              onPress={() => printing.mutate(closing)}
            />
          )}
          <Button fills icon="check" label={t('common.actions.done')} onPress={goBack} />
        </Row>
      }
    >
      <Banner
        {...BALANCE_APPEARANCES[calculateCashDifference(closing).balance]}
        title={describeCashDifference(closing, t, formatter)}
        message={t('closings.result', {
          counted: formatter.formatMoneyCompact(closing.countedCash),
          expected: formatter.formatMoneyCompact(calculateExpectedCash(closing)),
        })}
      />
      <PaperView document={createSlip(closing)} />
    </Screen>
  );
}

export function ClosingDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const closing = useLocalClosings().find((candidate) => candidate.id === id);
  if (closing) return <ClosingDetail closing={closing} />;
  return (
    <Screen onBack={goBack}>
      <StandardStateView state="notFound" />
    </Screen>
  );
}
