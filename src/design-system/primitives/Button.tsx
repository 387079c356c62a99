import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles, useTheme } from '../theme';
import type { ColorName } from '../tokens/colors';
import type { IconName } from '../tokens/icon-names';
import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

const VARIANTS = {
  primary: { content: 'onPrimary', background: 'primary', border: 'primary' },
  secondary: { content: 'primary', background: 'transparent', border: 'primary' },
  tonal: { content: 'primary', background: 'tint', border: 'tint' },
  ghost: { content: 'muted', background: 'transparent', border: 'transparent' },
  danger: { content: 'onDanger', background: 'danger', border: 'danger' },
  dangerOutline: { content: 'danger', background: 'transparent', border: 'danger' },
} satisfies Record<string, Record<'content' | 'background' | 'border', ColorName>>;

/** What a button inside another primitive needs. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

interface ButtonProps extends Action {
  variant?: keyof typeof VARIANTS;
  /** `large` is 60 points high and the default for `primary` and `danger`; `medium` is 48. */
  size?: 'large' | 'medium';
  /** An amount at the trailing edge. */
  trailingText?: string;
  isLoading?: boolean;
  disabled?: boolean;
  /** Shares the width of a `Row` with its siblings. */
  fills?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = variant === 'primary' || variant === 'danger' ? 'large' : 'medium',
  trailingText,
  isLoading = false,
  disabled = false,
  fills = false,
  style,
  ...props
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { content, background, border } = VARIANTS[variant];
  const preset = size === 'large' ? 'subtitle' : 'label';
  return (
    <SpringPressable
      {...props}
      aria-label={trailingText ? `${label}, ${trailingText}` : label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[background], borderColor: colors[border] },
        fills && styles.fill,
        isLoading && styles.loading,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isLoading && <Icon name={icon} size={size === 'large' ? 24 : 20} color={content} />}
      <View style={[styles.texts, trailingText !== undefined && styles.textsApart]}>
        <Text
          preset={preset}
          color={content}
          align={trailingText ? 'left' : 'center'}
          style={styles.text}
        >
          {label}
        </Text>
        {trailingText !== undefined && (
          <Text preset={preset} color={content} shrinksToFit>
            {trailingText}
          </Text>
        )}
      </View>
    </SpringPressable>
  );
}

const useStyles = createStyles(({ spacing, sizes }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: sizes.mainButton / 2,
    borderWidth: sizes.border,
  },
  large: { minHeight: sizes.mainButton },
  medium: { minHeight: sizes.touchTarget },
  fill: { flex: 1 },
  loading: { opacity: 1 },
  texts: { flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  textsApart: { flex: 1, flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
  text: { flexShrink: 1 },
}));
