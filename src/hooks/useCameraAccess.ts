import { PermissionStatus, useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';

interface CameraAccess {
  status: 'pending' | 'granted' | 'denied';
  /** Defined while the system will still show its permission prompt. */
  requestAccess?: () => Promise<unknown>;
}

/** Asks on first use, and reads the permission again whenever `isActive` becomes true. */
export function useCameraAccess(isActive: boolean): CameraAccess {
  const [permission, requestPermission, getPermission] = useCameraPermissions({ get: false });

  useEffect(() => {
    if (!isActive) return;
    void getPermission().then(({ status }) =>
      status === PermissionStatus.UNDETERMINED ? requestPermission() : null,
    );
  }, [isActive, getPermission, requestPermission]);

  if (!permission || permission.status === PermissionStatus.UNDETERMINED)
    return { status: 'pending' };
  if (permission.granted) return { status: 'granted' };
  return {
    status: 'denied',
    requestAccess: permission.canAskAgain ? requestPermission : undefined,
  };
}
