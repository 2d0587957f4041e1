import {noop} from 'es-toolkit';
import {createStore} from 'zustand/vanilla';
import type {NetworkStatus} from '../platform';
import {type CancelTimer, getBackoffMs, type TimerClock} from './TimerClock';

/** The longest that a queued scan waits after the server is back. */
const MAX_PROBE_DELAY_MS = 10_000;

/** The app is online when the device has a network and the server answered the latest request. */
export class ConnectionMonitor {
  readonly isOnlineStore = createStore(() => true);
  private isDeviceConnected = true;
  private isServerReachable = true;
  private probeCount = 0;
  private cancelProbe: CancelTimer | null = null;
  private unsubscribe: (() => void) | null = null;

  /** `probeServer` sends a request whose result reaches `reportReachability`. */
  constructor(
    private readonly networkStatus: NetworkStatus,
    private readonly clock: TimerClock,
    private readonly probeServer: () => Promise<void>,
  ) {}

  get isOnline(): boolean {
    return this.isOnlineStore.getState();
  }

  start(): void {
    this.unsubscribe = this.networkStatus.subscribe(isConnected => {
      this.isDeviceConnected = isConnected;
      this.publishState();
      this.probeNow();
    });
  }

  stop(): void {
    this.unsubscribe?.();
    this.unsubscribe = null;
    this.resetProbe();
  }

  reportReachability(isReachable: boolean): void {
    this.isServerReachable = isReachable;
    if (isReachable) {
      this.resetProbe();
    } else if (this.cancelProbe === null && this.unsubscribe !== null) {
      this.probeCount += 1;
      this.cancelProbe = this.clock.startTimer(
        () => this.sendProbe(),
        getBackoffMs(this.probeCount, MAX_PROBE_DELAY_MS),
      );
    }
    this.publishState();
  }

  /** Skips the remaining backoff if the server is unreachable. */
  probeNow(): void {
    this.resetProbe();
    this.sendProbe();
  }

  private sendProbe(): void {
    this.cancelProbe = null;
    if (this.isDeviceConnected && !this.isServerReachable) {
      this.probeServer().catch(noop);
    }
  }

  private resetProbe(): void {
    this.cancelProbe?.();
    this.cancelProbe = null;
    this.probeCount = 0;
  }

  private publishState(): void {
    this.isOnlineStore.setState(
      this.isDeviceConnected && this.isServerReachable,
    );
  }
}
