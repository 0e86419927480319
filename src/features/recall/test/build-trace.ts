import type { TraceStep } from '@dockbeam/core/api/reports';
import type { Trace } from '../trace-report';

export const buildStep = (overrides: Partial<TraceStep> = {}): TraceStep => ({
  id: crypto.randomUUID(),
  kind: 'receive',
  postingDate: '2027-01-07',
  documentNumber: '106005',
  sourceNo: '106005',
  erpNumbers: ['107001'],
  partnerName: 'Oat Mill',
  locationCode: 'MAIN',
  itemNo: 'OATS',
  itemName: 'Rolled oats',
  lotNo: 'L1',
  expiryDate: null,
  palletId: null,
  qty: '2.5',
  uom: 'KG',
  userName: 'Operator',
  depth: 0,
  ...overrides,
});

export const buildTrace = (overrides: Partial<Trace>): Trace => ({
  own: [],
  forward: [],
  backward: [],
  truncated: false,
  ...overrides,
});
