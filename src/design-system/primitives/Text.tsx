import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '../theme';
import type { ColorName } from '../tokens/colors';
import { getTextStyle, type TextPreset } from '../tokens/typography';

export interface TextProps extends NativeTextProps {
  preset?: TextPreset;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Keeps the text on one line and reduces its size to fit; use it for amounts. */
  shrinksToFit?: boolean;
}

const SHRINK_PROPS = { numberOfLines: 1, adjustsFontSizeToFit: true, minimumFontScale: 0.5 };
/** If rounding leaves the box a pixel under the fixed line height, Android shrinks the text to 4 dp. */
const SHRINK_STYLE = { flexShrink: 1, paddingBottom: StyleSheet.hairlineWidth };

function getOwnText(children: ReactNode): string {
  if (typeof children === 'string') return children;
  return Children.toArray(children)
    .filter((child) => typeof child === 'string')
    .join('');
}

export function Text({
  preset = 'body',
  color = 'text',
  align,
  shrinksToFit = false,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors, language } = useTheme();
  return (
    <NativeText
      {...(shrinksToFit && SHRINK_PROPS)}
      {...props}
      style={[
        getTextStyle(preset, language, getOwnText(props.children)),
        { color: colors[color], textAlign: align },
        shrinksToFit && SHRINK_STYLE,
        style,
      ]}
    />
  );
}
