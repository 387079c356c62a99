import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../primitives/Icon';
import { SpringPressable } from '../primitives/SpringPressable';
import { Text } from '../primitives/Text';
import { createStyles } from '../theme';
import type { IconName } from '../tokens/icon-names';

export interface TabBarItem {
  key: string;
  label: string;
  icon: IconName;
  /** A formatted count on the icon. */
  badge?: string;
}

interface TabBarProps {
  items: readonly TabBarItem[];
  activeKey: string;
  onSelect: (key: string) => void;
}

export function TabBar({ items, activeKey, onSelect }: TabBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {items.map(({ key, label, icon, badge }) => {
        const isActive = key === activeKey;
        const color = isActive ? 'primary' : 'muted';
        return (
          <SpringPressable
            key={key}
            role="tab"
            aria-selected={isActive}
            aria-label={badge ? `${label}, ${badge}` : label}
            onPress={() => onSelect(key)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isActive && styles.activeIndicator]}>
              <Icon name={icon} color={color} />
              {badge ? (
                <Text
                  preset="captionStrong"
                  color="onDanger"
                  align="center"
                  allowFontScaling={false}
                  style={styles.badge}
                >
                  {badge}
                </Text>
              ) : null}
            </View>
            <Text preset="captionStrong" color={color} shrinksToFit>
              {label}
            </Text>
          </SpringPressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  indicator: {
    width: 56,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  activeIndicator: { backgroundColor: colors.tint },
  badge: {
    position: 'absolute',
    top: -4,
    left: 34,
    minWidth: 20,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.danger,
  },
}));
