import type {Ref} from 'react';
import type {Photo} from './Photo';

export type CameraStatus =
  | {state: 'starting'}
  | {state: 'ready'; hasTorch: boolean}
  | {state: 'unavailable'};

export interface CameraHandle {
  /** Takes a full-resolution photo. Valid only in state "ready". */
  takePhoto(): Promise<Photo>;
}

/** Props of the rear camera preview, which fills its parent. Mount it only with camera permission. */
export interface CameraProps {
  ref: Ref<CameraHandle>;
  /** False releases the sensor. */
  isActive: boolean;
  isTorchOn: boolean;
  /** Must keep its identity between renders. */
  onStatusChange(status: CameraStatus): void;
}

/** "unavailable" means that the device has no camera. */
export type CameraPermission = 'granted' | 'denied' | 'unavailable';

export interface Permissions {
  /** Returns the current permission without a prompt. */
  checkCamera(): Promise<CameraPermission>;
  /** Prompts if the system still allows a prompt. */
  requestCamera(): Promise<CameraPermission>;
  openSettings(): Promise<void>;
}
