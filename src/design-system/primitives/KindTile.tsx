import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme';
import type { Kind } from '../tokens/kinds';
import { KindIcon } from './IconCircle';
import { Selectable, type SelectableProps } from './Selectable';
import { Text } from './Text';

const LAYOUTS = {
  column: { iconSize: 48, titlePreset: 'label', align: 'center' },
  row: { iconSize: 36, titlePreset: 'label', align: 'left' },
  dense: { iconSize: 32, titlePreset: 'captionStrong', align: 'center' },
} as const;

export type KindTileLayout = keyof typeof LAYOUTS;

interface KindTileProps extends Pick<
  SelectableProps,
  'isSelected' | 'onPress' | 'style' | 'disabled' | 'testID'
> {
  kind: Kind;
  title: string;
  caption?: string;
  /** `row` puts the icon beside the text. `dense` keeps `caption` only in the accessible name. */
  layout?: KindTileLayout;
}

/** A product or ticket type in a grid; `style` sets its width. */
export function KindTile({
  kind,
  title,
  caption,
  layout = 'column',
  style,
  ...props
}: KindTileProps): ReactElement {
  const styles = useStyles();
  const { iconSize, titlePreset, align } = LAYOUTS[layout];
  const isDense = layout === 'dense';
  return (
    <Selectable
      {...props}
      aria-label={isDense && caption ? `${title}, ${caption}` : undefined}
      style={[styles.tile, styles[layout], style]}
    >
      <KindIcon kind={kind} size={iconSize} />
      <View style={layout === 'row' ? styles.rowTexts : styles.columnTexts}>
        <Text preset={titlePreset} align={align} numberOfLines={2}>
          {title}
        </Text>
        {caption && !isDense ? (
          <Text preset="caption" color="muted" align={align}>
            {caption}
          </Text>
        ) : null}
      </View>
    </Selectable>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  tile: { alignItems: 'center', gap: 2, paddingVertical: spacing.sm, borderRadius: radii.card },
  column: { paddingHorizontal: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.sm, paddingLeft: spacing.sm, paddingRight: spacing.xs },
  dense: { paddingHorizontal: 2, paddingBottom: spacing.xs, borderRadius: radii.control },
  columnTexts: { alignSelf: 'stretch', gap: 2 },
  rowTexts: { flex: 1 },
}));
