import { EventEmitter } from 'eventemitter3';
import type { Topic } from './types/status';

/** `status` means that the status may have changed. `document:` is followed by a scope key and a document id. */
export type EventName = Topic | `document:${string}`;

export class Events {
  private readonly emitter = new EventEmitter<EventName>();
  private readonly pendingNames = new Set<EventName>();

  subscribe(name: EventName, listener: () => void): () => void {
    // A wrapper per subscription, because `off` removes every registration of the same function.
    const callListener = () => listener();
    this.emitter.on(name, callListener);
    return () => void this.emitter.off(name, callListener);
  }

  /** Listeners run in a microtask, so that they see a transaction's changes whole and cannot fail its caller. */
  emit(...names: EventName[]): void {
    for (const name of names) {
      if (this.pendingNames.has(name)) continue;
      this.pendingNames.add(name);
      queueMicrotask(() => {
        this.pendingNames.delete(name);
        this.emitter.emit(name);
      });
    }
  }

  close(): void {
    this.emitter.removeAllListeners();
  }
}
