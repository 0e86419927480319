import type { PendingDocument } from '@dockbeam/core/warehouse/movements';
import type { HandheldContext } from '../context';
import { getPayloadHeader } from '../postings/payload';
import type { Posting } from '../postings/posting-repository';
import type { Scope } from '../storage/scope';
import { indexLines } from './lines';

const postingEntries = new WeakMap<Posting, PendingDocument>();

function getPostingEntries(posting: Posting): PendingDocument {
  const { payload } = posting;
  const entries = postingEntries.get(posting) ?? {
    header: getPayloadHeader(payload),
    inPosting: true,
    lines: indexLines(payload.lines),
    captures: new Map(payload.entries.map((capture) => [capture.id, capture])),
  };
  postingEntries.set(posting, entries);
  return entries;
}

export function listPendingEntries({ postings, work }: HandheldContext, scope: Scope): PendingDocument[] {
  const unposted = work.listWorkInScope(scope).map((documentWork) => {
    const { lines, captures } = documentWork.getOpenEntries();
    return { header: documentWork.state.header, inPosting: false, lines, captures };
  });
  const inPostings = postings.listOwnPostingsInScope(scope).map(getPostingEntries);
  return [...inPostings, ...unposted.filter(({ captures }) => captures.size > 0)];
}
