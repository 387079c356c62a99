import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme';
import type { Tone } from '../tokens/colors';
import type { IconName } from '../tokens/icon-names';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';
import { Text } from './Text';

/** The glyph has wide side bearings, which would take width from the title. */
const CHEVRON_STYLE = { marginHorizontal: -6 };
/** Such a title is narrower than its usual basis, which would wrap `value` needlessly. */
const SHORT_TITLE_LENGTH = 6;

export interface ListRowProps extends Pick<
  SpringPressableProps,
  'role' | 'aria-checked' | 'aria-label' | 'disabled' | 'testID'
> {
  title: string;
  subtitle?: string;
  /** Shown in a circle of `tone`. Use `leading` for a `KindIcon` or an `Avatar`. */
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** An amount or the current setting, at the end of the title line. */
  value?: string;
  /** Replaces the chevron of a pressable row; null hides it. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Content under the subtitle, such as badges or a `ProgressBar`. */
  children?: ReactNode;
}

/** A row of a `ListGroup` or `CardList`; with `icon` and `onPress` it is a menu row. */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  onPress,
  trailing = onPress && <Icon name="chevron-right" color="muted" style={CHEVRON_STYLE} />,
  children,
  ...props
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {icon ? <IconCircle icon={icon} tone={tone} /> : leading}
      <View style={styles.body}>
        <View style={styles.titleLine}>
          <Text
            preset="bodyStrong"
            numberOfLines={2}
            style={[styles.title, title.length <= SHORT_TITLE_LENGTH && styles.shortTitle]}
          >
            {title}
          </Text>
          {value ? (
            <Text preset="label" shrinksToFit>
              {value}
            </Text>
          ) : null}
        </View>
        {subtitle ? (
          <Text preset="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
        {children ? <View style={styles.extra}>{children}</View> : null}
      </View>
      {trailing}
    </>
  );
  if (!onPress)
    return (
      <View testID={props.testID} style={styles.row}>
        {content}
      </View>
    );
  return (
    <SpringPressable {...props} onPress={onPress} style={styles.row}>
      {content}
    </SpringPressable>
  );
}

const useStyles = createStyles(({ spacing, sizes }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.mainButton,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  body: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
  shortTitle: { flexBasis: 'auto' },
  extra: { marginTop: spacing.xs, gap: spacing.xs },
}));
