import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { CameraPermission } from '@/services/services';
import { useServices } from '@/store/app-context';

export type CameraProblem = Exclude<CameraPermission, 'granted'> | 'unavailable';

interface CameraControl {
  /** Null while the permission is granted or still being read. */
  problem: CameraProblem | null;
  /** True only while this screen is in front and the camera may be used. */
  isRunning: boolean;
  requestAccess: () => void;
  markUnavailable: () => void;
}

function useIsAppActive(): boolean {
  const [isActive, setIsActive] = useState(AppState.currentState !== 'background');
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      setIsActive(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
  return isActive;
}

export function useCamera(): CameraControl {
  const { camera } = useServices();
  const isFocused = useIsFocused();
  const isVisible = useIsAppActive() && isFocused;
  const [state, setState] = useState<CameraProblem | 'granted' | 'loading'>('loading');
  const markUnavailable = (): void => setState('unavailable');

  // The permission can change in the system settings, and another app can release the camera.
  useEffect(() => {
    if (isVisible) camera.getPermission().then(setState, () => setState('unavailable'));
  }, [camera, isVisible]);

  return {
    problem: state === 'granted' || state === 'loading' ? null : state,
    isRunning: isVisible && state === 'granted',
    requestAccess: () => void camera.requestPermission().then(setState, markUnavailable),
    markUnavailable,
  };
}
