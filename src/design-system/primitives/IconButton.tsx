import type { ReactElement } from 'react';

import { useTheme } from '../theme';
import type { ColorName } from '../tokens/colors';
import type { IconName } from '../tokens/icon-names';
import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';

const VARIANTS = {
  card: { content: 'text', background: 'card', border: 'border' },
  plain: { content: 'muted', background: 'transparent', border: 'transparent' },
  tonal: { content: 'primary', background: 'tint', border: 'tint' },
  outline: { content: 'primary', background: 'card', border: 'primary' },
  primary: { content: 'onPrimary', background: 'primary', border: 'primary' },
  header: { content: 'onHeader', background: 'headerControl', border: 'transparent' },
  camera: { content: 'onHeader', background: 'cameraControl', border: 'transparent' },
} satisfies Record<string, Record<'content' | 'background' | 'border', ColorName>>;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** `large` matches the height of the main button. */
  size?: 'medium' | 'large';
  disabled?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  variant = 'card',
  size = 'medium',
  ...props
}: IconButtonProps): ReactElement {
  const { colors, sizes } = useTheme();
  const { content, background, border } = VARIANTS[variant];
  const diameter = size === 'large' ? sizes.mainButton : sizes.touchTarget;
  return (
    <SpringPressable
      {...props}
      aria-label={label}
      style={{
        width: diameter,
        height: diameter,
        borderRadius: diameter / 2,
        borderWidth: sizes.border,
        borderColor: colors[border],
        backgroundColor: colors[background],
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={icon} color={content} />
    </SpringPressable>
  );
}
