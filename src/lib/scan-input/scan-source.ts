import { GS, type Barcode } from '@dockbeam/core/barcode/barcode';
import { parseBarcode } from '@dockbeam/core/barcode/parse';
import type { IsoDate } from '@dockbeam/core/dates';
import { setIdleTimeout } from './idle-timeout';
import type { Scan, ScanConsumer, ScanOrigin, ScanPrompt, Tone } from './scan';

/** How long a scan made during a screen transition waits for a consumer. */
const NO_CONSUMER_TIMEOUT_MS = 1_500;

/** Characters that a scanner can send instead of GS, because GS1 data cannot contain them. */
export const STAND_IN_SEPARATORS = ['~', '|'] as const;

interface ScanSourceOptions {
  getToday(): IsoDate;
  playTone(tone: Tone): void;
  onError(error: unknown): void;
}

/** Queues scans from every origin and delivers them to the active consumer, one at a time and in order. */
export class ScanSource {
  private separator: string | null = null;
  private consumers: ScanConsumer[] = [];
  private cameraConsumer: ScanConsumer | null = null;
  private readonly prompts = new WeakMap<ScanConsumer, ScanPrompt>();
  private readonly listeners = new Set<() => void>();
  private typedText = '';
  private queue: Scan[] = [];
  private isDraining = false;
  private cancelDiscard: (() => void) | null = null;

  constructor(private readonly options: ScanSourceOptions) {}

  setSeparator(separator: string | null) {
    this.separator = separator;
  }

  parseText = (received: string): Barcode => {
    const today = this.options.getToday();
    const original = parseBarcode(received, today);
    if (!this.separator || !received.includes(this.separator)) return original;
    // A bin code or a URL may contain the stand-in character as data.
    const substituted = parseBarcode(received.replaceAll(this.separator, GS), today);
    return substituted.reading === 'element-string' || original.reading === 'refused' ? substituted : original;
  };

  pushScan(received: string, origin: ScanOrigin) {
    this.queue.push({ barcode: this.parseText(received), origin, received });
    void this.drainQueue();
  }

  /** Returns the function that removes `consumer`. */
  addConsumer(consumer: ScanConsumer): () => void {
    this.setConsumers([...this.consumers, consumer]);
    return () => this.setConsumers(this.consumers.filter((other) => other !== consumer));
  }

  setPrompt(consumer: ScanConsumer, prompt: ScanPrompt) {
    this.prompts.set(consumer, prompt);
    if (consumer === this.cameraConsumer) this.notifyListeners();
  }

  isExpected = (barcode: Barcode) => this.getActiveConsumer()?.isExpected(barcode) ?? false;

  /** The camera belongs to the active consumer, and closes when another consumer becomes active. */
  openCamera = () => this.setCameraConsumer(this.getActiveConsumer() ?? null);
  closeCamera = () => this.setCameraConsumer(null);

  /** Null while the camera is closed. */
  getCameraPrompt = (): ScanPrompt | null => (this.cameraConsumer && this.prompts.get(this.cameraConsumer)) ?? null;

  getTypedText = () => this.typedText;

  setTypedText(text: string) {
    if (text === this.typedText) return;
    this.typedText = text;
    this.notifyListeners();
  }

  /** `listener` is called when the camera prompt or the typed text changes. */
  addListener = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  private getActiveConsumer() {
    return this.consumers.findLast((consumer) => consumer.layer === 'sheet') ?? this.consumers.at(-1);
  }

  private setConsumers(consumers: ScanConsumer[]) {
    this.consumers = consumers;
    if (this.cameraConsumer && this.cameraConsumer !== this.getActiveConsumer()) this.closeCamera();
    // Consumers change during a React commit, where a handler must not run.
    queueMicrotask(() => void this.drainQueue());
  }

  private setCameraConsumer(consumer: ScanConsumer | null) {
    this.cameraConsumer = consumer;
    this.notifyListeners();
  }

  private notifyListeners() {
    this.listeners.forEach((listener) => listener());
  }

  private async drainQueue() {
    if (this.isDraining) return;
    this.isDraining = true;
    for (let consumer = this.getActiveConsumer(); consumer; consumer = this.getActiveConsumer()) {
      const scan = this.queue.shift();
      if (!scan) break;
      this.cancelDiscard?.();
      this.cancelDiscard = null;
      await this.deliverScan(scan, consumer);
    }
    this.isDraining = false;
    if (this.queue.length > 0) this.cancelDiscard ??= setIdleTimeout(NO_CONSUMER_TIMEOUT_MS, () => this.discardQueue());
  }

  private async deliverScan(scan: Scan, consumer: ScanConsumer) {
    try {
      const tone = await consumer.handleScan(scan);
      if (tone) this.options.playTone(tone);
    } catch (error) {
      this.options.playTone('bad');
      this.options.onError(error);
    }
  }

  private discardQueue() {
    this.cancelDiscard = null;
    this.queue = [];
    this.options.playTone('bad');
  }
}
