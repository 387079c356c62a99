import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import { useTranslation } from '@/i18n';

import { CameraProblemView } from './CameraProblemView';
import { CameraView } from './CameraView';
import { ManualEntrySheet } from './ManualEntrySheet';
import { useCamera } from './use-camera';
import { useCheckpoint } from './use-checkpoint';
import { VerdictSheet } from './VerdictSheet';

export function ScanScreen(): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const camera = useCamera();
  const checkpoint = useCheckpoint();
  const { step } = checkpoint;
  const openManualEntry = (): void => checkpoint.openManualEntry('');

  return (
    <>
      {camera.problem === null ? (
        <CameraView
          isRunning={camera.isRunning}
          hint={t(checkpoint.isRepeatInView ? 'scanning.hints.repeat' : 'scanning.hints.ready')}
          onCodeRead={checkpoint.handleFrame}
          onUnavailable={camera.markUnavailable}
          onTypeCode={openManualEntry}
        />
      ) : (
        <CameraProblemView
          problem={camera.problem}
          onRequestAccess={camera.requestAccess}
          onTypeCode={openManualEntry}
        />
      )}
      {isFocused && step.name === 'manualEntry' && (
        <ManualEntrySheet
          initialText={step.initialText}
          onSubmit={(text) => checkpoint.checkCode({ text, source: 'manual' })}
          onClose={checkpoint.closeSheet}
        />
      )}
      {isFocused && step.name === 'verdict' && (
        <VerdictSheet
          step={step}
          onConfirm={checkpoint.confirmVerdict}
          onEditCode={checkpoint.openManualEntry}
          onClose={checkpoint.closeSheet}
        />
      )}
    </>
  );
}
