import {Platform} from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  type PermissionStatus,
  request,
} from 'react-native-permissions';
import type {CameraPermission, Permissions} from '../Camera';

const CAMERA_PERMISSION =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

const PERMISSIONS_BY_STATUS: Record<PermissionStatus, CameraPermission> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'denied',
  unavailable: 'unavailable',
};

export const nativePermissions: Permissions = {
  checkCamera: async () =>
    PERMISSIONS_BY_STATUS[await check(CAMERA_PERMISSION)],
  requestCamera: async () =>
    PERMISSIONS_BY_STATUS[await request(CAMERA_PERMISSION)],
  openSettings: () => openSettings('application'),
};
