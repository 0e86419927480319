import type { Background } from '../background';
import type { Events } from '../events';

const PROBE_INTERVAL_MS = 2_000;

/** Online means that our server answers. While it does not, it is probed. */
export class Connectivity {
  /** Rises when an outage ends. A single dropped request is no outage, so it does not cancel a posting's backoff. */
  reconnectCount = 0;
  private state: 'unknown' | 'online' | 'requestFailed' | 'outage' = 'unknown';
  private cancelProbeTimer = () => {};

  constructor(
    private readonly events: Events,
    private readonly background: Background,
    private readonly requestHealth: () => Promise<unknown>,
  ) {}

  /** True until a request shows otherwise. */
  isOnline(): boolean {
    return this.state === 'unknown' || this.state === 'online';
  }

  /** False from the start of the app until the server's first response. */
  isConfirmedOnline(): boolean {
    return this.state === 'online';
  }

  markReachable(): void {
    if (this.state === 'online') return;
    if (this.state === 'outage') this.reconnectCount++;
    this.state = 'online';
    this.cancelProbeTimer();
    this.events.emit('status');
  }

  markUnreachable(): void {
    if (!this.isOnline()) return;
    this.state = this.state === 'online' ? 'requestFailed' : 'outage';
    // Probes overlap on purpose: one that hangs until its timeout must not delay the next.
    this.cancelProbeTimer = this.background.setInterval(PROBE_INTERVAL_MS, () => this.probeIfOffline());
    this.events.emit('status');
  }

  handleLinkChange(linked: boolean): void {
    if (linked) return this.probeIfOffline();
    this.markUnreachable();
    this.state = 'outage';
  }

  probeIfOffline(): void {
    if (this.isOnline()) return;
    this.requestHealth().then(
      () => this.markReachable(),
      () => {
        if (!this.isOnline()) this.state = 'outage';
      },
    );
  }
}
