import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';

import {
  createValidationMessage,
  FormNumberField,
  FormScreen,
  FormTextField,
  useEntityForm,
} from '@/components/form';
import { NotFoundScreen } from '@/components/NotFoundScreen';
import { Banner, ChipGroup } from '@/design-system';
import type { Chhapan, ChhapanFields } from '@/domain/catalog';
import { THOUSANDTHS_PER_UNIT } from '@/domain/quantity';
import { getSpeciesName, SPECIES } from '@/domain/species';
import { useFormatter, useTranslation } from '@/i18n';
import { requestConfirmation } from '@/store/confirmation.store';
import { useOffice } from '@/store/office-context';

import { chhapanSchema, createChhapanValues } from './chhapan-form';
import { findRepeatedMark, getSoldVolume } from './chhapan-list';
import { useChhapan, useChhapans } from './use-chhapans';

export function ChhapanFormScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const chhapan = useChhapan(id);
  if (id && !chhapan) return <NotFoundScreen title={t('chhapans.form.editTitle')} />;
  return <ChhapanForm chhapan={chhapan} />;
}

function ChhapanForm({ chhapan }: { chhapan: Chhapan | undefined }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatName, formatQuantity, language } = formatter;
  const { database } = useOffice();
  const [initialChhapan] = useState(chhapan);
  const entityId = chhapan?.id ?? null;
  const { control, handleSubmit, saveFields, setError, setValue } = useEntityForm({
    repository: database.chhapans,
    entityId,
    schema: chhapanSchema,
    defaultValues: createChhapanValues(initialChhapan, formatter),
    savedMessage: t('chhapans.form.saved'),
  });
  const [markNo, species] = useWatch({ control, name: ['markNo', 'species'] });
  const soldVolume = chhapan ? getSoldVolume(chhapan) : 0;
  const repeatedChhapan = findRepeatedMark(useChhapans(), markNo, entityId);
  const repeatedMarkMessage =
    repeatedChhapan &&
    t('chhapans.form.repeatedMark', {
      markNo: repeatedChhapan.markNo,
      species: getSpeciesName(repeatedChhapan.species, language),
      volume: formatQuantity(repeatedChhapan.volumeCftThousandths, 'cft'),
    });

  async function saveChhapan(fields: ChhapanFields): Promise<void> {
    // An oversold chhapan keeps its volume through an edit of its other fields.
    const isVolumeChanged = fields.volumeCftThousandths !== initialChhapan?.volumeCftThousandths;
    if (isVolumeChanged && fields.volumeCftThousandths < soldVolume) {
      const soldCft = soldVolume / THOUSANDTHS_PER_UNIT;
      const message = createValidationMessage('chhapans.form.belowSold', soldCft);
      setError('volume', { message }, { shouldFocus: true });
      return;
    }
    if (repeatedMarkMessage && fields.markNo !== initialChhapan?.markNo) {
      const isConfirmed = await requestConfirmation({
        title: t('chhapans.form.repeatedMarkTitle'),
        message: repeatedMarkMessage,
        confirmLabel: t('chhapans.form.saveAnyway'),
        cancelLabel: t('common.actions.keepEditing'),
      });
      if (!isConfirmed) return;
    }
    saveFields(fields);
  }

  return (
    <FormScreen
      title={t(chhapan ? 'chhapans.form.editTitle' : 'chhapans.form.newTitle')}
      onSave={handleSubmit(saveChhapan)}
    >
      <FormTextField
        control={control}
        name="markNo"
        label={t('chhapans.form.markNo')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {repeatedMarkMessage ? <Banner tone="warning" message={repeatedMarkMessage} /> : null}
      <FormNumberField
        control={control}
        name="volume"
        label={t('chhapans.form.volume')}
        suffix={t('common.units.cft')}
        hint={
          soldVolume > 0
            ? t('chhapans.form.soldHint', { volume: formatQuantity(soldVolume, 'cft') })
            : undefined
        }
        allowsDecimals
      />
      <FormTextField
        control={control}
        name="species"
        label={t('chhapans.form.species')}
        placeholder={t('chhapans.form.speciesPlaceholder')}
      />
      <ChipGroup
        label={t('chhapans.form.commonSpecies')}
        options={SPECIES.map(formatName).map((name) => ({ value: name, label: name }))}
        value={getSpeciesName(species, language)}
        onChange={(name) => setValue('species', name, { shouldDirty: true, shouldValidate: true })}
      />
    </FormScreen>
  );
}
