import type { Account, SignedIn, Tokens } from '@dockbeam/core/api/auth';
import type { User } from '@dockbeam/core/model/account';
import { dequal } from 'dequal';
import PQueue from 'p-queue';
import type { TokenVault } from '../../services';
import { ApiError } from '../api/api-error';
import { createSessionError } from '../api/error-kinds';
import type { Events } from '../events';
import type { Scope } from '../storage/scope';
import type { SettingsRepository } from '../storage/settings-repository';

const SESSION_KEY = 'dockbeam.session';
const DEVICE_KEY = 'dockbeam.device';

/** One sign-in. Its identity tells a late response whether the same user is still signed in. */
export interface ActiveSession {
  readonly serverUrl: string;
  tokens: Tokens;
  account: Account;
}

interface VaultSession {
  serverUrl: string;
  userId: string;
  tokens: Tokens;
}

interface VaultDevice {
  serverUrl: string;
  deviceToken: string;
}

/** Keeps the tokens in the vault and the account in SQLite, so that a restart needs no network. */
export class SessionStore {
  private readonly writeQueue = new PQueue({ concurrency: 1 });
  private session: ActiveSession | null = null;
  private device: VaultDevice | null = null;

  constructor(
    private readonly vault: TokenVault,
    private readonly settings: SettingsRepository,
    private readonly events: Events,
    private readonly defaultServerUrl: string | null,
  ) {}

  async loadSession(): Promise<void> {
    const [stored, device] = await Promise.all([
      this.readVault<VaultSession>(SESSION_KEY),
      this.readVault<VaultDevice>(DEVICE_KEY),
    ]);
    const { account } = this.settings.getSettings();
    this.device = device;
    // The two stores can disagree after a crash between their writes, and iOS keeps the vault over a reinstall.
    if (stored && stored.userId === account?.user.id && stored.serverUrl === this.getServerUrl()) {
      this.session = { serverUrl: stored.serverUrl, tokens: stored.tokens, account };
    }
  }

  getServerUrl(): string | null {
    return this.settings.getSettings().serverUrl ?? this.defaultServerUrl?.replace(/\/+$/, '') ?? null;
  }

  requireServerUrl(): string {
    const serverUrl = this.getServerUrl();
    if (!serverUrl) throw ApiError.refused('invalidAddress', 'No server address is set.');
    return serverUrl;
  }

  getSession(): ActiveSession | null {
    return this.session;
  }

  requireSession(): ActiveSession {
    if (!this.session) throw createSessionError();
    return this.session;
  }

  getDeviceToken(): string | null {
    return this.device?.serverUrl === this.getServerUrl() ? this.device.deviceToken : null;
  }

  isSupervisor(): boolean {
    return this.session?.account.user.role === 'supervisor';
  }

  requireSupervisor(): User {
    if (!this.isSupervisor()) throw ApiError.refused('forbidden', 'The signed-in user is not a supervisor.');
    return this.requireSession().account.user;
  }

  isCurrentCompany(scope: Scope): boolean {
    return scope.serverUrl === this.session?.serverUrl && scope.companyId === this.session.account.company.id;
  }

  isCurrentConnection(scope: Scope): boolean {
    return this.isCurrentCompany(scope) && scope.connectionId === this.session?.account.company.connection?.id;
  }

  /** Returns the session that it replaced. */
  startSession(serverUrl: string, signedIn: SignedIn): Promise<ActiveSession | null> {
    const { user, company, deviceToken, ...tokens } = signedIn;
    return this.writeQueue.add(async () => {
      const account = { user, company };
      const device: VaultDevice = { serverUrl, deviceToken };
      await this.vault.write(DEVICE_KEY, JSON.stringify(device));
      this.device = device;
      await this.writeTokens({ serverUrl, userId: user.id, tokens });
      const previousSettings = this.settings.getSettings();
      const locationCode = previousSettings.account?.company.id === company.id ? previousSettings.locationCode : null;
      await this.settings.updateSettings({ serverUrl, account, locationCode, sessionExpired: false });
      return this.setSession({ serverUrl, tokens, account });
    });
  }

  /** Returns the session that it ended. It needs no SQLite write, so a full disk cannot keep a user signed in. */
  endSession(): Promise<ActiveSession | null> {
    return this.writeQueue.add(async () => {
      await this.vault.remove(SESSION_KEY);
      return this.setSession(null);
    });
  }

  /** Does nothing if `refusedTokens` have been replaced meanwhile. */
  expireSession(session: ActiveSession, refusedTokens: Tokens): Promise<void> {
    return this.writeQueue.add(async () => {
      if (this.session !== session || session.tokens !== refusedTokens) return;
      await this.vault.remove(SESSION_KEY);
      this.setSession(null);
      await this.settings.updateSettings({ sessionExpired: true });
    });
  }

  /** The tokens are stored before their first use, which is what invalidates the previous refresh token. */
  replaceTokens(session: ActiveSession, previousTokens: Tokens, tokens: Tokens): Promise<void> {
    return this.writeQueue.add(async () => {
      if (this.session !== session || session.tokens !== previousTokens) return;
      await this.writeTokens({ serverUrl: session.serverUrl, userId: session.account.user.id, tokens });
      session.tokens = tokens;
    });
  }

  updateAccount(session: ActiveSession, received: Partial<Account>): Promise<void> {
    return this.writeQueue.add(async () => {
      const account = { ...session.account, ...received };
      if (account.company.revision < session.account.company.revision) account.company = session.account.company;
      if (this.session !== session || dequal(account, session.account)) return;
      await this.settings.updateSettings({ account });
      session.account = account;
      this.events.emit('status', 'queue');
    });
  }

  private setSession(session: ActiveSession | null): ActiveSession | null {
    const previousSession = this.session;
    this.session = session;
    this.events.emit('status', 'queue');
    return previousSession;
  }

  private writeTokens(stored: VaultSession): Promise<void> {
    return this.vault.write(SESSION_KEY, JSON.stringify(stored));
  }

  private async readVault<Value>(key: string): Promise<Value | null> {
    return JSON.parse((await this.vault.read(key)) ?? 'null') as Value | null;
  }
}
