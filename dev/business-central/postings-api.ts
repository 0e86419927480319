import { z } from 'zod';
import {
  payloadJson,
  postingRequest,
  type PostingRequest,
  type PostingRow,
  type resultJson,
} from '../../server/business-central/wire';
import type { StandInCompany } from './company';
import type { CompanyState, PostingRecord } from './company-state';
import { toDocumentJson } from './document-json';
import { toStockJson } from './inventory-json';
import { DialogError, ODataError } from './odata-error';
import { postDocument } from './post-document';
import type { StandInSettings } from './settings';

function parseJson<Value>(schema: z.ZodType<Value>, json: string): Value {
  try {
    return schema.parse(JSON.parse(json));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new ODataError(400, 'BadRequest', `Invalid Request Body. ${reason}`);
  }
}

function toResultJson(state: CompanyState, posting: PostingRecord): z.input<typeof resultJson> {
  const document = state.documents.get(posting.documentId);
  return {
    erpNumbers: posting.erpNumbers,
    document: document && toDocumentJson(state, document),
    stock: posting.itemNos.map((itemNo) => toStockJson(state, posting.locationCode, itemNo)),
  };
}

function toPostingRow(state: CompanyState, posting: PostingRecord): PostingRow {
  const { id, payloadHash, operator } = posting;
  const result = posting.state === 'posted' ? JSON.stringify(toResultJson(state, posting)) : '';
  return { id, state: posting.state, payloadHash, operator, payload: '', result };
}

function createVoidRecord({ id, operator }: PostingRequest): PostingRecord {
  const blankFields = { payloadHash: '', documentId: '', locationCode: '', itemNos: [], erpNumbers: [] };
  return { id, state: 'voided', operator, ...blankFields };
}

/** Returns the record of whichever request claimed the id first. */
function claimPostingId(company: StandInCompany, request: PostingRequest, settings: StandInSettings): PostingRecord {
  const isVoid = request.state === 'voided';
  if (isVoid && !settings.voidClaimsId) return createVoidRecord(request);

  const existing = isVoid || settings.checkPostingId ? company.state.postings.get(request.id) : undefined;
  if (existing?.state === 'posted' && !isVoid && existing.payloadHash !== request.payloadHash) {
    throw new DialogError('This posting id was already used for other entries.', 'idReused');
  }
  if (existing) return existing;
  if (!isVoid && settings.postingRejection !== null) throw new DialogError(settings.postingRejection);

  const posting = isVoid
    ? createVoidRecord(request)
    : postDocument(company.state, request, parseJson(payloadJson, request.payload));
  company.state.postings.set(posting.id, posting);
  company.saveState();
  return posting;
}

export function insertPosting(company: StandInCompany, body: string, settings: StandInSettings): PostingRow {
  // Business Central refuses a property that the API page does not have.
  const request = parseJson(postingRequest.strict(), body);
  return toPostingRow(company.state, claimPostingId(company, { ...request, id: request.id.toLowerCase() }, settings));
}

export function readPostings(state: CompanyState, id: string): PostingRow[] {
  const posting = state.postings.get(id.toLowerCase());
  return posting ? [toPostingRow(state, posting)] : [];
}
