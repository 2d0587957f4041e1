import {useRef} from 'react';

/** Slightly above the double-tap timeout of Android (300 ms) and iOS (350 ms). */
export const DOUBLE_TAP_INTERVAL_MS = 400;

export type PressHandler = () => unknown;

/** Wraps `onPress` to ignore the second tap of a double tap, and any tap while its returned promise is pending. */
export function useSinglePress(onPress: PressHandler): () => Promise<void> {
  const lastPressTimeMs = useRef(-Infinity);
  const isPending = useRef(false);
  return async () => {
    const pressTimeMs = Date.now();
    // The absolute value keeps the control usable after the system clock is set back.
    const elapsedMs = Math.abs(pressTimeMs - lastPressTimeMs.current);
    if (isPending.current || elapsedMs < DOUBLE_TAP_INTERVAL_MS) {
      return;
    }
    lastPressTimeMs.current = pressTimeMs;
    isPending.current = true;
    try {
      await onPress();
    } finally {
      isPending.current = false;
    }
  };
}
