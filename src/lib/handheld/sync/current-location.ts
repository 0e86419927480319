import type { WorkRepository } from '../documents/work-repository';
import type { SessionStore } from '../session/session-store';
import { createScope, parseScope, type Scope } from '../storage/scope';
import type { SettingsRepository } from '../storage/settings-repository';
import type { LocationCache } from './location-cache';
import type { RecordRepository } from './record-repository';

/** Decides which location the signed-in user works at. */
export class CurrentLocation {
  constructor(
    private readonly sessions: SessionStore,
    private readonly settings: SettingsRepository,
    private readonly records: RecordRepository,
    private readonly work: WorkRepository,
  ) {}

  getCode(): string | null {
    const account = this.sessions.getSession()?.account;
    if (!account) return null;
    return (
      this.getEditedLocationCode(account.user.id) ??
      account.user.locationCode ??
      this.settings.getSettings().locationCode ??
      account.company.settings.defaultLocation
    );
  }

  /** Null without a user, a connection or a location. */
  getScope(): Scope | null {
    const session = this.sessions.getSession();
    const connectionId = session?.account.company.connection?.id;
    const locationCode = this.getCode();
    if (!connectionId || !locationCode) return null;
    const { serverUrl, account } = session;
    return createScope({ serverUrl, companyId: account.company.id, connectionId, locationCode });
  }

  getCache(): LocationCache | null {
    const scope = this.getScope();
    return scope && this.records.getLocationCache(scope);
  }

  /** Edit takes a supervisor to the posting's location for as long as the document is open or has entries here. */
  private getEditedLocationCode(userId: string): string | null {
    const { editedDocument } = this.settings.getSettings();
    if (editedDocument?.userId !== userId) return null;
    const { scopeKey, documentId } = editedDocument;
    const scope = parseScope(scopeKey);
    const isInUse = this.work.getWork(scope, documentId)?.hasOpenEntries() || this.work.isWatched(scope, documentId);
    return isInUse && this.sessions.isCurrentConnection(scope) ? scope.locationCode : null;
  }
}
