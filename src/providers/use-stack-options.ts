import type { NativeStackNavigationOptions } from 'expo-router';
import { useMemo } from 'react';

import { useTheme } from '@/design-system';

export function useStackOptions(): NativeStackNavigationOptions {
  const { background } = useTheme().colors;
  return useMemo(
    () => ({ headerShown: false, contentStyle: { backgroundColor: background } }),
    [background],
  );
}
