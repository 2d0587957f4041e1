import type {Clock} from '@mintgauge/core';

/** A clock that moves only when a test moves it. */
export class TestClock implements Clock {
  constructor(private now = new Date()) {}

  getNow(): Date {
    return this.now;
  }

  setNow(now: Date): void {
    this.now = now;
  }

  advanceTime(durationMs: number): void {
    this.now = new Date(this.now.getTime() + durationMs);
  }
}
