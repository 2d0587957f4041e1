import {useIsFocused} from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import {AppState} from 'react-native';
import {usePlatform} from '../../context/PlatformContext';
import type {
  CameraHandle,
  CameraPermission,
  CameraProps,
  CameraStatus,
  Photo,
} from '../../platform';

export interface CardCamera {
  state: 'requesting' | 'denied' | CameraStatus['state'];
  /** Props for `Platform.Camera`; null without permission. */
  cameraProps: CameraProps | null;
  hasTorch: boolean;
  isTorchOn: boolean;
  toggleTorch(): void;
  /** Valid only in state "ready". */
  takePhoto(): Promise<Photo>;
  openSettings(): Promise<void>;
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Requests the camera permission and runs the camera while its screen is visible. Pass the result to `CardViewfinder`. */
export function useCardCamera(): CardCamera {
  const {permissions} = usePlatform();
  const cameraRef = useRef<CameraHandle>(null);
  const [permission, setPermission] = useState<CameraPermission | 'requesting'>(
    'requesting',
  );
  const [status, setStatus] = useState<CameraStatus>({state: 'starting'});
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background',
  );

  // Only a grant needs detecting: both systems restart the app when a permission is revoked.
  const detectGrant = useCallback(async (): Promise<void> => {
    if ((await permissions.checkCamera()) === 'granted') {
      setPermission('granted');
    }
  }, [permissions]);

  useEffect(() => {
    permissions
      .requestCamera()
      .then(setPermission, () => setPermission('unavailable'));
  }, [permissions]);

  useEffect(() => {
    if (isForeground) {
      void detectGrant();
    }
  }, [isForeground, detectGrant]);

  return {
    state: permission === 'granted' ? status.state : permission,
    cameraProps:
      permission === 'granted'
        ? {
            ref: cameraRef,
            isActive: isFocused && isForeground,
            isTorchOn,
            onStatusChange: setStatus,
          }
        : null,
    hasTorch: status.state === 'ready' && status.hasTorch,
    isTorchOn,
    toggleTorch: () => setIsTorchOn(wasTorchOn => !wasTorchOn),
    takePhoto: () => cameraRef.current!.takePhoto(),
    openSettings: () => permissions.openSettings().then(detectGrant),
  };
}
