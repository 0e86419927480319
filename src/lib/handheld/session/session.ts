import type { Credentials } from '@dockbeam/core/api/auth';
import { ApiError } from '../api/api-error';
import { parseServerAddress } from '../api/server-address';
import type { HandheldContext } from '../context';
import { getDocumentKey } from '../storage/scope';
import type { Session } from '../types/handheld';

export function createSession({
  api,
  http,
  connectivity,
  sessions,
  settings,
  work,
  postings,
}: HandheldContext): Session {
  async function requestSignIn(credentials: Credentials) {
    if ('email' in credentials) return api.callAnonymous('login', { body: credentials });
    const deviceToken = sessions.getDeviceToken();
    if (!deviceToken) throw ApiError.refused('unknownDevice', 'No company has signed in on this device.');
    return api.callAnonymous('badgeLogin', { body: { ...credentials, deviceToken } });
  }

  async function signOut() {
    const endedSession = await sessions.endSession();
    if (endedSession) api.revokeSession(endedSession);
  }

  function countUnpostedDocuments(serverUrl: string | null) {
    const workKeys = work
      .listWork()
      .filter(({ scope, entries }) => scope.serverUrl === serverUrl && entries.size > 0)
      .map(({ scope, documentId }) => getDocumentKey(scope, documentId));
    const postingKeys = postings
      .listOwnPostings()
      .filter(({ scope }) => scope.serverUrl === serverUrl)
      .map(({ scope, payload }) => getDocumentKey(scope, payload.documentId));
    return new Set([...workKeys, ...postingKeys]).size;
  }

  return {
    async signIn(credentials) {
      const serverUrl = sessions.requireServerUrl();
      const signedIn = await requestSignIn(credentials);
      const replacedSession = await sessions.startSession(serverUrl, signedIn);
      if (replacedSession) api.revokeSession(replacedSession);
      return { user: signedIn.user, company: signedIn.company };
    },
    signOut,
    changePassword: (currentPassword, newPassword) => api.changePassword(currentPassword, newPassword),
    async saveCompany(setup) {
      const session = sessions.requireSession();
      const company = await api.callSignedIn('saveCompany', { body: setup });
      await sessions.updateAccount(session, { company });
      return company;
    },
    async checkServer(address) {
      const { url, host } = parseServerAddress(address);
      await http.sendRequest({ serverUrl: url }, 'health', {});
      const currentUrl = sessions.getServerUrl();
      return { url, host, unpostedDocumentCount: url === currentUrl ? 0 : countUnpostedDocuments(currentUrl) };
    },
    async switchServer(address) {
      const { url } = parseServerAddress(address);
      if (url === sessions.getServerUrl()) return;
      await signOut();
      await settings.updateSettings({ serverUrl: url, account: null, sessionExpired: false, locationCode: null });
      connectivity.probeIfOffline();
    },
  };
}
