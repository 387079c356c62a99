import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import glyphMap from '../../../assets/fonts/salpat-icons.json';
import { useTheme } from '../theme';
import type { ColorName } from '../tokens/colors';
import { FONT_ASSETS } from '../tokens/fonts';
import type { IconName } from '../tokens/icon-names';

const Glyph = createIconSet(glyphMap, 'SalpatIcons', FONT_ASSETS.SalpatIcons);

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

/** Decorative: the surrounding control or text carries the accessible name. */
export function Icon({ name, size = 24, color = 'text', style }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Glyph aria-hidden name={name} size={size} style={[{ color: colors[color] }, style]} />;
}
