import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { trySave } from '@/components/error-messages';
import { goBack } from '@/components/navigation';
import { NotFoundScreen } from '@/components/NotFoundScreen';
import { Button, IconButton, Screen } from '@/design-system';
import type { Chhapan } from '@/domain/catalog';
import { getSpeciesName } from '@/domain/species';
import { BillHistoryList } from '@/features/bills';
import { useFormatter, useTranslation } from '@/i18n';
import { requestConfirmation } from '@/store/confirmation.store';
import { createEdit } from '@/store/office-actions';
import { useOffice, usePermission } from '@/store/office-context';
import { showToast } from '@/store/toast.store';

import { ChhapanSummary } from './ChhapanSummary';
import { useChhapan } from './use-chhapans';

export function ChhapanDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const chhapan = useChhapan(id);
  const canEdit = usePermission('manageOffice');
  if (!chhapan) return <NotFoundScreen title={t('chhapans.title')} />;

  return (
    <Screen
      title={chhapan.markNo}
      subtitle={getSpeciesName(chhapan.species, language)}
      onBack={goBack}
      actions={
        canEdit && (
          <IconButton
            icon="pencil-outline"
            label={t('common.actions.edit')}
            onPress={() => router.navigate({ pathname: '/chhapan-form', params: { id } })}
          />
        )
      }
      body="list"
      footer={canEdit && <RetirementButton chhapan={chhapan} />}
    >
      <BillHistoryList
        filter={{ chhapanId: id }}
        header={<ChhapanSummary chhapan={chhapan} />}
        emptyMessage={t('chhapans.detail.noSalesMessage')}
      />
    </Screen>
  );
}

function RetirementButton({ chhapan }: { chhapan: Chhapan }): ReactElement {
  const { t } = useTranslation();
  const office = useOffice();
  const { id, markNo } = chhapan;
  const action = chhapan.retiredAt === null ? 'retire' : 'restore';

  async function toggleRetirement(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`chhapans.${action}.title`, { markNo }),
      message: t(`chhapans.${action}.message`),
      confirmLabel: t(`chhapans.${action}.confirm`),
    });
    if (!isConfirmed) return;
    const retiredAt = action === 'retire' ? office.services.clock.getNow().toISOString() : null;
    const edit = createEdit<'chhapan'>(office, id, { retiredAt });
    if (trySave(t, () => office.database.chhapans.saveEdit(edit))) {
      showToast({ tone: 'success', message: t(`chhapans.${action}.done`) });
    }
  }

  return (
    <Button
      variant="secondary"
      icon={action === 'retire' ? 'archive-outline' : 'restore'}
      label={t(`chhapans.${action}.action`)}
      onPress={() => void toggleRetirement()}
    />
  );
}
