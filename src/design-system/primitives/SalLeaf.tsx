import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { useTheme } from '../theme';
import type { ColorName } from '../tokens/colors';
import { SAL_LEAF } from '../tokens/sal-leaf';

const CENTER = SAL_LEAF.size / 2;

interface SalLeafProps {
  size: number;
  color?: ColorName;
  /** Fills the blade and draws the veins in this colour. Without it the leaf is an outline. */
  veinColor?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function SalLeaf({ size, color = 'primary', veinColor, style }: SalLeafProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={style}>
      <Svg width={size} height={size} viewBox={`0 0 ${SAL_LEAF.size} ${SAL_LEAF.size}`}>
        <G
          transform={`rotate(${SAL_LEAF.rotationDegrees} ${CENTER} ${CENTER})`}
          fill="none"
          stroke={colors[color]}
          strokeWidth={veinColor ? SAL_LEAF.strokeWidth : SAL_LEAF.strokeWidth * 0.7}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d={SAL_LEAF.bladePath} fill={veinColor ? colors[color] : 'none'} />
          <Path d={SAL_LEAF.veinPath} stroke={colors[veinColor ?? color]} />
          <Path d={SAL_LEAF.stemPath} />
        </G>
      </Svg>
    </View>
  );
}
