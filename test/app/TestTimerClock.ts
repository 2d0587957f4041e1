import type {TimerClock} from '../../src/services/TimerClock';
import {TestClock} from '../fakes/TestClock';

/** A TestClock whose timers fire when a test advances it. The server and a device can share one. */
export class TestTimerClock extends TestClock implements TimerClock {
  private readonly timers = new Set<{dueMs: number; callback: () => void}>();

  startTimer(callback: () => void, delayMs: number) {
    const timer = {dueMs: this.getNow().getTime() + delayMs, callback};
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  advanceTime(durationMs: number) {
    super.advanceTime(durationMs);
    for (const timer of this.timers) {
      if (timer.dueMs <= this.getNow().getTime()) {
        this.timers.delete(timer);
        timer.callback();
      }
    }
  }
}
