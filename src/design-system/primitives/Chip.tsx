import type { ReactElement, ReactNode } from 'react';
import { ScrollView, type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles } from '../theme';
import type { IconName } from '../tokens/icon-names';
import { Icon } from './Icon';
import { Selectable } from './Selectable';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Shows the icon alone; `label` remains the accessible name. */
  isIconOnly?: boolean;
  /** Makes the chip a radio button; leave it undefined for a plain button. */
  isSelected?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  icon,
  isIconOnly = false,
  style,
  ...props
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = props.isSelected ? 'primary' : 'text';
  return (
    <Selectable {...props} aria-label={label} style={[styles.chip, style]}>
      {icon && <Icon name={icon} size={isIconOnly ? 24 : 20} color={color} />}
      {!isIconOnly && (
        <Text preset="bodyStrong" color={color} align="center" style={styles.label}>
          {label}
        </Text>
      )}
    </Selectable>
  );
}

export interface ChipOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  disabled?: boolean;
}

export interface ChipGroupProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** `fill` stretches the chips across the row, `wrap` keeps their width, `scroll` suits filters. */
  layout?: 'fill' | 'wrap' | 'scroll';
  /** Extra chips after the options, such as a calendar button. */
  children?: ReactNode;
}

/** A single choice among a few options. */
export function ChipGroup<Value extends string | number | boolean>({
  label,
  options,
  value,
  onChange,
  layout = 'fill',
  children,
}: ChipGroupProps<Value>): ReactElement {
  const styles = useStyles();
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, layout !== 'scroll' && styles.wrappingGroup]}
    >
      {options.map(({ value: optionValue, ...option }) => (
        <Chip
          key={String(optionValue)}
          {...option}
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
          style={
            layout === 'fill' && [
              styles.fillingChip,
              options.length === 2 && !children && styles.halfChip,
            ]
          }
        />
      ))}
      {children}
    </View>
  );
  if (layout !== 'scroll') return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {group}
    </ScrollView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  fillingChip: { flexGrow: 1, paddingHorizontal: spacing.sm },
  halfChip: { flexBasis: '40%', gap: spacing.xs, paddingHorizontal: 2 },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', gap: spacing.sm },
  wrappingGroup: { flexWrap: 'wrap' },
  // The negative margin lets the chips scroll through the screen's side padding.
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollContent: { paddingHorizontal: spacing.lg },
}));
