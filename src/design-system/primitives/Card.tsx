import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles } from '../theme';
import { GradientSurface } from './GradientSurface';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

interface CardProps {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

/** A padded surface whose children are 12 points apart. */
export function Card({ onPress, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.base, styles.card, style];
  if (onPress) return <SpringPressable {...props} onPress={onPress} style={cardStyle} />;
  return <View {...props} style={cardStyle} />;
}

/** The headline figure of a screen. Text inside uses `onHeader` or `onHeaderMuted`. */
export function HeroCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <GradientSurface style={[styles.base, styles.hero]}>{children}</GradientSurface>;
}

interface TotalsCardProps {
  label: string;
  amount: string;
  caption?: string;
  /** Rows above the total, such as `KeyValueRow`. */
  children?: ReactNode;
}

export function TotalsCard({ label, amount, caption, children }: TotalsCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.base, styles.totals]}>
      {children}
      <View accessible style={styles.totalRow}>
        <View style={styles.totalLabel}>
          <Text preset="label">{label}</Text>
          {caption ? (
            <Text preset="caption" color="muted">
              {caption}
            </Text>
          ) : null}
        </View>
        <Text preset="headline" color="primary" shrinksToFit>
          {amount}
        </Text>
      </View>
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  base: { borderRadius: radii.card, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  card: {
    gap: spacing.md,
    backgroundColor: colors.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  hero: { gap: spacing.xs, paddingVertical: spacing.lg },
  totals: { gap: spacing.sm, backgroundColor: colors.tint },
  totalRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  totalLabel: { flexShrink: 1 },
  divider: { height: sizes.border, backgroundColor: colors.border },
}));
