import type { Clock } from '@dockbeam/core/clock';

export interface TokenVault {
  read(key: string): Promise<string | null>;
  write(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** Takes codes and stack traces only: error text can hold lots, item numbers and barcodes. */
export interface CrashReporter {
  identify(userId: string | null): void;
  reportPostingError(code: string): void;
  reportCrash(error: Error): void;
}

export interface Network {
  /** Refuses http on a private network too. */
  requiresHttps?: boolean;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  /** Tells when the device gains or loses a network. Only our server's answer shows that it is online. */
  onLinkChange(listener: (linked: boolean) => void): () => void;
}

export interface Paperwork {
  /** Page size in points. */
  print(html: string, page: { width: number; height: number }): Promise<void>;
  shareFile(file: { name: string; mimeType: string; text: string }): Promise<void>;
}

/** What the app needs from the device. The entry point hands these in. */
export interface DeviceServices {
  /** The server that a new installation starts with, or null to ask for one. */
  defaultServerUrl: string | null;
  vault: TokenVault;
  crashes: CrashReporter;
  network: Network;
  clock: Clock;
  paperwork: Paperwork;
  openDeviceSettings(): Promise<void>;
}
