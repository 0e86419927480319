import { movementSchema, type TraceStep } from '@dockbeam/core/api/reports';
import type { DocumentKind } from '@dockbeam/core/model/document';
import { normaliseCode } from '@dockbeam/core/model/fields';
import { requireConnection } from '../company/companies';
import type { Handler } from '../http/handler';
import type { MovementFilter, MovementRecord, MovementStore } from './movement-store';

/** For each of the three lists. */
export const MAX_TRACE_STEPS = 5_000;

/** A lot leads to the production orders of its `from` movements, and these to the lots of their `to` movements. */
interface Direction {
  from: DocumentKind;
  to: DocumentKind;
}
const FORWARD: Direction = { from: 'consumption', to: 'output' };
const BACKWARD: Direction = { from: 'output', to: 'consumption' };

const getMovementKey = ({ postingId, id }: MovementRecord) => `${postingId}:${id}`;

/** Goods without a lot are identified by their pallet. */
const getLotKey = ({ itemNo, lotNo, palletId }: MovementRecord) =>
  JSON.stringify(lotNo === null ? [itemNo, null, palletId] : [itemNo, lotNo]);

const listDistinctValues = (movements: MovementRecord[], field: 'itemNo' | 'lotNo' | 'palletId' | 'sourceNo') => [
  ...new Set(movements.flatMap((movement) => movement[field] ?? [])),
];

const removeDuplicates = (movements: MovementRecord[]) => [
  ...new Map(movements.map((movement) => [getMovementKey(movement), movement])).values(),
];

const compareByTime = (a: MovementRecord, b: MovementRecord) =>
  a.postingDate.localeCompare(b.postingDate) ||
  a.postedAt.getTime() - b.postedAt.getTime() ||
  a.scannedAt.localeCompare(b.scannedAt);

const toSteps = (movements: MovementRecord[], depth: number): TraceStep[] =>
  movements.toSorted(compareByTime).map((movement) => ({ ...movementSchema.parse(movement), depth }));

/** A breadth-first search with a fixed number of indexed queries per level. */
class Trace {
  isTruncated = false;

  constructor(
    private readonly store: MovementStore,
    private readonly connectionId: string,
  ) {}

  async findOwnMovements(code: string, itemNos?: string[]): Promise<MovementRecord[]> {
    const byLot = await this.findMovements({ lotNos: [code], itemNos });
    const byPallet = await this.findMovements({ palletIds: [code], itemNos });
    // Most flows record no pallet, so a pallet's goods are followed by their lots.
    return this.applyLimit(removeDuplicates([...byLot, ...(await this.addMovementsOfSameLots(byPallet))]));
  }

  async followProductionOrders(ownMovements: MovementRecord[], direction: Direction): Promise<TraceStep[]> {
    const visitedKeys = new Set(ownMovements.map(getMovementKey));
    const steps: TraceStep[] = [];
    let level = ownMovements;
    for (let depth = 1; steps.length <= MAX_TRACE_STEPS; depth++) {
      const orderMovements = level.filter(({ kind }) => kind === direction.from);
      if (orderMovements.length === 0) break;
      const sourceNos = listDistinctValues(orderMovements, 'sourceNo');
      const movements = await this.addMovementsOfSameLots(await this.findMovements({ kind: direction.to, sourceNos }));
      level = movements.filter((movement) => !visitedKeys.has(getMovementKey(movement)));
      for (const movement of level) visitedKeys.add(getMovementKey(movement));
      steps.push(...toSteps(level, depth));
    }
    return this.applyLimit(steps);
  }

  private async addMovementsOfSameLots(movements: MovementRecord[]): Promise<MovementRecord[]> {
    const itemNos = listDistinctValues(movements, 'itemNo');
    const lotNos = listDistinctValues(movements, 'lotNo');
    const movementsWithoutLot = movements.filter(({ lotNo }) => lotNo === null);
    const palletIds = listDistinctValues(movementsWithoutLot, 'palletId');
    const candidates = [
      ...(lotNos.length > 0 ? await this.findMovements({ itemNos, lotNos }) : []),
      ...(palletIds.length > 0 ? await this.findMovements({ itemNos, palletIds }) : []),
    ];
    const lotKeys = new Set(movements.map(getLotKey));
    return removeDuplicates([...movements, ...candidates.filter((candidate) => lotKeys.has(getLotKey(candidate)))]);
  }

  private async findMovements(filter: MovementFilter): Promise<MovementRecord[]> {
    return this.applyLimit(await this.store.find(this.connectionId, filter, MAX_TRACE_STEPS + 1));
  }

  private applyLimit<Row>(rows: Row[]): Row[] {
    if (rows.length > MAX_TRACE_STEPS) this.isTruncated = true;
    return rows.slice(0, MAX_TRACE_STEPS);
  }
}

export const traceCode: Handler<'trace'> = async ({ store, company }, { body }) => {
  const trace = new Trace(store.movements, requireConnection(company).id);
  const itemNos = body.itemNo ? [normaliseCode(body.itemNo)] : undefined;
  const ownMovements = await trace.findOwnMovements(normaliseCode(body.code), itemNos);
  const [forward, backward] = await Promise.all([
    trace.followProductionOrders(ownMovements, FORWARD),
    trace.followProductionOrders(ownMovements, BACKWARD),
  ]);
  return { own: toSteps(ownMovements, 0), forward, backward, truncated: trace.isTruncated };
};
