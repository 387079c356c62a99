import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { goBack } from '@/components/navigation';
import { StandardStateView } from '@/components/StandardStateView';
import { Screen } from '@/design-system';
import { parseCount } from '@/domain/quantity';
import { useHasPrinter } from '@/store/app-context';

import { OnScreenReceipt } from './OnScreenReceipt';
import { PrintedReceipt } from './PrintedReceipt';
import { useReceipt } from './use-receipt';

export function ReceiptScreen(): ReactElement {
  const params = useLocalSearchParams<{ id: string; changeDuePaisa?: string }>();
  const receipt = useReceipt(params.id);
  const hasPrinter = useHasPrinter();

  if (receipt === null) {
    return (
      <Screen onBack={goBack}>
        <StandardStateView state="notFound" />
      </Screen>
    );
  }
  const changeDue = parseCount(params.changeDuePaisa ?? '');
  const Layout = hasPrinter || receipt.billVoid ? PrintedReceipt : OnScreenReceipt;
  return <Layout receipt={receipt} changeDuePaisa={changeDue.ok ? changeDue.value : null} />;
}
