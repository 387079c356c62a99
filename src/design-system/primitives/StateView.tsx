import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme';
import type { Tone } from '../tokens/colors';
import type { IconName } from '../tokens/icon-names';
import { useIsShortScreen } from '../use-is-short-screen';
import { type Action, Button } from './Button';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

export interface StateViewProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  tone?: Tone;
  action?: Action;
  secondaryAction?: Action;
}

/** An empty, failed or blocked state, centred in the free space of its parent. */
export function StateView({
  icon,
  title,
  message,
  tone,
  action,
  secondaryAction,
}: StateViewProps): ReactElement {
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  return (
    <View style={[styles.container, isShortScreen && styles.shortContainer]}>
      <IconCircle icon={icon} tone={tone} size={isShortScreen ? 64 : 80} />
      <View aria-live="polite" style={styles.texts}>
        <Text role="heading" preset="title" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="muted" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {(action ?? secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button {...action} size="medium" />}
          {secondaryAction && <Button {...secondaryAction} variant="ghost" />}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  shortContainer: { gap: spacing.sm, paddingVertical: spacing.sm },
  texts: { gap: spacing.xs, width: '100%', maxWidth: 320 },
  actions: { gap: spacing.xs, minWidth: 180, maxWidth: '100%', paddingTop: spacing.xs },
}));
