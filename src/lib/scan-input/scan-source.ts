import { GS, type Barcode } from '@dockbeam/core/barcode/barcode';
import { parseBarcode } from '@dockbeam/core/barcode/parse';
import type { IsoDate } from '@dockbeam/core/dates';
import { afterQuiet } from './after-quiet';
import type { Scan, ScanClaim, ScanOrigin, ScanPrompt, Tone } from './scan';

/** How long a scan made between two screens waits for the second to claim it. */
const UNCLAIMED_MS = 1_500;

/** Characters that a scanner can send in place of GS, because GS1 data cannot hold them. */
export const STAND_IN_SEPARATORS = ['~', '|'] as const;
export type StandInSeparator = (typeof STAND_IN_SEPARATORS)[number];

export interface ScanSourceOptions {
  today(): IsoDate;
  playTone(tone: Tone): void;
  onError(error: unknown): void;
}

/** Takes scans from every origin and hands them, one at a time and in order, to whoever is in front. */
export class ScanSource {
  private separator: string | null = null;
  private claims: ScanClaim[] = [];
  private readonly prompts = new WeakMap<ScanClaim, ScanPrompt>();
  private readonly listeners = new Set<() => void>();
  private waiting: Scan[] = [];
  private delivering = false;
  private cancelGivingUp: (() => void) | null = null;
  private cameraFor: ScanClaim | null = null;

  constructor(private readonly options: ScanSourceOptions) {}

  setSeparator(separator: string | null) {
    this.separator = separator;
  }

  parse(received: string): Barcode {
    const today = this.options.today();
    const asReceived = parseBarcode(received, today);
    if (!this.separator || !received.includes(this.separator)) return asReceived;
    // A bin code or a URL may hold the stand-in character for its own sake.
    const restored = parseBarcode(received.replaceAll(this.separator, GS), today);
    return restored.reading === 'element-string' || asReceived.reading === 'refused' ? restored : asReceived;
  }

  push(received: string, origin: ScanOrigin) {
    this.waiting.push({ barcode: this.parse(received), origin, received });
    void this.deliver();
  }

  /** Returns the function that gives the claim up. */
  claim(claim: ScanClaim): () => void {
    this.setClaims([...this.claims, claim]);
    return () => this.setClaims(this.claims.filter((other) => other !== claim));
  }

  setPrompt(claim: ScanClaim, prompt: ScanPrompt) {
    this.prompts.set(claim, prompt);
    if (claim === this.cameraFor) this.notify();
  }

  fits = (barcode: Barcode) => this.front()?.fits(barcode) ?? false;
  playTone = (tone: Tone) => this.options.playTone(tone);

  /** The camera serves the claim in front, and closes when another takes its place. */
  openCamera = () => this.setCameraFor(this.front() ?? null);
  closeCamera = () => this.setCameraFor(null);

  /** Null while the camera is closed. */
  cameraPrompt = (): ScanPrompt | null => (this.cameraFor && this.prompts.get(this.cameraFor)) ?? null;

  subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  private front() {
    return this.claims.findLast((claim) => claim.layer === 'sheet') ?? this.claims.at(-1);
  }

  private setClaims(claims: ScanClaim[]) {
    this.claims = claims;
    if (this.cameraFor && this.cameraFor !== this.front()) this.closeCamera();
    // Claims change in the middle of a React commit, which is no place to run a handler.
    queueMicrotask(() => void this.deliver());
  }

  private setCameraFor(claim: ScanClaim | null) {
    this.cameraFor = claim;
    this.notify();
  }

  private notify() {
    this.listeners.forEach((listener) => listener());
  }

  private async deliver() {
    if (this.delivering) return;
    this.delivering = true;
    for (let claim = this.front(); claim; claim = this.front()) {
      const scan = this.waiting.shift();
      if (!scan) break;
      this.cancelGivingUp?.();
      this.cancelGivingUp = null;
      await this.handOver(scan, claim);
    }
    this.delivering = false;
    if (this.waiting.length > 0) this.cancelGivingUp ??= afterQuiet(UNCLAIMED_MS, () => this.giveUp());
  }

  private async handOver(scan: Scan, claim: ScanClaim) {
    try {
      const tone = await claim.handle(scan);
      if (tone) this.playTone(tone);
    } catch (error) {
      this.playTone('bad');
      this.options.onError(error);
    }
  }

  private giveUp() {
    this.cancelGivingUp = null;
    this.waiting = [];
    this.playTone('bad');
  }
}
