import { parseBarcode } from '../../barcode/parse';
import { DEFAULT_SETTINGS, type CompanySettings, type Role } from '../../model/account';
import type { Capture } from '../../model/posting';
import {
  createCapture,
  createCatalog,
  createDocument,
  createIdGenerator,
  DEVICE_ID,
  encodeGs1,
  NOON,
  USER_ID,
  type CatalogValues,
  type DocumentValues,
} from '../../test/fixtures';
import type { PendingDocument } from '../../warehouse/movements';
import { applyInput } from '../apply-input';
import { createEngineContext } from '../context';
import { parseDraft } from '../draft';
import { getFocusedLine, reconcileDraft } from '../focus';
import type { EngineInput } from '../input';
import type { Outcome } from '../outcome';
import { getCurrentStep } from '../steps';
import { getSuggestedQty } from '../suggestion';
import { Worksheet } from '../worksheet';

interface Scenario extends CatalogValues, Pick<DocumentValues, 'kind' | 'lines'> {
  settings?: Partial<CompanySettings>;
  captures?: Partial<Capture>[];
  pendingDocuments?: PendingDocument[];
  now?: Date;
}

/** Feeds inputs to the engine and applies their changes, as a work session does. */
class EngineDriver {
  readonly catalog;
  readonly worksheet;
  user = { id: USER_ID, role: 'operator' as Role };
  now;
  draft;
  outcome: Outcome = { change: null, feedback: null };
  private readonly generateId = createIdGenerator();

  constructor(private readonly scenario: Scenario = {}) {
    const { kind = 'receive', lines, captures = [], now = NOON } = scenario;
    this.now = now;
    this.catalog = createCatalog(scenario);
    this.worksheet = new Worksheet(createDocument({ kind, lines }), captures.map(createCapture));
    this.draft = reconcileDraft(this.context, parseDraft(null)).draft;
  }

  get context() {
    const { settings, pendingDocuments = [] } = this.scenario;
    const { worksheet, catalog, user, now, generateId } = this;
    const sources = { worksheet, catalog, user, generateId, pendingDocuments, now, deviceId: DEVICE_ID };
    return createEngineContext({ ...sources, settings: { ...DEFAULT_SETTINGS, ...settings } });
  }

  get line() {
    return getFocusedLine(this.context, this.draft);
  }

  get entry() {
    return this.draft.entry;
  }

  get step() {
    return getCurrentStep(this.context, this.line, this.entry);
  }

  get suggestedQty() {
    return getSuggestedQty(this.context, this.line, this.entry);
  }

  get captures() {
    return this.worksheet.listEntries().map(({ capture }) => capture);
  }

  get feedback() {
    return this.outcome.feedback;
  }

  submitInput(input: EngineInput) {
    this.outcome = applyInput(this.context, this.draft, input);
    if (this.outcome.change) {
      this.worksheet.applyChange(this.outcome.change);
      this.draft = this.outcome.change.draft;
    }
    return this;
  }

  /** Text in the printed GS1 form is sent as a GS1-128 barcode, and any other text as it is. */
  scanCodes(...codes: string[]) {
    for (const code of codes) {
      const barcode = parseBarcode(code.startsWith('(') ? encodeGs1(code) : code, this.context.today);
      this.submitInput({ type: 'scan', barcode });
    }
    return this;
  }

  enterText(...texts: string[]) {
    for (const text of texts) this.submitInput({ type: 'enterText', text });
    return this;
  }

  acceptSuggestion() {
    return this.submitInput({ type: 'acceptSuggestion' });
  }
}

export const startEngine = (scenario?: Scenario) => new EngineDriver(scenario);
