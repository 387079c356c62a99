import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, createStyles, Icon, Stepper, Text, useIsShortScreen } from '@/design-system';
import { LIMITS } from '@/domain/limits';
import { THOUSANDTHS_PER_UNIT } from '@/domain/quantity';
import { isChhapanRequired } from '@/domain/sale';
import { useFormatter, useTranslation } from '@/i18n';

import { ChhapanRow } from './ChhapanRow';
import { QuantityChips, TimberShortcuts } from './QuantityShortcuts';
import type { ResolvedLine } from './resolve-draft';
import { getActiveLine, useSaleDraft } from './sale-draft.store';
import { useLineErrorText, useResolvedSale } from './use-resolved-sale';

/** The quantity card's usual height, so that the tiles stay under the thumb when it appears. */
const PROMPT_HEIGHT = 134;
const NO_BREAK_SPACE = '\u00A0';

function ActiveLineEditor({ line }: { line: ResolvedLine }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity, numberingSystem } = useFormatter();
  const styles = useStyles();
  const quantityText = useSaleDraft((draft) => getActiveLine(draft)?.quantityText ?? '');
  const updateActiveLine = useSaleDraft((draft) => draft.updateActiveLine);
  const errorText = useLineErrorText(line);
  const { product, qtyThousandths, unitPrice, isMemberPrice, error } = line;
  const isTimber = product.unit === 'cft';
  const calculation = `${formatQuantity(qtyThousandths)} × ${formatMoney(unitPrice).replace(' ', NO_BREAK_SPACE)}`;

  return (
    <>
      {isTimber && (
        <ChhapanRow line={line} error={error?.field === 'chhapan' ? errorText : undefined} />
      )}
      <Card style={styles.card}>
        <View style={styles.stepper}>
          <Stepper
            size="large"
            label={t(`common.unitNames.${product.unit}`)}
            caption={isMemberPrice ? `${calculation}\n${t('sales.memberPrice')}` : calculation}
            value={quantityText}
            onChangeText={(text) => updateActiveLine({ quantityText: text })}
            min={1}
            max={LIMITS.quantityThousandths / THOUSANDTHS_PER_UNIT}
            allowsDecimals={product.unit !== 'piece'}
            numberingSystem={numberingSystem}
            error={error?.field === 'quantity' ? errorText : undefined}
          />
        </View>
        {!isChhapanRequired(product) && <QuantityChips unit={product.unit} />}
        {isTimber && <TimberShortcuts availableCftThousandths={line.availableCftThousandths} />}
      </Card>
    </>
  );
}

/** The quantity and chhapan of the active line, or a prompt when there is none. */
export function LineEditor(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { lines } = useResolvedSale();
  const activeIndex = useSaleDraft((draft) => draft.activeIndex);
  const isShortScreen = useIsShortScreen();
  const line = lines.find(({ lineIndex }) => lineIndex === activeIndex);
  if (line) return <ActiveLineEditor line={line} />;
  return (
    <View style={[styles.prompt, isShortScreen && styles.shortPrompt]}>
      <Icon name="arrow-up" color="muted" />
      <Text color="muted" align="center" style={styles.promptText}>
        {t(lines.length === 0 ? 'sales.chooseProduct' : 'sales.chooseNextProduct')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  card: { minHeight: PROMPT_HEIGHT, gap: spacing.sm, paddingHorizontal: spacing.md },
  stepper: { flexGrow: 1, justifyContent: 'center', paddingLeft: spacing.xs },
  prompt: {
    minHeight: PROMPT_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  shortPrompt: { minHeight: sizes.touchTarget, flexDirection: 'row', paddingVertical: spacing.sm },
  promptText: { flexShrink: 1 },
}));
