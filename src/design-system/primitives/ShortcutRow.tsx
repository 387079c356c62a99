import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme';
import type { IconName } from '../tokens/icon-names';
import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

interface ShortcutRowProps {
  icon: IconName;
  title: string;
  /** Muted text after the title. */
  detail?: string;
  onPress: () => void;
  /** A control that replaces the chevron, such as a clear button. */
  trailing?: ReactNode;
  testID?: string;
}

/** A compact standalone row that opens a picker or a screen. */
export function ShortcutRow({
  icon,
  title,
  detail,
  trailing,
  ...props
}: ShortcutRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <SpringPressable {...props} style={styles.row}>
        <Icon name={icon} color="primary" />
        <Text preset="bodyStrong" numberOfLines={2} style={styles.title}>
          {title}
          {detail ? <Text preset="caption" color="muted">{` · ${detail}`}</Text> : null}
        </Text>
        {!trailing && <Icon name="chevron-right" color="muted" />}
      </SpringPressable>
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
}));
