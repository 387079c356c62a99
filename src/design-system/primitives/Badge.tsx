import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, useTheme } from '../theme';
import { COLORS, createTones, type Tone } from '../tokens/colors';
import type { IconName } from '../tokens/icon-names';
import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

/** The header is dark in both schemes, so only the light tones stand out on it. */
const HEADER_TONES = createTones(COLORS.light);

interface BadgeProps {
  label: string;
  /** `header` and `camera` are translucent, for use over the gradient and the camera. */
  tone?: Tone | 'header' | 'camera';
  icon?: IconName;
}

function Pill({
  label,
  tone = 'neutral',
  icon,
  isLarge,
}: BadgeProps & { isLarge: boolean }): ReactElement {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const { foreground, background } = {
    ...(isLarge ? HEADER_TONES : tones),
    header: { foreground: colors.onHeader, background: colors.headerControl },
    camera: { foreground: colors.onHeader, background: colors.cameraControl },
  }[tone];
  return (
    <View style={[styles.pill, isLarge && styles.largePill, { backgroundColor: background }]}>
      {icon && <Icon name={icon} size={isLarge ? 18 : 14} style={{ color: foreground }} />}
      <Text preset="captionStrong" style={[styles.label, { color: foreground }]}>
        {label}
      </Text>
    </View>
  );
}

/** A small status or count inside a row or card. */
export function Badge(props: BadgeProps): ReactElement {
  return (
    <View style={useStyles().frame}>
      <Pill {...props} isLarge={false} />
    </View>
  );
}

interface StatusPillProps extends BadgeProps {
  onPress?: () => void;
  accessibilityLabel?: string;
  testID?: string;
}

/** A status in a header. With `onPress` it is a button with a full-size touch target. */
export function StatusPill({
  onPress,
  accessibilityLabel,
  testID,
  ...props
}: StatusPillProps): ReactElement {
  const styles = useStyles();
  const pill = <Pill {...props} isLarge />;
  if (!onPress)
    return (
      <View testID={testID} style={styles.frame}>
        {pill}
      </View>
    );
  return (
    <SpringPressable
      aria-label={accessibilityLabel ?? props.label}
      testID={testID}
      onPress={onPress}
      style={[styles.frame, styles.touchTarget]}
    >
      {pill}
    </SpringPressable>
  );
}

const useStyles = createStyles(({ radii, sizes, spacing }) => ({
  frame: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
  touchTarget: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.card,
  },
  largePill: { minHeight: 32, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
}));
