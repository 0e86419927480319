import type { Clock } from '@dockbeam/core/clock';
import type { Company } from '@dockbeam/core/model/account';
import type { FastifyBaseLogger } from 'fastify';
import type { TokenService } from './auth/token-service';
import type { ErpGateway } from './erp/erp';
import type { PresenceCache } from './presence/presence-cache';
import type { ValueHashCache } from './snapshots/merge-location';
import type { PageCache } from './snapshots/page-cache';
import type { Store } from './store';
import type { TaskTracker } from './task-tracker';
import type { UserRecord } from './users/user-store';

export interface Context {
  store: Store;
  erp: ErpGateway;
  clock: Clock;
  tokens: TokenService;
  tasks: TaskTracker;
  pageCache: PageCache;
  presenceCache: PresenceCache;
  valueHashCache: ValueHashCache;
  log: FastifyBaseLogger;
}

/** The owner of the request's session, read from the store on every request. */
export interface Caller {
  user: UserRecord;
  company: Company;
}

export interface CallerContext extends Context, Caller {}
