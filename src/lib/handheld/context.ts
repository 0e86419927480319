import { ApiClient } from './api/api-client';
import { Connectivity } from './api/connectivity';
import { HttpClient } from './api/http-client';
import { Background } from './background';
import { WorkRepository } from './documents/work-repository';
import { Events } from './events';
import { PostedHistory } from './postings/posted-history';
import { PostingRepository } from './postings/posting-repository';
import { SessionStore } from './session/session-store';
import { Database } from './storage/database';
import { SettingsRepository } from './storage/settings-repository';
import { CurrentLocation } from './sync/current-location';
import { RecordRepository } from './sync/record-repository';
import type { PostResult } from './types/documents';
import type { HandheldOptions } from './types/handheld';

/** Creates the parts that hold state, and loads what they have stored. Sends no request. */
export async function loadContext({ services, sql, generateId }: HandheldOptions) {
  const { clock, crashes, defaultServerUrl, network, vault } = services;
  const events = new Events();
  const background = new Background(clock, crashes);
  const database = await Database.open(sql);
  const settings = new SettingsRepository(database, events);
  const sessions = new SessionStore(vault, settings, events, defaultServerUrl);
  const records = new RecordRepository(database, events);
  const work = new WorkRepository(database, records, events);
  const postings = new PostingRepository(database, settings, events);
  const http = new HttpClient(network, clock);
  const requestHealth = async () => http.sendRequest({ serverUrl: sessions.requireServerUrl() }, 'health', {});
  const connectivity = new Connectivity(events, background, requestHealth);

  await settings.loadSettings(generateId);
  await Promise.all([sessions.loadSession(), records.loadSyncStates(), work.loadWork(), postings.loadPostings()]);
  await database.runExclusive('interactive', async (connection) => {
    for (const { scope, payload } of postings.listPostings()) {
      await records.loadDocument(connection, scope, payload.documentId);
    }
  });

  return {
    /** The running calls of Post, by document key. */
    activePosts: new Map<string, Promise<PostResult>>(),
    api: new ApiClient(http, sessions, connectivity),
    background,
    clock,
    connectivity,
    crashes,
    database,
    events,
    generateId,
    history: new PostedHistory(database, clock),
    http,
    location: new CurrentLocation(sessions, settings, records, work),
    postings,
    records,
    sessions,
    settings,
    work,
  };
}

export type HandheldContext = Awaited<ReturnType<typeof loadContext>>;
