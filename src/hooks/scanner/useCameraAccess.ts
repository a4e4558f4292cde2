import { useEffect, useState } from 'react';

import type { CameraPermission } from '../../platform/camera/types';
import { useAppContext } from '../useAppContext';
import { useIsAppInForeground } from '../useIsAppInForeground';

export type CameraStatus = CameraPermission | 'loading' | 'failed';

interface CameraAccess {
  status: CameraStatus;
  /** Shows the system prompt if it is needed. After a failure, this starts the camera again. */
  requestAccess: () => void;
  reportFailure: () => void;
}

/** Reads the permission without prompting, and again on each return to the foreground. */
export function useCameraAccess(): CameraAccess {
  const { camera } = useAppContext();
  const isInForeground = useIsAppInForeground();
  const [status, setStatus] = useState<CameraStatus>('loading');

  useEffect(() => {
    if (isInForeground) camera.getPermission().then(setStatus, () => setStatus('failed'));
  }, [camera, isInForeground]);

  const reportFailure = (): void => setStatus('failed');
  return { status, reportFailure, requestAccess: () => void camera.requestPermission().then(setStatus, reportFailure) };
}
