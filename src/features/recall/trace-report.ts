import type { Movement, TraceStep } from '@dockbeam/core/api/reports';
import type { RouteResponse } from '@dockbeam/core/api/routes';
import type { DocumentKind } from '@dockbeam/core/model/document';

export type Trace = RouteResponse<'trace'>;
export const DIRECTIONS = ['forward', 'backward'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export interface SummaryGroup {
  type: 'vendors' | 'productionOrders' | 'lotsMade' | 'lotsUsed' | 'customers';
  kind: DocumentKind;
  names: string[];
}

export const getPartnerName = ({ partnerName, documentNumber }: Movement) => partnerName || documentNumber;
export const getOrderNumber = ({ sourceNo, documentNumber }: Movement) => sourceNo || documentNumber;
// Different items can share a lot number.
const getLotName = ({ itemNo, lotNo }: TraceStep) => (lotNo ? `${lotNo} (${itemNo})` : itemNo);

function buildGroup(
  type: SummaryGroup['type'],
  kind: DocumentKind,
  steps: TraceStep[],
  getName: (step: TraceStep) => string,
): SummaryGroup {
  return { type, kind, names: [...new Set(steps.filter((step) => step.kind === kind).map(getName))] };
}

/** The distinct partners, orders and lots, in the order that `direction` reaches them. */
export function summarizeTrace(trace: Trace, direction: Direction): SummaryGroup[] {
  const steps = [...trace.own, ...trace[direction]];
  return direction === 'forward'
    ? [
        buildGroup('vendors', 'receive', trace.own, getPartnerName),
        buildGroup('productionOrders', 'consumption', steps, getOrderNumber),
        buildGroup('lotsMade', 'output', trace.forward, getLotName),
        buildGroup('customers', 'ship', steps, getPartnerName),
      ]
    : [
        buildGroup('customers', 'ship', trace.own, getPartnerName),
        buildGroup('productionOrders', 'output', steps, getOrderNumber),
        buildGroup('lotsUsed', 'consumption', trace.backward, getLotName),
        buildGroup('vendors', 'receive', steps, getPartnerName),
      ];
}

export interface TraceRow {
  step: TraceStep;
  relation: 'own' | Direction;
  /** The first row of its relation and depth. */
  startsSection: boolean;
}

export function listTraceRows(trace: Trace, relations: readonly TraceRow['relation'][]): TraceRow[] {
  return relations.flatMap((relation) =>
    [...trace[relation]]
      .sort((left, right) => left.depth - right.depth)
      .map((step, index, steps) => ({ step, relation, startsSection: step.depth !== steps[index - 1]?.depth })),
  );
}
