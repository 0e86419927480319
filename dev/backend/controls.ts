import type { IsoDate } from '@dockbeam/core/dates';
import { toQuantity } from '@dockbeam/core/quantity';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '../../server/http/api-error';
import type { CompanyData } from '../business-central/company-data';
import type { BusinessCentralStandIn } from '../business-central/stand-in';
import { OPERATOR, SUPERVISOR } from '../sample/accounts';
import { createSampleCompany } from '../sample/company';
import { readStateFile, writeStateFile } from '../state-file';
import { registerCallFaults } from './call-faults';
import type {
  CallFault,
  DevState,
  DocumentChange,
  ErpPostingFault,
  ErpSwitches,
  LedgerRow,
  TokenExpiry,
} from './dev-api';
import type { DevClock } from './dev-clock';
import type { DevStore } from './dev-store';
import { findSampleCompanyId, seedSampleCompany, type SeedOptions } from './seed';
import { registerTokenExpiry } from './token-expiry';

/** The ERP's text while the `rejectPostings` switch is on. */
export const ERP_REJECTION_TEXT = 'Posting Date is not within your range of allowed posting dates.';
const SLOW_ERP_LATENCY_MS = 3_000;

interface ControlsOptions extends SeedOptions {
  app: FastifyInstance;
  store: DevStore;
  erp: BusinessCentralStandIn;
  clock: DevClock;
  erpData?: CompanyData;
  stateFile?: string;
}

interface SavedState {
  /** The company that the stand-in's saved data belongs to. */
  companyId: string;
  clockOffsetMs: number;
}

/** Fault injection and sample data, for tests and the dev panel. Create it before `app` listens. */
export class DevControls {
  private companyId = '';
  private readonly pendingCallFaults: CallFault[];
  private readonly expireAccessTokens: () => void;

  constructor(private readonly options: ControlsOptions) {
    this.pendingCallFaults = registerCallFaults(options.app);
    this.expireAccessTokens = registerTokenExpiry(options.app);
  }

  /** Keeps the existing data if the store and the stand-in were seeded together, and otherwise resets both. */
  async resumeOrReset(): Promise<void> {
    const { store, clock, stateFile, connected } = this.options;
    const savedState = readStateFile<SavedState>(stateFile);
    if (savedState?.companyId !== (await findSampleCompanyId(store))) return this.reset({ connected });
    this.companyId = savedState.companyId;
    clock.offsetMs = savedState.clockOffsetMs;
  }

  /** Empties the store and the stand-in, clears all faults, and seeds a company with a new id. */
  async reset({ connected }: Pick<SeedOptions, 'connected'> = {}): Promise<void> {
    const { store, erp, clock, erpData, settings } = this.options;
    if (await findSampleCompanyId(store)) await store.deleteAllData();
    erp.company.reset(erpData ?? createSampleCompany(clock.getDate()));
    erp.clearInjectedFaults();
    this.setErpSwitches({ rejectPostings: false, unavailable: false, slow: false });
    this.pendingCallFaults.length = 0;
    this.companyId = (await seedSampleCompany(store, { settings, connected })).id;
    this.saveState();
  }

  failNextCall(fault: CallFault): void {
    this.pendingCallFaults.push(fault);
  }

  async expireTokens(scope: TokenExpiry): Promise<void> {
    const { users, sessions } = this.options.store;
    if (scope === 'access') return this.expireAccessTokens();
    for (const user of await users.listByCompany(this.companyId)) await sessions.deleteByUser(user.id);
  }

  setErpSwitches({ rejectPostings, unavailable, slow }: Partial<ErpSwitches>): void {
    const { erp } = this.options;
    if (rejectPostings !== undefined) erp.configure({ postingRejection: rejectPostings ? ERP_REJECTION_TEXT : null });
    if (unavailable !== undefined) erp.configure({ setupFault: unavailable ? 'unreachable' : null });
    if (slow !== undefined) erp.configure({ latencyMs: slow ? SLOW_ERP_LATENCY_MS : 0 });
  }

  failNextErpPosting(fault: ErpPostingFault): void {
    void this.options.erp.injectFault('post', { type: fault === 'commitThenDrop' ? 'dropReply' : fault });
  }

  changeErpDocument(documentId: string, change: DocumentChange): void {
    const { company } = this.options.erp;
    const document = company.state.documents.get(documentId);
    if (!document) throw new ApiError('notFound', `The ERP stand-in has no document with documentId "${documentId}".`);
    if (change === 'close') return company.closeDocument(documentId);
    for (const line of document.lines) company.changeLine(documentId, line.id, { qty: Math.ceil(line.qty / 2) });
  }

  setDate(today: IsoDate | null): void {
    this.options.clock.setDate(today);
    this.saveState();
  }

  getState(): DevState {
    const { store, erp, clock } = this.options;
    const { postingRejection, setupFault, latencyMs } = erp.getSettings();
    return {
      store: store.kind,
      today: clock.getDate(),
      datasetId: this.companyId,
      logins: [
        { ...OPERATOR, role: 'operator' },
        { ...SUPERVISOR, role: 'supervisor' },
      ],
      erpSwitches: {
        rejectPostings: postingRejection !== null,
        unavailable: setupFault === 'unreachable',
        slow: latencyMs > 0,
      },
    };
  }

  listLedgerRows(): LedgerRow[] {
    const entries = this.options.erp.company.getLedger().reverse();
    return entries.map(({ entryNo, entryType, postingDate, itemNo, expiryDate, ...entry }) => ({
      entryNo,
      entryType,
      postingDate,
      documentNo: entry.erpNumber,
      itemNo,
      binCode: entry.binCode ?? '',
      lotNo: entry.lotNo ?? '',
      expiryDate,
      palletId: entry.palletId ?? '',
      qty: toQuantity(entry.baseQty),
    }));
  }

  private saveState(): void {
    const savedState: SavedState = { companyId: this.companyId, clockOffsetMs: this.options.clock.offsetMs };
    writeStateFile(this.options.stateFile, savedState);
  }
}
