import { useCameraPermissions } from 'expo-camera';
import { useCallback, useState } from 'react';

import { useOnForeground } from '../../../core/react/useOnForeground';

/** The system can still ask after `notAllowed`. Only its settings can change `blocked`. */
export type CameraProblem = 'notAllowed' | 'blocked' | 'unavailable';

interface CameraAccess {
  status: 'asking' | 'allowed' | CameraProblem;
  retry: () => void;
  reportCameraError: () => void;
}

/** Asks for the camera on mount, and checks again on return from the system settings. */
export function useCameraAccess(): CameraAccess {
  const [permission, requestPermission, getPermission] = useCameraPermissions({ request: true });
  const [hasCameraError, setHasCameraError] = useState(false);

  useOnForeground(useCallback(() => void getPermission(), [getPermission]));

  const getStatus = (): CameraAccess['status'] => {
    if (!permission) {
      return 'asking';
    }
    if (!permission.granted) {
      return permission.canAskAgain ? 'notAllowed' : 'blocked';
    }
    return hasCameraError ? 'unavailable' : 'allowed';
  };

  return {
    status: getStatus(),
    retry: () => {
      setHasCameraError(false);
      void requestPermission();
    },
    reportCameraError: () => setHasCameraError(true),
  };
}
