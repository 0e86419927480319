import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Requests the camera permission on mount, and reads it again when the user returns from the device's settings. */
export function useCameraAccess(): 'pending' | 'granted' | 'blocked' {
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });
  const isBlocked = permission?.granted === false;

  useEffect(() => {
    if (!isBlocked) return;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshPermission();
    });
    return () => subscription.remove();
  }, [isBlocked, refreshPermission]);

  if (!permission) return 'pending';
  return isBlocked ? 'blocked' : 'granted';
}
