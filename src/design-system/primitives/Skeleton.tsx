import { type ReactElement, useEffect } from 'react';
import { type DimensionValue, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '../theme';
import { SPACING } from '../tokens/metrics';
import { ListGroup } from './ListGroup';
import { Column, Row } from './Stack';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export function Skeleton({ height, width = '100%', radius }: SkeletonProps): ReactElement {
  const { colors, radii } = useTheme();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true));
  }, [opacity]);
  return (
    <Animated.View
      style={[
        { height, width, borderRadius: radius ?? radii.card, backgroundColor: colors.border },
        animatedStyle,
      ]}
    />
  );
}

/** The loading state of a list. */
export function SkeletonList({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  const { controlLabels, radii } = useTheme();
  return (
    <View accessible role="progressbar" aria-busy aria-label={controlLabels.loading}>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} style={{ paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md }}>
            <Skeleton height={44} width={44} radius={radii.pill} />
            <Column fills gap="sm">
              <Skeleton height={14} width="65%" />
              <Skeleton height={10} width="40%" />
            </Column>
          </Row>
        ))}
      </ListGroup>
    </View>
  );
}
