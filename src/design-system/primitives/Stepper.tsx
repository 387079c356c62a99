import { type ReactElement, type Ref, useState } from 'react';
import { type TextInput, useWindowDimensions, View } from 'react-native';

import type { NumberingSystem } from '@/domain/device-settings';
import { convertDigits, convertToLatinDigits } from '@/domain/digits';
import { formatQuantity, parseQuantity, THOUSANDTHS_PER_UNIT } from '@/domain/quantity';

import { playHaptic } from '../haptics';
import { createStyles, useTheme } from '../theme';
import { getTextStyle } from '../tokens/typography';
import { Field } from './Field';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { BareInput } from './TextField';

/** An upper bound on a digit's width as a share of the font size, in both numbering systems. */
const DIGIT_WIDTH_RATIO = 0.66;
const MAX_INPUT_WIDTH = 140;
const SHORT_VALUE_PRESETS = { medium: 'headline', large: 'display' } as const;

export interface StepperProps {
  label: string;
  caption?: string;
  /** The typed text in Latin digits. The caller parses it, so bad input gets an error. */
  value: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  /** The bounds of the buttons, in whole units. */
  min?: number;
  max?: number;
  allowsDecimals?: boolean;
  numberingSystem: NumberingSystem;
  size?: 'medium' | 'large';
  error?: string;
  ref?: Ref<TextInput>;
}

/** A labelled number with minus and plus buttons. Tapping the number opens the number pad. */
export function Stepper({
  label,
  caption,
  value,
  onChangeText,
  onBlur,
  min = 0,
  max = Infinity,
  allowsDecimals = false,
  numberingSystem,
  size = 'medium',
  error,
  ref,
}: StepperProps): ReactElement {
  const styles = useStyles();
  const { controlLabels, language } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);

  const parsed = parseQuantity(value);
  const thousandths = parsed.ok ? parsed.value : 0;
  const minThousandths = min * THOUSANDTHS_PER_UNIT;
  const maxThousandths = max * THOUSANDTHS_PER_UNIT;

  function stepBy(stepCount: number): void {
    const next = thousandths + stepCount * THOUSANDTHS_PER_UNIT;
    playHaptic('select');
    onChangeText(formatQuantity(Math.min(Math.max(next, minThousandths), maxThousandths), 'latin'));
  }

  const preset = value.length <= 3 ? SHORT_VALUE_PRESETS[size] : 'title';
  const { fontSize } = getTextStyle(preset, language, value);
  const width = Math.min(
    value.length * fontSize * fontScale * DIGIT_WIDTH_RATIO + 8,
    MAX_INPUT_WIDTH,
  );

  return (
    <Field error={error}>
      <View style={styles.row}>
        <View style={styles.labels}>
          <Text preset="label">{label}</Text>
          {caption ? (
            <Text preset="caption" color="muted">
              {caption}
            </Text>
          ) : null}
        </View>
        <View style={styles.controls}>
          <IconButton
            icon="minus"
            variant="tonal"
            label={controlLabels.decrease(label)}
            disabled={thousandths <= minThousandths}
            onPress={() => stepBy(-1)}
          />
          <BareInput
            ref={ref}
            aria-label={label}
            preset={preset}
            inputMode={allowsDecimals ? 'decimal' : 'numeric'}
            selectTextOnFocus
            value={convertDigits(value, numberingSystem)}
            onChangeText={(text) => onChangeText(convertToLatinDigits(text))}
            onFocus={() => setIsFocused(true)}
            onBlur={() => {
              setIsFocused(false);
              onBlur?.();
            }}
            style={[
              styles.input,
              { width },
              isFocused && styles.focusedInput,
              error ? styles.invalidInput : null,
            ]}
          />
          <IconButton
            icon="plus"
            variant="tonal"
            label={controlLabels.increase(label)}
            disabled={thousandths >= maxThousandths}
            onPress={() => stepBy(1)}
          />
        </View>
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  labels: { flexGrow: 1, flexBasis: 92 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  input: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    borderRadius: radii.control,
    textAlign: 'center',
  },
  focusedInput: { backgroundColor: colors.tint },
  invalidInput: { color: colors.danger },
}));
