import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen, type ScreenProps } from '@/design-system';

/** The `Screen` of a tab. */
export function TabScreen(props: Omit<ScreenProps, 'isInsideTabs' | 'isFocused'>): ReactElement {
  return <Screen {...props} isInsideTabs isFocused={useIsFocused()} />;
}
