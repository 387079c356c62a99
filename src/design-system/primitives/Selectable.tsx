import type { ReactElement } from 'react';
import { View } from 'react-native';

import { playHaptic } from '../haptics';
import { createStyles } from '../theme';
import type { Kind } from '../tokens/kinds';
import { KindIcon } from './IconCircle';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';
import { Text } from './Text';

const COMPACT_ICON_SIZE = 36;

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
  /** Puts a smaller icon beside the text, for half the height. */
  isCompact?: boolean;
}

/** A product or ticket type in a grid; `style` sets its width. */
export function KindTile({
  kind,
  title,
  caption,
  isCompact = false,
  style,
  ...props
}: KindTileProps): ReactElement {
  const styles = useStyles();
  const align = isCompact ? 'left' : 'center';
  return (
    <Selectable {...props} style={[styles.tile, isCompact && styles.compactTile, style]}>
      <KindIcon kind={kind} size={isCompact ? COMPACT_ICON_SIZE : undefined} />
      <View style={isCompact ? styles.compactTileTexts : styles.tileTexts}>
        <Text preset="label" align={align} numberOfLines={2}>
          {title}
        </Text>
        {caption ? (
          <Text preset="caption" color="muted" align={align}>
            {caption}
          </Text>
        ) : null}
      </View>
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
  tileTexts: { alignSelf: 'stretch', gap: 2 },
  compactTile: { flexDirection: 'row', gap: spacing.sm, paddingLeft: spacing.sm },
  compactTileTexts: { flex: 1 },
}));
