import type { ComponentType } from 'react';

/** After `denied` the system can ask again. After `blocked`, only the system settings can grant access. */
export type CameraPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface CameraPreviewProps {
  isTorchOn: boolean;
  onReady: () => void;
  onError: () => void;
  /** Called for each frame in which a code is readable. */
  onCodeDetected: (code: string) => void;
}

export interface Camera {
  getPermission: () => Promise<CameraPermission>;
  requestPermission: () => Promise<CameraPermission>;
  /** Fills its parent. The camera runs while this is mounted. */
  Preview: ComponentType<CameraPreviewProps>;
}
