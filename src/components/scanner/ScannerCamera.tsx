import { useEffect, useState, type ReactElement } from 'react';

import { useAppContext } from '../../hooks/useAppContext';
import type { ScanController } from '../../services/scanning/scanController';

interface ScannerCameraProps {
  controller: ScanController;
  /** The image stays live, but its codes are ignored. Removing the handler instead would restart Android's camera. */
  isPaused: boolean;
  isTorchOn: boolean;
  onError: () => void;
}

export function ScannerCamera({ controller, isPaused, isTorchOn, onError }: ScannerCameraProps): ReactElement {
  const { camera } = useAppContext();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    controller.setCameraRunning(isReady && !isPaused);
    return () => controller.setCameraRunning(false);
  }, [controller, isPaused, isReady]);

  return (
    <camera.Preview
      isTorchOn={isTorchOn}
      onReady={() => setIsReady(true)}
      onError={onError}
      onCodeDetected={(code) => void controller.reportCameraCode(code)}
    />
  );
}
