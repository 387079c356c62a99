import { type ReactElement, useState } from 'react';

import { Field, IconButton, ShortcutRow } from '@/design-system';
import { isChhapanRequired } from '@/domain/sale';
import { getSpeciesName } from '@/domain/species';
import { ChhapanPickerSheet } from '@/features/chhapans';
import { useFormatter, useTranslation } from '@/i18n';

import type { ResolvedLine } from './resolve-draft';
import { useSaleDraft } from './sale-draft.store';

export function ChhapanRow({ line, error }: { line: ResolvedLine; error?: string }): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity, language } = useFormatter();
  const updateActiveLine = useSaleDraft((draft) => draft.updateActiveLine);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { chhapan, product, otherItems, availableCftThousandths } = line;
  const isOptional = !isChhapanRequired(product);

  const labels = chhapan
    ? {
        title: `${chhapan.markNo} ${getSpeciesName(chhapan.species, language)}`,
        detail: t('sales.chhapan.remaining', {
          volume: formatQuantity(availableCftThousandths, 'cft'),
        }),
      }
    : {
        title: t('sales.chhapan.choose'),
        detail: isOptional ? t('common.labels.optional') : undefined,
      };

  return (
    <>
      <Field error={error}>
        <ShortcutRow
          {...labels}
          icon="pine-tree"
          onPress={() => setIsPickerOpen(true)}
          trailing={
            chhapan &&
            isOptional && (
              <IconButton
                icon="close"
                variant="plain"
                label={t('sales.chhapan.remove')}
                onPress={() => updateActiveLine({ chhapanId: null })}
              />
            )
          }
        />
      </Field>
      <ChhapanPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        selectedId={chhapan?.id ?? null}
        otherItems={otherItems}
        onSelect={({ id }) => updateActiveLine({ chhapanId: id })}
      />
    </>
  );
}
