import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { DISABLED_OPACITY } from '../tokens/metrics';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_SCALE = 0.96;
/** Reanimated skips the animation when the system asks for reduced motion. */
const SPRING_CONFIG = { damping: 22, stiffness: 420, mass: 0.6 };

export interface SpringPressableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut' | 'onPress'
> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control; its role is `button` unless `role` says otherwise. */
export function SpringPressable({ style, onPress, ...props }: SpringPressableProps): ReactElement {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      role="button"
      {...props}
      onPress={() => onPress()}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING_CONFIG))}
      onPressOut={() => scale.set(withSpring(1, SPRING_CONFIG))}
      style={[props.disabled && { opacity: DISABLED_OPACITY }, style, animatedStyle]}
    />
  );
}
