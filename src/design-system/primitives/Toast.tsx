import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, useTheme } from '../theme';
import type { Tone } from '../tokens/colors';
import { TONE_ICONS } from './Banner';
import type { Action } from './Button';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

interface ToastProps {
  message: string;
  tone?: Tone;
  action?: Omit<Action, 'icon'>;
  /** Adds a close button. */
  onDismiss?: () => void;
}

/** The toast's card; its host positions it, announces it and decides how long it stays. */
export function Toast({ message, tone = 'success', action, onDismiss }: ToastProps): ReactElement {
  const styles = useStyles();
  const { controlLabels } = useTheme();
  return (
    <View style={styles.toast}>
      <View accessible role="alert" style={styles.content}>
        <IconCircle icon={TONE_ICONS[tone]} tone={tone} size={32} />
        <Text color="onToast" style={styles.message}>
          {message}
        </Text>
      </View>
      <View style={styles.buttons}>
        {action && (
          <SpringPressable onPress={action.onPress} style={styles.button}>
            <Text preset="label" color="toastAction">
              {action.label}
            </Text>
          </SpringPressable>
        )}
        {onDismiss && (
          <SpringPressable
            aria-label={controlLabels.close}
            onPress={onDismiss}
            style={styles.button}
          >
            <Icon name="close" size={20} color="onToast" />
          </SpringPressable>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.toast,
    elevation: 6,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 190,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  message: { flex: 1 },
  buttons: { flexDirection: 'row' },
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
