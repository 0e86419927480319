import { and, between, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import type { MovementFilter, MovementStore } from '../reports/movement-store';
import { equalsAny, splitIntoBatches, type Database } from './queries';
import { movements } from './schema';

const { sequence, ...recordColumns } = getTableColumns(movements);

const matchFilter = ({ documentId, kind, sourceNos, itemNos, lotNos, palletIds, typedBetween }: MovementFilter) =>
  and(
    documentId === undefined ? undefined : eq(movements.documentId, documentId),
    kind && eq(movements.kind, kind),
    sourceNos && equalsAny(movements.sourceNo, sourceNos),
    itemNos && equalsAny(movements.itemNo, itemNos),
    lotNos && equalsAny(movements.lotNo, lotNos),
    palletIds && equalsAny(movements.palletId, palletIds),
    typedBetween && and(sql`${movements.typed}`, between(movements.postingDate, typedBetween.from, typedBetween.to)),
  );

export const createMovementStore = (database: Database): MovementStore => ({
  async insertMany(records) {
    for (const batch of splitIntoBatches(records)) await database.insert(movements).values(batch);
  },

  async find(connectionId, filter, limit) {
    const query = database
      .select(recordColumns)
      .from(movements)
      .where(and(eq(movements.connectionId, connectionId), matchFilter(filter)))
      .orderBy(desc(movements.postingDate), desc(sequence));
    return limit === undefined ? query : query.limit(limit);
  },
});
