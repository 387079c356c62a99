import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Camera, ScannerViewProps } from '@/services/services';

import { usePreviewStore } from '../preview.store';

const FRAME_INTERVAL_MS = 1000 / 30;

function ScannerView(props: ScannerViewProps): ReactElement {
  const cameraCode = usePreviewStore((state) => state.cameraCode);
  const hasCamera = usePreviewStore((state) => state.hasCamera);
  const reportCode = useEffectEvent((code: string) => props.onCodeRead(code));
  const reportUnavailable = useEffectEvent(() => props.onUnavailable());

  useEffect(() => {
    if (!hasCamera) return reportUnavailable();
    if (cameraCode === null) return;
    const timer = setInterval(() => reportCode(cameraCode), FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [cameraCode, hasCamera]);

  return (
    <View
      testID={props.isTorchOn ? 'camera-with-torch' : 'camera'}
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: props.isTorchOn ? '#66705F' : '#27302A' },
      ]}
    />
  );
}

export const previewCamera: Camera = {
  getPermission: () => Promise.resolve(usePreviewStore.getState().cameraPermission),
  requestPermission() {
    const { cameraPermission, cameraPermissionAnswer } = usePreviewStore.getState();
    if (cameraPermission === 'undetermined' || cameraPermission === 'denied') {
      usePreviewStore.setState({ cameraPermission: cameraPermissionAnswer });
    }
    return previewCamera.getPermission();
  },
  ScannerView,
};
