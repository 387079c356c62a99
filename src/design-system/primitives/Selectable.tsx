import type { ReactElement } from 'react';

import { playHaptic } from '../haptics';
import { createStyles } from '../theme';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';

export interface SelectableProps extends SpringPressableProps {
  /** Makes the control a radio button; leave it undefined for a plain button. */
  isSelected?: boolean;
}

/** A bordered surface that gets the tint and a thick border while selected. */
export function Selectable({
  isSelected,
  onPress,
  style,
  ...props
}: SelectableProps): ReactElement {
  const styles = useStyles();
  return (
    <SpringPressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      {...props}
      onPress={() => {
        playHaptic('select');
        onPress();
      }}
      style={[styles.surface, isSelected && styles.selected, style]}
    />
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  surface: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    borderRadius: radii.control,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  // An inset outline thickens the border without moving the content.
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.tint,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: sizes.selectedBorder,
    outlineOffset: -sizes.selectedBorder,
  },
}));
