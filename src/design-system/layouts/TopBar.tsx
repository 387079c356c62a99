import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../primitives/IconButton';
import { Text } from '../primitives/Text';
import { createStyles, useTheme } from '../theme';

export interface TopBarProps {
  title?: string;
  subtitle?: string;
  /** Adds the back button. */
  onBack?: () => void;
  /** Controls at the trailing edge. */
  actions?: ReactNode;
}

export function TopBar({
  title,
  subtitle,
  onBack,
  actions,
  isOnGradient = false,
}: TopBarProps & { isOnGradient?: boolean }): ReactElement | null {
  const styles = useStyles();
  const { controlLabels } = useTheme();
  if (!title && !onBack && !actions) return null;
  return (
    <View style={styles.bar}>
      {onBack && (
        <IconButton
          icon="arrow-left"
          variant={isOnGradient ? 'header' : 'card'}
          label={controlLabels.back}
          onPress={onBack}
        />
      )}
      <View style={styles.titles}>
        {title ? (
          <Text
            role="heading"
            preset={isOnGradient ? 'subtitle' : 'title'}
            color={isOnGradient ? 'onHeader' : 'text'}
            numberOfLines={2}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text preset="caption" color={isOnGradient ? 'onHeaderMuted' : 'muted'} numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '55%' },
}));
