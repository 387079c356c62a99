import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, useTheme } from '../theme';
import { TopBar, type TopBarProps } from './TopBar';

export interface ScreenProps extends TopBarProps {
  /** A `GradientHeader` that replaces the top bar. */
  header?: ReactNode;
  /**
   * `scroll` scrolls the children; `list` leaves scrolling to a `CardList` among them. Both pad and
   * space the children. `fullBleed` has no top bar, padding or top inset, for the camera.
   */
  body?: 'scroll' | 'list' | 'fullBleed';
  /** Pinned above the keyboard and the bottom inset. */
  footer?: ReactNode;
  /** The tab bar already covers the bottom inset. */
  isInsideTabs?: boolean;
  /** Tabs stay mounted while hidden, and only the focused one may style the status bar. */
  isFocused?: boolean;
  statusBarStyle?: 'light' | 'dark';
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<ScrollView>;
  testID?: string;
  children?: ReactNode;
}

export function Screen({
  header,
  body = 'scroll',
  footer,
  isInsideTabs = false,
  isFocused = true,
  statusBarStyle,
  contentStyle,
  scrollRef,
  testID,
  children,
  ...topBarProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = isInsideTabs ? 0 : insets.bottom;
  const hasTopBar = !header && body !== 'fullBleed';
  const paddedStyle = [styles.content, header ? styles.contentUnderHeader : null];

  return (
    // An edge-to-edge Android window does not resize for the keyboard, so it needs padding too.
    // The keyboard covers the bottom inset, which the negative offset takes back.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
      testID={testID}
    >
      {isFocused && (
        <StatusBar style={statusBarStyle ?? (hasTopBar && scheme === 'light' ? 'dark' : 'light')} />
      )}
      <View
        style={[
          styles.fill,
          { paddingTop: hasTopBar ? insets.top : 0, paddingBottom: bottomInset },
        ]}
      >
        {header}
        {hasTopBar && (
          <View style={styles.topBar}>
            <TopBar {...topBarProps} />
          </View>
        )}
        {body === 'scroll' ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[paddedStyle, styles.scrollContent, contentStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, body === 'list' && paddedStyle, contentStyle]}>
            {children}
          </View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  topBar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  contentUnderHeader: { paddingTop: spacing.md },
  scrollContent: { flexGrow: 1, paddingBottom: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
}));
