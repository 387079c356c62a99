import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import ActionSheet, { type ActionSheetRef, ScrollView } from 'react-native-actions-sheet';

import { createStyles, useTheme } from '../theme';
import type { ColorName } from '../tokens/colors';
import { IconButton } from './IconButton';
import { Text } from './Text';

const LIST_HEIGHT_RATIO = 0.7;

interface SheetProps {
  isOpen: boolean;
  /** Called after the user dismisses the sheet; it must set `isOpen` to false. */
  onClose: () => void;
  /** Called before a dismissal; returning false keeps the sheet open. */
  onRequestClose?: () => boolean;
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

  useEffect(() => {
    sheetRef.current?.show();
  }, []);

  function requestClose(): void {
    if (onRequestClose?.() ?? true) sheetRef.current?.hide();
  }

  return (
    <ActionSheet
      ref={sheetRef}
      onClose={() => onClose()}
      onRequestClose={onRequestClose}
      // The drag gesture would compete with a virtualized list's scrolling.
      gestureEnabled={body === 'scroll'}
      CustomHeaderComponent={<View />}
      drawUnderStatusBar={false}
      useBottomSafeAreaPadding
      overlayColor={colors.backdrop}
      defaultOverlayOpacity={1}
      backdropProps={{ role: 'button', 'aria-label': controlLabels.close }}
      containerStyle={styles.sheet}
      testIDs={{ sheet: testID }}
    >
      <View style={[styles.header, { backgroundColor: colors[headerColor] }]}>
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
          {children}
        </View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </ActionSheet>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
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
