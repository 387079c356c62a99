import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useTheme } from '../theme';
import { SalLeaf } from './SalLeaf';

interface GradientSurfaceProps {
  watermarkSize?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The brand gradient with the leaf watermark. Text on it uses `onHeader` or `onHeaderMuted`. */
export function GradientSurface({
  watermarkSize = 170,
  style,
  children,
}: GradientSurfaceProps): ReactElement {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.headerStart, colors.headerEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.surface, style]}
    >
      <View style={styles.watermarkFrame}>
        <SalLeaf
          size={watermarkSize}
          color="onHeader"
          style={[styles.watermark, { right: -watermarkSize * 0.1, bottom: -watermarkSize * 0.32 }]}
        />
      </View>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  surface: { overflow: 'hidden' },
  watermarkFrame: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  watermark: { position: 'absolute', opacity: 0.11 },
});
