import { createContext, type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import ActionSheet, { type ActionSheetRef, ScrollView } from 'react-native-actions-sheet';

import { createStyles, useTheme } from '../theme';
import type { ColorName } from '../tokens/colors';
import { IconButton } from './IconButton';
import { useSheetOverlay } from './Overlay';
import { Text } from './Text';

const LIST_HEIGHT_RATIO = 0.7;
/** Android gives a modal's window the input focus shortly after it reports the modal as shown. */
const WINDOW_FOCUS_DELAY_MS = 200;

/**
 * The scroll view that a virtualized list must use inside a sheet. The sheet's pan recognizer runs
 * even when `gestureEnabled` is false, and on Android it cancels the touches of any other.
 */
export const ListScrollViewContext = createContext<typeof ScrollView | undefined>(undefined);

interface SheetProps {
  isOpen: boolean;
  /** Called after the user dismisses the sheet; it must set `isOpen` to false. */
  onClose: () => void;
  /** Called before a dismissal; returning false keeps the sheet open. */
  onRequestClose?: () => boolean;
  /** Focus a field here. `autoFocus` runs too early in a modal, and opens no keyboard. */
  onReadyForInput?: () => void;
  /** Shown with a close button. */
  title?: string;
  /** Replaces the title bar, on a band of `headerColor`. */
  header?: ReactNode;
  headerColor?: ColorName;
  handleColor?: ColorName;
  /** `scroll` fits the content; `list` is a tall fixed area for a search field and a `CardList`. */
  body?: 'scroll' | 'list';
  /** Pinned under the body. */
  footer?: ReactNode;
  testID?: string;
  children?: ReactNode;
}

/** A modal bottom sheet. Its content mounts on opening, so state inside it starts afresh. */
export function Sheet({ isOpen, ...props }: SheetProps): ReactElement | null {
  return isOpen ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  onClose,
  onRequestClose,
  onReadyForInput,
  title,
  header,
  headerColor = 'background',
  handleColor = 'outline',
  body = 'scroll',
  footer,
  testID,
  children,
}: Omit<SheetProps, 'isOpen'>): ReactElement {
  const styles = useStyles();
  const { colors, controlLabels } = useTheme();
  const { height: windowHeight } = useWindowDimensions();
  const sheetRef = useRef<ActionSheetRef>(null);
  const focusTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const overlay = useSheetOverlay();
  // The library's swipe handler keeps the callbacks of the first render, when no form is filled.
  const callbacks = useRef({ onClose, onRequestClose });

  useEffect(() => {
    callbacks.current = { onClose, onRequestClose };
  });

  useEffect(() => {
    // A field that stayed focused behind the sheet would reopen the keyboard when it closes.
    Keyboard.dismiss();
    sheetRef.current?.show();
    return () => clearTimeout(focusTimer.current);
  }, []);

  function scheduleFocus(): void {
    if (onReadyForInput) focusTimer.current = setTimeout(onReadyForInput, WINDOW_FOCUS_DELAY_MS);
  }

  function canClose(): boolean {
    return callbacks.current.onRequestClose?.() ?? true;
  }

  function requestClose(): void {
    if (canClose()) sheetRef.current?.hide();
  }

  return (
    <ActionSheet
      ref={sheetRef}
      onOpen={scheduleFocus}
      onClose={() => callbacks.current.onClose()}
      onRequestClose={canClose}
      // The drag gesture would compete with a virtualized list's scrolling.
      gestureEnabled={body === 'scroll'}
      CustomHeaderComponent={<View />}
      drawUnderStatusBar={false}
      useBottomSafeAreaPadding
      overlayColor={colors.backdrop}
      defaultOverlayOpacity={1}
      // TalkBack would start on the backdrop instead of the heading. It closes sheets with Back.
      backdropProps={{
        role: 'button',
        'aria-label': controlLabels.close,
        importantForAccessibility: 'no',
      }}
      ExtraOverlayComponent={overlay}
      // Android draws an elevated view above its later siblings, the overlay included.
      disableElevation
      containerStyle={styles.sheet}
      testIDs={{ sheet: testID }}
    >
      <View
        style={[styles.header, !header && styles.topEdge, { backgroundColor: colors[headerColor] }]}
      >
        <View style={[styles.handle, { backgroundColor: colors[handleColor] }]} />
        {header}
        {!header && title ? (
          <View style={styles.titleBar}>
            <Text role="heading" preset="title" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={controlLabels.close} onPress={requestClose} />
          </View>
        ) : null}
      </View>
      {body === 'scroll' ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.body}
          contentContainerStyle={[styles.content, styles.scrollContent]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.body, styles.content, { height: windowHeight * LIST_HEIGHT_RATIO }]}>
          <ListScrollViewContext value={ScrollView}>{children}</ListScrollViewContext>
        </View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </ActionSheet>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  sheet: {
    backgroundColor: colors.background,
    borderTopLeftRadius: radii.header,
    borderTopRightRadius: radii.header,
  },
  header: {
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.header,
    borderTopRightRadius: radii.header,
  },
  // In the dark theme the sheet and its backdrop are almost the same colour.
  topEdge: { borderTopWidth: sizes.border, borderColor: colors.border },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    opacity: 0.6,
  },
  titleBar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  body: { flexGrow: 0, flexShrink: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  scrollContent: { paddingBottom: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
}));
