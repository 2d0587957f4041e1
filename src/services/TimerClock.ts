import {type Clock, systemClock} from '@mintgauge/core';

export type CancelTimer = () => void;

/** A clock that also runs delayed callbacks, so that a test can advance both together. */
export interface TimerClock extends Clock {
  startTimer(callback: () => void, delayMs: number): CancelTimer;
}

export const systemTimerClock: TimerClock = {
  ...systemClock,
  startTimer(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};

const INITIAL_BACKOFF_MS = 1000;

/** Returns 1 s after the first failure, doubling up to `maxDelayMs`. */
export function getBackoffMs(failureCount: number, maxDelayMs: number): number {
  return Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), maxDelayMs);
}
