import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, OverlayProvider, Toast } from '@/design-system';
import { type ActiveToast, dismissToast, useToastStore } from '@/store/toast.store';

const TOAST_DURATION_MS = 4_000;
/** Below the top bar and far from the pinned button, so a waiting toast blocks neither. */
const TOP_BAR_HEIGHT = 68;
const TONES = { success: 'success', error: 'danger', info: 'info' } as const;

/** Shows the current toast above `children` and above any sheet that they open. */
export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  const toast = useToastStore(({ toasts }) => toasts[toasts.length - 1]);

  useEffect(() => {
    if (toast === undefined) return;
    // TalkBack reads a live region when it changes, but not reliably when it is mounted.
    AccessibilityInfo.announceForAccessibility(toast.message);
    if (toast.action) return;
    const timer = setTimeout(() => dismissToast(toast.key), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <OverlayProvider overlay={toast && <PositionedToast toast={toast} />}>
      {children}
    </OverlayProvider>
  );
}

function PositionedToast({ toast }: { toast: ActiveToast }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { key, message, tone, action } = toast;
  const answerToast = (): void => {
    dismissToast(key);
    action?.onPress();
  };
  return (
    <View style={[styles.host, !action && styles.passive, { top: insets.top + TOP_BAR_HEIGHT }]}>
      <Toast
        message={message}
        tone={TONES[tone]}
        action={action && { label: action.label, onPress: answerToast }}
        onDismiss={action && (() => dismissToast(key))}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  host: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  passive: { pointerEvents: 'none' },
}));
