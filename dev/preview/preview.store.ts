import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { CameraPermission, SettingsPage, SharedFile } from '@/services/services';

/** The simulated phone's surroundings. They survive a reload, as they would an app restart. */
export interface PreviewSwitches {
  isAirplaneMode: boolean;
  /** Wi-Fi is connected, but no request is ever answered. */
  isNetworkStalled: boolean;
  hasCamera: boolean;
  cameraPermission: CameraPermission;
  /** What the user chooses in the system's permission dialog. */
  cameraPermissionAnswer: Exclude<CameraPermission, 'undetermined'>;
  clockOffsetMs: number;
  isStorageFull: boolean;
}

export interface PreviewState extends PreviewSwitches {
  /** The text of the QR code in front of the camera. */
  cameraCode: string | null;
  sharedFiles: SharedFile[];
  openedSettingsPages: SettingsPage[];
}

const DEFAULT_SWITCHES: PreviewSwitches = {
  isAirplaneMode: false,
  isNetworkStalled: false,
  hasCamera: true,
  cameraPermission: 'granted',
  cameraPermissionAnswer: 'granted',
  clockOffsetMs: 0,
  isStorageFull: false,
};

export const usePreviewStore = create<PreviewState>()(
  persist(
    (): PreviewState => ({
      ...DEFAULT_SWITCHES,
      ...window.salpatLaunchOptions?.switches,
      cameraCode: null,
      sharedFiles: [],
      openedSettingsPages: [],
    }),
    {
      name: 'preview',
      partialize: ({ cameraCode, sharedFiles, openedSettingsPages, ...switches }) => switches,
    },
  ),
);
