import { useEffect } from 'react';

import type { CameraPermission, CameraPreviewProps } from '../../src/platform/camera/types';

interface FakeCameraState {
  permission: CameraPermission;
  /** The user's answer to the system's permission prompt. */
  promptAnswer: CameraPermission;
  /** The props of the mounted preview, through which a test sends camera events. `null` while the camera is off. */
  preview: CameraPreviewProps | null;
}

export function createFakeCamera() {
  const state: FakeCameraState = { permission: 'granted', promptAnswer: 'granted', preview: null };

  function attachPreview(props: CameraPreviewProps) {
    state.preview = props;
    return () => {
      state.preview = null;
    };
  }

  function Preview(props: CameraPreviewProps) {
    useEffect(() => attachPreview(props), [props]);
    return null;
  }

  return {
    state,
    Preview,
    getPermission: async () => state.permission,
    requestPermission: jest.fn(async () => {
      state.permission = state.promptAnswer;
      return state.permission;
    }),
  };
}
