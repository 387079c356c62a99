import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { StandardStateView } from '@/components/StandardStateView';
import { CardList, ProgressBar, RadioRow, SearchField, Sheet, StateView } from '@/design-system';
import type { Chhapan } from '@/domain/catalog';
import { calculateAvailableVolume, type SaleItem } from '@/domain/sale';
import { getSpeciesName } from '@/domain/species';
import { useFormatter, useTranslation } from '@/i18n';
import { usePermission } from '@/store/office-context';

import { filterChhapans, searchChhapans } from './chhapan-list';
import { useChhapans } from './use-chhapans';

interface ChhapanPickerSheetProps {
  isOpen: boolean;
  /** Called on a dismissal, and after `onSelect`. */
  onClose: () => void;
  onSelect: (chhapan: Chhapan) => void;
  selectedId: string | null;
  /** The sale's other lines; the volume that they draw is not offered again. */
  otherItems: readonly SaleItem[];
}

export function ChhapanPickerSheet({ isOpen, ...props }: ChhapanPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={props.onClose} title={t('chhapans.picker.title')} body="list">
      <OpenChhapanList {...props} />
    </Sheet>
  );
}

function OpenChhapanList({
  onClose,
  onSelect,
  selectedId,
  otherItems,
}: Omit<ChhapanPickerSheetProps, 'isOpen'>): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity, language } = useFormatter();
  const [searchText, setSearchText] = useState('');
  const openChhapans = filterChhapans(useChhapans(), 'open');
  if (openChhapans.length === 0) return <NoOpenChhapanView onLeave={onClose} />;

  function renderRow(chhapan: Chhapan): ReactElement {
    const availableVolume = Math.max(0, calculateAvailableVolume(chhapan, otherItems));
    const drawnVolume = chhapan.remainingCftThousandths - availableVolume;
    const details = [getSpeciesName(chhapan.species, language)];
    if (drawnVolume > 0) {
      details.push(t('chhapans.picker.onThisBill', { volume: formatQuantity(drawnVolume, 'cft') }));
    }
    return (
      <RadioRow
        title={chhapan.markNo}
        subtitle={details.join(' · ')}
        value={t('chhapans.volumeLeft', { volume: formatQuantity(availableVolume, 'cft') })}
        isSelected={chhapan.id === selectedId}
        disabled={availableVolume === 0}
        onPress={() => {
          onSelect(chhapan);
          onClose();
        }}
      >
        <ProgressBar fraction={availableVolume / chhapan.volumeCftThousandths} />
      </RadioRow>
    );
  }

  return (
    <>
      <SearchField label={t('chhapans.search')} value={searchText} onChangeText={setSearchText} />
      <CardList
        data={searchChhapans(openChhapans, searchText)}
        scrollResetKey={searchText}
        keyExtractor={(chhapan) => chhapan.id}
        renderRow={renderRow}
        ListEmptyComponent={<StandardStateView state="noResults" />}
      />
    </>
  );
}

function NoOpenChhapanView({ onLeave }: { onLeave: () => void }): ReactElement {
  const { t } = useTranslation();
  const canAdd = usePermission('manageOffice');

  function openForm(): void {
    onLeave();
    router.push('/chhapan-form');
  }

  return (
    <StateView
      icon="forest-outline"
      title={t('chhapans.empty.open')}
      message={t(canAdd ? 'chhapans.empty.adminMessage' : 'chhapans.empty.clerkMessage')}
      action={canAdd ? { label: t('chhapans.add'), icon: 'plus', onPress: openForm } : undefined}
    />
  );
}
