import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, useTheme } from '../theme';

interface ProgressBarProps {
  /** From 0 to 1; other values are clamped and NaN counts as 0. */
  fraction: number;
  /** The accessible name. Omit it when text beside the bar already gives the figure. */
  label?: string;
  /** A theme colour value, such as `kindColors[kind].foreground`. */
  color?: string;
  /** Replaces the border colour behind the bar, for use on a `HeroCard`. */
  trackColor?: string;
}

export function ProgressBar({
  fraction,
  label,
  color,
  trackColor,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.min(Math.max(fraction || 0, 0), 1) * 100;
  return (
    <View
      role="progressbar"
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, { backgroundColor: trackColor ?? colors.border }]}
    >
      <View
        style={[styles.bar, { width: `${percent}%`, backgroundColor: color ?? colors.primary }]}
      />
    </View>
  );
}

const useStyles = createStyles(({ radii }) => ({
  track: {
    height: 6,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  bar: { height: '100%', borderRadius: radii.pill },
}));
