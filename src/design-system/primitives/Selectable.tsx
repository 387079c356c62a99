import type { ReactElement } from 'react';

import { playHaptic } from '../haptics';
import { createStyles } from '../theme';
import type { Kind } from '../tokens/kinds';
import { KindIcon } from './IconCircle';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';
import { Text } from './Text';

interface SelectableProps extends SpringPressableProps {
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

interface KindTileProps extends Pick<
  SelectableProps,
  'isSelected' | 'onPress' | 'style' | 'disabled' | 'testID'
> {
  kind: Kind;
  title: string;
  caption?: string;
}

/** A product or ticket type in a grid; `style` sets its width. */
export function KindTile({ kind, title, caption, style, ...props }: KindTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Selectable {...props} style={[styles.tile, style]}>
      <KindIcon kind={kind} />
      <Text preset="label" align="center" numberOfLines={2} style={styles.tileText}>
        {title}
      </Text>
      {caption ? (
        <Text preset="caption" color="muted" align="center" style={styles.tileText}>
          {caption}
        </Text>
      ) : null}
    </Selectable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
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
  tile: {
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
  },
  tileText: { alignSelf: 'stretch' },
}));
