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

function storePosting(company: StandInCompany, posting: PostingRecord) {
  company.state.postings.set(posting.id, posting);
  company.saveState();
}

function voidPosting(company: StandInCompany, { id, operator }: PostingRequest, settings: StandInSettings) {
  const blankFields = { payloadHash: '', documentId: '', locationCode: '', itemNos: [], erpNumbers: [] };
  const voidRecord: PostingRecord = { id, state: 'voided', operator, ...blankFields };
  if (!settings.voidClaimsId) return voidRecord;

  const existing = company.state.postings.get(id);
  if (!existing) storePosting(company, voidRecord);
  return existing ?? voidRecord;
}

function postOnce(company: StandInCompany, request: PostingRequest, settings: StandInSettings): PostingRecord {
  const { checkPostingId, voidClaimsId, postingRejection, setupFault } = settings;
  const existing = checkPostingId ? company.state.postings.get(request.id) : undefined;
  if (existing?.state === 'posted' && existing.payloadHash !== request.payloadHash) {
    throw new DialogError('This posting id was already used for other entries.', 'idReused');
  }
  if (existing) return existing;
  if (postingRejection !== null) throw new DialogError(postingRejection);

  const payload = parseJson(payloadJson, request.payload);
  const posting = postDocument(company.state, request, payload, {
    compareExpectedQty: checkPostingId && voidClaimsId,
    postingPolicyOk: setupFault !== 'postingPolicy',
  });
  if (checkPostingId) storePosting(company, posting);
  return posting;
}

/** Returns the row of whichever request claimed the id first. */
export function insertPosting(company: StandInCompany, body: string, settings: StandInSettings): PostingRow {
  // Business Central refuses a property that the API page does not have.
  const fields = parseJson(postingRequest.strict(), body);
  const request = { ...fields, id: fields.id.toLowerCase() };
  const claimId = request.state === 'voided' ? voidPosting : postOnce;
  return toPostingRow(company.state, claimId(company, request, settings));
}

export function readPostings(state: CompanyState, id: string): PostingRow[] {
  const posting = state.postings.get(id.toLowerCase());
  return posting ? [toPostingRow(state, posting)] : [];
}
