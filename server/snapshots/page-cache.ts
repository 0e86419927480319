import type { RecordType } from '@dockbeam/core/model/changes';
import { LRUCache } from 'lru-cache';
import { RawJson } from '../http/raw-json';
import type { Stores } from '../store';
import { formatScope } from './records';
import type { PageLimits, Snapshot } from './snapshot-store';

/** A handheld parses a page on the thread that also handles scans. */
const PAGE_LIMITS: PageLimits = { maxRecords: 1_000, maxSize: 200_000 };

const MAX_CACHED_PAGES = 32;

interface PageRequest {
  snapshot: Snapshot;
  afterVersion: number;
}

interface Page {
  records: Partial<Record<RecordType, RawJson>>;
  cursor: number;
  /** The number of records after `cursor`. */
  remaining: number;
}

export interface PageCache {
  getPage(request: PageRequest): Promise<Page>;
}

async function readPage({ snapshots }: Stores, { snapshot, afterVersion }: PageRequest): Promise<Page> {
  const sections = afterVersion < snapshot.version ? await snapshots.readPage(snapshot, afterVersion, PAGE_LIMITS) : [];
  const cursor = Math.max(afterVersion, ...sections.map(({ lastVersion }) => lastVersion));
  return {
    records: Object.fromEntries(sections.map(({ type, json }) => [type, new RawJson(json)])),
    cursor,
    remaining: cursor < snapshot.version ? await snapshots.countRecords(snapshot, cursor) : 0,
  };
}

/** Handhelds with the same cursor share a page. The key includes the snapshot's version, so no page is ever stale. */
export function createPageCache(stores: Stores): PageCache {
  const cache = new LRUCache<string, Page, PageRequest>({
    max: MAX_CACHED_PAGES,
    // Otherwise evicting a page that is still being read would fail its requests.
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stalePage, { context }) => readPage(stores, context),
  });
  return {
    getPage(request) {
      const { snapshot, afterVersion } = request;
      return cache.forceFetch(`${formatScope(snapshot)}:${snapshot.version}:${afterVersion}`, { context: request });
    },
  };
}
