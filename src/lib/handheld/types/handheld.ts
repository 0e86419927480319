import type { Account, Credentials } from '@dockbeam/core/api/auth';
import type { RouteName, RouteRequest, RouteResponse } from '@dockbeam/core/api/routes';
import type { Company } from '@dockbeam/core/model/account';
import type { DeviceServices } from '../../services';
import type { SqlDriver } from '../storage/sql-driver';
import type { Documents } from './documents';
import type { Queue } from './queue';
import type { HandheldStatus, Preferences, Topic } from './status';
import type { WorkStore } from './work-store';

export interface HandheldOptions {
  services: Pick<DeviceServices, 'defaultServerUrl' | 'vault' | 'crashes' | 'network' | 'clock'>;
  sql: SqlDriver;
  /** Makes a random UUID. */
  generateId(): string;
}

/** Calls a route as the signed-in user: `callApi('updateUser', { params: { id }, body })`. Rejects with `ApiError`. */
type CallApi = <Name extends RouteName>(name: Name, request: RouteRequest<Name>) => Promise<RouteResponse<Name>>;

export interface ServerCheck {
  /** The clean address, for `switchServer`. */
  url: string;
  /** To show before switching. */
  host: string;
  /** Documents with unposted work that is stored under the current server. */
  unpostedDocumentCount: number;
}

/** Each of these rejects with `ApiError` and then changes nothing. */
export interface Session {
  /** By password or badge. Takes the place of whoever is signed in, once the server has accepted it. */
  signIn(credentials: Credentials): Promise<Account>;
  /** Works offline, and keeps all work. */
  signOut(): Promise<void>;
  changePassword(currentPassword: string, newPassword: string): Promise<void>;
  /** Saves Connection Setup, which takes effect here at once. */
  saveCompany(setup: RouteRequest<'saveCompany'>['body']): Promise<Company>;
  /** Normalises a typed `address` and verifies that a Dockbeam server responds at it. */
  checkServer(address: string): Promise<ServerCheck>;
  /** Signs out, unless the address is the present one. Tokens and work stay with the server that they came from. */
  switchServer(url: string): Promise<void>;
}

/** Everything on the handheld below the screens. No method depends on `this`. */
export interface Handheld {
  getStatus(): HandheldStatus;
  subscribe(topic: Topic, listener: () => void): () => void;
  session: Session;
  documents: Documents;
  queue: Queue;
  callApi: CallApi;
  /** The current location's, once its catalog is in memory. Null without a user, a connection or a location. */
  getWorkStore(): Promise<WorkStore | null>;
  setPreferences(change: Partial<Preferences>): Promise<void>;
  /** Flushes the outbox and refreshes the local data. */
  handleForeground(): void;
  /** Stops timers and requests, and waits for the write in progress. The caller closes the SQL connection. */
  close(): Promise<void>;
}
