import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GradientSurface } from '../primitives/GradientSurface';
import { createStyles, useTheme } from '../theme';
import { TopBar, type TopBarProps } from './TopBar';

interface GradientHeaderProps extends TopBarProps {
  style?: StyleProp<ViewStyle>;
  /** Content under the title. Its text uses `onHeader` or `onHeaderMuted`. */
  children?: ReactNode;
}

/** The green header that extends under the status bar; pass it to `Screen` as `header`. */
export function GradientHeader({
  style,
  children,
  ...topBarProps
}: GradientHeaderProps): ReactElement {
  const styles = useStyles();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <GradientSurface style={[styles.header, { paddingTop: insets.top + spacing.sm }, style]}>
      <TopBar {...topBarProps} isOnGradient />
      {children}
    </GradientSurface>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  header: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
  },
}));
