import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, useTheme } from '../theme';
import type { Tone } from '../tokens/colors';
import type { IconName } from '../tokens/icon-names';
import type { Action } from './Button';
import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

export const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'information-outline',
  neutral: 'information-outline',
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

export function Banner({
  message,
  title,
  tone = 'info',
  icon = TONE_ICONS[tone],
  action,
}: BannerProps): ReactElement {
  const styles = useStyles();
  const { foreground, background } = useTheme().tones[tone];
  const textStyle = { color: foreground };
  return (
    <View
      style={[styles.banner, { backgroundColor: background }, action && styles.bannerWithAction]}
    >
      <Icon name={icon} size={22} style={textStyle} />
      <View style={styles.body}>
        <View accessible role={tone === 'danger' ? 'alert' : undefined} aria-live="polite">
          {title ? (
            <Text preset="bodyStrong" style={textStyle}>
              {title}
            </Text>
          ) : null}
          <Text style={textStyle}>{message}</Text>
        </View>
        {action && (
          <SpringPressable aria-label={action.label} onPress={action.onPress} style={styles.action}>
            <Text preset="label" style={[styles.actionLabel, textStyle]}>
              {action.label}
            </Text>
            <Icon name={action.icon ?? 'chevron-right'} size={20} style={textStyle} />
          </SpringPressable>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ radii, sizes, spacing }) => ({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  bannerWithAction: { paddingBottom: 0 },
  body: { flex: 1 },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  actionLabel: { flexShrink: 1 },
}));
