import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { goBack } from '@/components/navigation';
import { StandardStateView } from '@/components/StandardStateView';
import {
  Button,
  CardList,
  ChipGroup,
  ListRow,
  ProgressBar,
  Screen,
  SearchField,
  StateView,
} from '@/design-system';
import type { Chhapan } from '@/domain/catalog';
import { isChhapanOpen } from '@/domain/chhapan';
import { getSpeciesName } from '@/domain/species';
import { useFormatter, useTranslation } from '@/i18n';
import { usePermission } from '@/store/office-context';

import {
  CHHAPAN_FILTERS,
  type ChhapanFilter,
  filterChhapans,
  getChhapanStatus,
  searchChhapans,
} from './chhapan-list';
import { ChhapanStatusBadge } from './ChhapanStatusBadge';
import { useChhapans } from './use-chhapans';

export function ChhapanListScreen(): ReactElement {
  const { t } = useTranslation();
  const canAdd = usePermission('manageOffice');
  const chhapans = useChhapans();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<ChhapanFilter>('all');
  const addMessage = t(canAdd ? 'chhapans.empty.adminMessage' : 'chhapans.empty.clerkMessage');

  function renderEmptyState(emptyFilter: ChhapanFilter): ReactElement {
    return (
      <StateView
        icon="forest-outline"
        title={t(`chhapans.empty.${emptyFilter}`)}
        message={emptyFilter === 'closed' ? t('chhapans.empty.closedMessage') : addMessage}
      />
    );
  }

  return (
    <Screen
      title={t('chhapans.title')}
      onBack={goBack}
      body={chhapans.length === 0 ? 'scroll' : 'list'}
      footer={
        canAdd && (
          <Button
            icon="plus"
            label={t('chhapans.add')}
            onPress={() => router.navigate('/chhapan-form')}
          />
        )
      }
    >
      {chhapans.length === 0 ? (
        renderEmptyState('all')
      ) : (
        <>
          <SearchField
            label={t('chhapans.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
          <ChipGroup
            label={t('chhapans.filters.label')}
            options={CHHAPAN_FILTERS.map((value) => ({
              value,
              label: t(`chhapans.filters.${value}`),
            }))}
            value={filter}
            onChange={setFilter}
          />
          <CardList
            data={searchChhapans(filterChhapans(chhapans, filter), searchText)}
            scrollResetKey={`${filter}/${searchText}`}
            keyExtractor={(chhapan) => chhapan.id}
            renderRow={(chhapan) => <ChhapanRow chhapan={chhapan} />}
            ListEmptyComponent={
              searchText ? <StandardStateView state="noResults" /> : renderEmptyState(filter)
            }
          />
        </>
      )}
    </Screen>
  );
}

function ChhapanRow({ chhapan }: { chhapan: Chhapan }): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity, language } = useFormatter();
  const { id, markNo, species, volumeCftThousandths, remainingCftThousandths } = chhapan;
  const isOpen = isChhapanOpen(chhapan);
  const markedVolume = t('chhapans.detail.marked', {
    volume: formatQuantity(volumeCftThousandths, 'cft'),
  });
  const volumeLeft = t('chhapans.volumeLeft', {
    volume: formatQuantity(remainingCftThousandths, 'cft'),
  });
  const closedTone = getChhapanStatus(chhapan) === 'oversold' ? 'danger' : 'neutral';
  return (
    <ListRow
      icon="tree-outline"
      tone={isOpen ? 'primary' : closedTone}
      title={markNo}
      value={isOpen ? volumeLeft : undefined}
      subtitle={`${getSpeciesName(species, language)} · ${markedVolume}`}
      trailing={null}
      onPress={() => router.navigate(`/chhapans/${id}`)}
    >
      {isOpen ? (
        <ProgressBar fraction={remainingCftThousandths / volumeCftThousandths} />
      ) : (
        <ChhapanStatusBadge chhapan={chhapan} />
      )}
    </ListRow>
  );
}
