import type { Account } from '@dockbeam/core/api/auth';
import type { Events } from '../events';
import type { Preferences } from '../types/status';
import type { Database } from './database';

interface DeviceSettings extends Preferences {
  deviceId: string;
  serverUrl: string | null;
  account: Account | null;
  sessionExpired: boolean;
  /** A document at another location whose failed posting this user took over with Edit. */
  editedDocument: { userId: string; scopeKey: string; documentId: string } | null;
}

const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  deviceId: '',
  serverUrl: null,
  account: null,
  sessionExpired: false,
  editedDocument: null,
  language: null,
  separator: null,
  locationCode: null,
};

export class SettingsRepository {
  private settings = DEFAULT_DEVICE_SETTINGS;

  constructor(
    private readonly database: Database,
    private readonly events: Events,
  ) {}

  async loadSettings(generateId: () => string): Promise<void> {
    const rows = await this.database.queryRows<{ key: string; value: string }>(
      'interactive',
      'SELECT key, value FROM settings',
    );
    const stored = Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value) as unknown]));
    this.settings = { ...DEFAULT_DEVICE_SETTINGS, ...stored };
    if (!this.settings.deviceId) await this.updateSettings({ deviceId: generateId() });
  }

  getSettings(): DeviceSettings {
    return this.settings;
  }

  updateSettings(change: Partial<DeviceSettings>): Promise<void> {
    const entries = Object.entries(change).filter(([, value]) => value !== undefined);
    return this.database.runExclusive('interactive', async (connection) => {
      await connection.run('INSERT OR REPLACE INTO settings SELECT value ->> 0, value -> 1 FROM json_each(?)', [
        JSON.stringify(entries),
      ]);
      this.settings = { ...this.settings, ...Object.fromEntries(entries) };
      this.events.emit('status');
    });
  }
}
