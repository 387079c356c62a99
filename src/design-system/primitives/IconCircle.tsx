import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../theme';
import type { Tone } from '../tokens/colors';
import type { IconName } from '../tokens/icon-names';
import { type Kind, KIND_ICONS } from '../tokens/kinds';
import { Icon } from './Icon';
import { Text } from './Text';

const DEFAULT_SIZE = 44;
const ICON_RATIO = 0.56;
/** The first letter, or the first Devanagari syllable, because a bare र looks like the digit २. */
const INITIAL_PATTERN = /^(?:.\u094D)*.[\u0900-\u0903\u093C-\u094C]*/u;

function Circle({
  size,
  color,
  children,
}: {
  size: number;
  color: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: color,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      {children}
    </View>
  );
}

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({
  icon,
  tone = 'primary',
  size = DEFAULT_SIZE,
}: IconCircleProps): ReactElement {
  const { foreground, background } = useTheme().tones[tone];
  return (
    <Circle size={size} color={background}>
      <Icon name={icon} size={Math.round(size * ICON_RATIO)} style={{ color: foreground }} />
    </Circle>
  );
}

/** The pictogram and tint of a product or ticket kind. */
export function KindIcon({ kind, size = 48 }: { kind: Kind; size?: number }): ReactElement {
  const { foreground, background } = useTheme().kindColors[kind];
  return (
    <Circle size={size} color={background}>
      <Icon
        name={KIND_ICONS[kind]}
        size={Math.round(size * ICON_RATIO)}
        style={{ color: foreground }}
      />
    </Circle>
  );
}

interface AvatarProps {
  name: string;
  tone?: Tone;
  size?: number;
}

export function Avatar({ name, tone = 'primary', size = DEFAULT_SIZE }: AvatarProps): ReactElement {
  const { foreground, background } = useTheme().tones[tone];
  const initial = INITIAL_PATTERN.exec(name.trim())?.[0] ?? '';
  return (
    <Circle size={size} color={background}>
      <Text
        preset={size > 56 ? 'headline' : 'subtitle'}
        allowFontScaling={false}
        style={{ color: foreground }}
      >
        {initial.toUpperCase()}
      </Text>
    </Circle>
  );
}
