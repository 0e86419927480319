import { and, between, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import type { MovementFilter, MovementStore } from '../reports/movement-store';
import { equalsAny, insertRows, unnestColumns, type Database } from './queries';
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

export function createMovementStore(database: Database): MovementStore {
  // Drizzle lists every column, so `sequence` gets a 0 that PostgreSQL replaces with the next identity value.
  const insertMovements = database
    .insert(movements)
    .select(sql`overriding user value select 0, * from ${unnestColumns(recordColumns)}`)
    .prepare('insert_movements');
  const selectByPallets = database
    .select(recordColumns)
    .from(movements)
    .where(
      and(
        eq(movements.connectionId, sql.placeholder('connectionId')),
        equalsAny(movements.palletId, sql.placeholder('palletIds')),
      ),
    )
    .orderBy(movements.postingDate, sequence)
    .prepare('select_movements_by_pallets');

  return {
    insertMany: (records) => insertRows(insertMovements, recordColumns, records),

    listByPallets: (connectionId, palletIds) => selectByPallets.execute({ connectionId, palletIds }),

    async find(connectionId, filter, limit) {
      const query = database
        .select(recordColumns)
        .from(movements)
        .where(and(eq(movements.connectionId, connectionId), matchFilter(filter)))
        .orderBy(desc(movements.postingDate), desc(sequence));
      return limit === undefined ? query : query.limit(limit);
    },
  };
}
