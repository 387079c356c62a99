import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING } from '../tokens/metrics';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  fills?: boolean;
}

export function Column({
  gap = 'md',
  align,
  justify,
  fills = false,
  style,
  ...props
}: StackProps): ReactElement {
  return (
    <View
      {...props}
      style={[
        { gap: gap === 'none' ? 0 : SPACING[gap], alignItems: align, justifyContent: justify },
        fills && { flex: 1 },
        style,
      ]}
    />
  );
}

export function Row({
  align = 'center',
  wraps = false,
  style,
  ...props
}: StackProps & { wraps?: boolean }): ReactElement {
  return (
    <Column
      {...props}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wraps ? 'wrap' : 'nowrap' }, style]}
    />
  );
}

/** Pushes the following siblings to the end of a column or row. */
export function Spacer(): ReactElement {
  return <View style={{ flexGrow: 1 }} />;
}
