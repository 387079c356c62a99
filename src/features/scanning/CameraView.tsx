import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ClockBanner } from '@/components/ClockBanner';
import { SyncBadge } from '@/components/SyncBadge';
import { TabScreen } from '@/components/TabScreen';
import { createStyles, IconButton, Row, StatusPill } from '@/design-system';
import { useTranslation } from '@/i18n';
import type { ScannerViewProps } from '@/services/services';
import { useServices } from '@/store/app-context';

import { useHeadCount } from './use-head-count';

const VIEWFINDER_SIZE = 220;

interface CameraViewProps extends Omit<ScannerViewProps, 'isTorchOn'> {
  isRunning: boolean;
  hint: string;
  onTypeCode: () => void;
}

/** The full-screen camera and the controls over it. */
export function CameraView({
  isRunning,
  hint,
  onTypeCode,
  ...scannerProps
}: CameraViewProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { ScannerView } = useServices().camera;
  const [isTorchOn, setIsTorchOn] = useState(false);
  if (isTorchOn && !isRunning) setIsTorchOn(false);

  return (
    <TabScreen body="fullBleed" contentStyle={styles.screen}>
      {isRunning && <ScannerView {...scannerProps} isTorchOn={isTorchOn} />}
      <View style={[styles.overlay, { marginTop: insets.top }]}>
        <Row gap="sm">
          <Row fills>
            <HeadCountPill />
          </Row>
          <IconButton
            icon="keyboard-outline"
            variant="camera"
            label={t('scanning.manualEntry.title')}
            onPress={onTypeCode}
          />
          <IconButton
            icon="flashlight"
            variant={isTorchOn ? 'primary' : 'camera'}
            label={t(isTorchOn ? 'scanning.turnTorchOff' : 'scanning.turnTorchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </Row>
        <Row>
          <SyncBadge surface="camera" />
        </Row>
        <ClockBanner />
        <View style={styles.center}>
          <View style={styles.viewfinder} />
          <Row>
            <StatusPill tone="camera" label={hint} />
          </Row>
        </View>
      </View>
    </TabScreen>
  );
}

function HeadCountPill(): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusPill
      tone="camera"
      icon="account-multiple-outline"
      label={t('scanning.headCount', { count: useHeadCount() })}
      onPress={() => router.push('/scan-log')}
    />
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  screen: { backgroundColor: colors.camera },
  overlay: { flex: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  center: { flex: 1, alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  viewfinder: {
    flexShrink: 1,
    width: VIEWFINDER_SIZE,
    height: VIEWFINDER_SIZE,
    borderRadius: radii.header,
    borderWidth: 3,
    borderColor: colors.onHeader,
  },
}));
