import { randomUUID } from 'node:crypto';
import { DOCUMENT_KINDS } from '@dockbeam/core/model/document';
import type { PostingPayload } from '@dockbeam/core/model/posting';
import type { PostingKey, PostingRecord, PostingStore, VoidRecord } from '../../../server/postings/posting-store';
import type { DateRange, MovementFilter, MovementRecord, MovementStore } from '../../../server/reports/movement-store';
import type { OpenTable } from './table';

const formatKey = ({ companyId, id }: PostingKey) => `${companyId}:${id}`;
const isInRange = (date: string, { from, to }: DateRange) => from <= date && date <= to;
const compareLatestUpdateFirst = (a: PostingRecord, b: PostingRecord) => b.updatedAt.getTime() - a.updatedAt.getTime();
const compareLatestDateFirst = (a: { postingDate: string }, b: { postingDate: string }) =>
  b.postingDate.localeCompare(a.postingDate);

export function createPostingStore(openTable: OpenTable): PostingStore {
  const postings = openTable<PostingRecord>('postings');
  const payloads = openTable<PostingPayload>('payloads');
  const voids = openTable<VoidRecord>('voids');
  const listOpen = () => postings.listRows(({ openAttemptCount }) => openAttemptCount > 0);
  const listPosted = (connectionId: string, range: DateRange) =>
    postings.listRows(
      (row) => row.connectionId === connectionId && row.state === 'posted' && isInRange(row.postingDate, range),
    );

  return {
    get: async (key) => postings.getRow(formatKey(key)),
    getPayload: async (key) => payloads.getRow(formatKey(key)),
    async insert(posting, payload) {
      postings.putRow(formatKey(posting), posting);
      payloads.putRow(formatKey(posting), payload);
    },
    update: async (key, change) => postings.updateRow(formatKey(key), change),
    listByState: async (companyId, state, limit) =>
      postings
        .listRows((posting) => posting.companyId === companyId && posting.state === state)
        .sort(compareLatestUpdateFirst)
        .slice(0, limit),
    listOpen: async () => listOpen(),
    listOpenWithPallets: async (connectionId, palletIds) =>
      listOpen()
        .filter((row) => row.connectionId === connectionId && row.palletIds.some((id) => palletIds.includes(id)))
        .map((posting) => ({ ...posting, payload: payloads.getRow(formatKey(posting))! })),
    listPostedWith: async (field, connectionId, range, limit) =>
      listPosted(connectionId, range)
        .filter((posting) => posting[field] !== null)
        .sort((a, b) => compareLatestDateFirst(a, b) || compareLatestUpdateFirst(a, b))
        .slice(0, limit),
    async countPostedByDay(connectionId, range) {
      const rows = listPosted(connectionId, range).filter(({ entryCount }) => entryCount > 0);
      const dates = [...new Set(rows.map(({ postingDate }) => postingDate))].sort();
      const counts = dates.flatMap((date) =>
        DOCUMENT_KINDS.toSorted().map((kind) => ({
          date,
          kind,
          postings: rows.filter((row) => row.postingDate === date && row.kind === kind).length,
        })),
      );
      return counts.filter((count) => count.postings > 0);
    },
    getVoid: async (key) => voids.getRow(formatKey(key)),
    putVoid: async (voidRecord) => voids.putRow(formatKey(voidRecord), voidRecord),
  };
}

const matchesList = (value: string | null, allowedValues?: (string | null)[]) => allowedValues?.includes(value) ?? true;

const matchesFilter = (movement: MovementRecord, filter: MovementFilter) =>
  movement.documentId === (filter.documentId ?? movement.documentId) &&
  movement.kind === (filter.kind ?? movement.kind) &&
  matchesList(movement.sourceNo, filter.sourceNos) &&
  matchesList(movement.itemNo, filter.itemNos) &&
  matchesList(movement.lotNo, filter.lotNos) &&
  matchesList(movement.palletId, filter.palletIds) &&
  (!filter.typedBetween || (movement.typed && isInRange(movement.postingDate, filter.typedBetween)));

export function createMovementStore(openTable: OpenTable): MovementStore {
  const movements = openTable<MovementRecord>('movements');
  const findMovements = (connectionId: string, filter: MovementFilter) =>
    movements
      .listRows((movement) => movement.connectionId === connectionId && matchesFilter(movement, filter))
      .reverse()
      .sort(compareLatestDateFirst);

  return {
    async insertMany(records) {
      for (const record of records) movements.putRow(randomUUID(), record);
    },
    listByPallets: async (connectionId, palletIds) => findMovements(connectionId, { palletIds }).reverse(),
    find: async (connectionId, filter, limit) => findMovements(connectionId, filter).slice(0, limit),
  };
}
