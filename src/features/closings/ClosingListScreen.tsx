import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { goBack } from '@/components/navigation';
import { PagingFooter } from '@/components/PagingFooter';
import { Button, CardList, Screen, StateView } from '@/design-system';
import { useFormatter, useTranslation } from '@/i18n';
import { useToday } from '@/store/time-hooks';

import { ClosingRow } from './ClosingRow';
import { useClosingHistory } from './use-closings';

export function ClosingListScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
  const { closings, status } = useClosingHistory();
  const isOffline = status.state === 'offline';
  return (
    <Screen
      title={t('closings.title')}
      onBack={goBack}
      body="list"
      footer={
        <Button
          icon="cash-check"
          label={t('closings.close.title')}
          onPress={() => router.navigate('/close-day')}
        />
      }
    >
      {closings.length === 0 && (isOffline || status.state === 'complete') ? (
        <StateView
          icon="cash-register"
          title={t(isOffline ? 'closings.empty.offlineTitle' : 'closings.empty.title')}
          message={t('closings.empty.message')}
        />
      ) : (
        <CardList
          data={closings}
          keyExtractor={({ id }) => id}
          renderRow={(closing) => <ClosingRow closing={closing} />}
          getSectionTitle={({ createdAt }) => formatRelativeDate(createdAt, today)}
          ListFooterComponent={<PagingFooter status={status} keyPrefix="closings.history" />}
          onEndReached={status.state === 'partial' ? status.fetchMore : undefined}
        />
      )}
    </Screen>
  );
}
