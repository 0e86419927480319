import type { Tokens } from '@dockbeam/core/api/auth';
import type { RouteName, RouteRequest, RouteResponse } from '@dockbeam/core/api/routes';
import type { ActiveSession, SessionStore } from '../session/session-store';
import type { Scope } from '../storage/scope';
import { ApiError } from './api-error';
import type { Connectivity } from './connectivity';
import { createSessionError, ignoreApiError, isRejection, isSessionError } from './error-kinds';
import type { HttpClient, RequestTarget } from './http-client';

/** Calls the current server with the session's token, refreshes it once on a 401, and tracks reachability. */
export class ApiClient {
  private readonly refreshes = new WeakMap<Tokens, Promise<void>>();
  private passwordChange: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly http: HttpClient,
    private readonly sessions: SessionStore,
    private readonly connectivity: Connectivity,
  ) {}

  async callAnonymous<Name extends RouteName>(name: Name, request: RouteRequest<Name>): Promise<RouteResponse<Name>> {
    return this.sendRequest({ serverUrl: this.sessions.requireServerUrl() }, name, request);
  }

  async callSignedIn<Name extends RouteName>(name: Name, request: RouteRequest<Name>): Promise<RouteResponse<Name>> {
    const session = this.sessions.requireSession();
    for (let hasRefreshed = false; ; hasRefreshed = true) {
      const { serverUrl, tokens } = session;
      try {
        return await this.sendRequest({ serverUrl, accessToken: tokens.accessToken }, name, request);
      } catch (error) {
        if (!isSessionError(error)) throw error;
      }
      // A password change revokes the old tokens before its response delivers the new ones.
      if (name !== 'changePassword') await this.passwordChange;
      if (hasRefreshed) await this.sessions.expireSession(session, tokens);
      else await this.refreshTokens(session, tokens);
      if (hasRefreshed || this.sessions.getSession() !== session) throw createSessionError();
    }
  }

  /** Refuses unless a user of the scope's company is signed in on the scope's server. */
  async callForScope<Name extends RouteName>(
    scope: Scope,
    name: Name,
    request: RouteRequest<Name>,
  ): Promise<RouteResponse<Name>> {
    if (!this.sessions.isCurrentCompany(scope)) throw createSessionError();
    return this.callSignedIn(name, request);
  }

  async refreshAccount(): Promise<void> {
    const session = this.sessions.requireSession();
    await this.sessions.updateAccount(session, await this.callSignedIn('account', {}));
  }

  async changePassword(currentPassword: string, newPassword: string): Promise<void> {
    const session = this.sessions.requireSession();
    const change = this.callSignedIn('changePassword', { body: { currentPassword, newPassword } }).then((tokens) =>
      this.sessions.replaceTokens(session, session.tokens, tokens),
    );
    this.passwordChange = Promise.allSettled([change]);
    await change;
  }

  /** Best effort: the device has already deleted its copy of the tokens. */
  revokeSession({ serverUrl, tokens: { refreshToken } }: ActiveSession): void {
    void this.http.sendRequest({ serverUrl }, 'logout', { body: { refreshToken } }).catch(ignoreApiError);
  }

  /** Concurrent calls that met a 401 with the same tokens share one request. */
  private async refreshTokens(session: ActiveSession, expiredTokens: Tokens): Promise<void> {
    if (this.sessions.getSession() !== session || session.tokens !== expiredTokens) return;
    const refresh =
      this.refreshes.get(expiredTokens) ??
      this.requestTokens(session, expiredTokens).finally(() => this.refreshes.delete(expiredTokens));
    this.refreshes.set(expiredTokens, refresh);
    await refresh;
  }

  private async requestTokens(session: ActiveSession, expiredTokens: Tokens): Promise<void> {
    try {
      const body = { refreshToken: expiredTokens.refreshToken };
      const tokens = await this.sendRequest({ serverUrl: session.serverUrl }, 'refresh', { body });
      await this.sessions.replaceTokens(session, expiredTokens, tokens);
    } catch (error) {
      // A lost response or a 5xx says nothing about the session.
      if (!isSessionError(error) && !isRejection(error)) throw error;
      await this.sessions.expireSession(session, expiredTokens);
    }
  }

  private async sendRequest<Name extends RouteName>(target: RequestTarget, name: Name, request: RouteRequest<Name>) {
    try {
      const response = await this.http.sendRequest(target, name, request);
      this.connectivity.markReachable();
      return response;
    } catch (error) {
      if (error instanceof ApiError && error.kind === 'refused') this.connectivity.markReachable();
      else this.connectivity.markUnreachable();
      throw error;
    }
  }
}
