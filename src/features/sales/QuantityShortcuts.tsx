import { memo, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Chip, createStyles, Row } from '@/design-system';
import type { Unit } from '@/domain/catalog';
import { formatQuantity, parseQuantity, THOUSANDTHS_PER_UNIT } from '@/domain/quantity';
import { useFormatter, useTranslation } from '@/i18n';

import { getActiveLine, useSaleDraft, useSaleDraftStore } from './sale-draft.store';
import { VolumeCalculatorSheet } from './VolumeCalculatorSheet';

const COMMON_QUANTITIES: Record<Unit, readonly number[]> = {
  bhari: [1, 2, 3, 5, 10],
  kg: [10, 20, 25, 50, 100],
  cft: [1, 2, 5, 10, 20],
  piece: [1, 2, 5, 10, 20],
};

function useSetQuantity(): (thousandths: number) => void {
  const { updateActiveLine } = useSaleDraftStore().getState();
  return (thousandths) => updateActiveLine({ quantityText: formatQuantity(thousandths, 'latin') });
}

function useIsActiveQuantity(thousandths: number): boolean {
  return useSaleDraft((draft) => {
    const quantity = parseQuantity(getActiveLine(draft)?.quantityText ?? '');
    return quantity.ok && quantity.value === thousandths;
  });
}

function QuantityChip({ thousandths }: { thousandths: number }): ReactElement {
  const formatter = useFormatter();
  const styles = useStyles();
  const setQuantity = useSetQuantity();
  return (
    <Chip
      label={formatter.formatQuantity(thousandths)}
      isSelected={useIsActiveQuantity(thousandths)}
      onPress={() => setQuantity(thousandths)}
      style={styles.quantityChip}
    />
  );
}

export const QuantityChips = memo(function QuantityChips({ unit }: { unit: Unit }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('sales.commonQuantities')} style={styles.quantityChips}>
      {COMMON_QUANTITIES[unit].map((quantity) => (
        <QuantityChip key={quantity} thousandths={quantity * THOUSANDTHS_PER_UNIT} />
      ))}
    </View>
  );
});

export const TimberShortcuts = memo(function TimberShortcuts({
  availableCftThousandths,
}: {
  availableCftThousandths: number;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const setQuantity = useSetQuantity();
  const isAllSelected = useIsActiveQuantity(availableCftThousandths);
  const [isCalculatorOpen, setIsCalculatorOpen] = useState(false);
  return (
    <>
      <Row gap="sm" align="stretch" wraps>
        {availableCftThousandths > 0 && (
          <Chip
            label={t('sales.chhapan.allRemaining')}
            isSelected={isAllSelected}
            onPress={() => setQuantity(availableCftThousandths)}
            style={styles.timberChip}
          />
        )}
        <Chip
          icon="calculator-variant-outline"
          label={t('sales.calculator.open')}
          onPress={() => setIsCalculatorOpen(true)}
          style={styles.timberChip}
        />
      </Row>
      {isCalculatorOpen && (
        <VolumeCalculatorSheet
          onUseVolume={setQuantity}
          onClose={() => setIsCalculatorOpen(false)}
        />
      )}
    </>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  quantityChips: { flexDirection: 'row', justifyContent: 'space-between' },
  quantityChip: { width: '18%', paddingHorizontal: 0 },
  timberChip: { flexGrow: 1, paddingHorizontal: spacing.sm },
}));
