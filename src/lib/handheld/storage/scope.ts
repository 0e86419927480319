import type { EventName } from '../events';

/** The owner of stored documents, work and postings. Data never moves from one scope to another. */
export interface Scope {
  serverUrl: string;
  companyId: string;
  connectionId: string;
  locationCode: string;
  /** The other fields as a JSON array: the value of the `scope` columns. */
  key: string;
}

export const createScope = ({ serverUrl, companyId, connectionId, locationCode }: Omit<Scope, 'key'>): Scope => ({
  serverUrl,
  companyId,
  connectionId,
  locationCode,
  key: JSON.stringify([serverUrl, companyId, connectionId, locationCode]),
});

export function parseScope(key: string): Scope {
  const [serverUrl, companyId, connectionId, locationCode] = JSON.parse(key) as [string, string, string, string];
  return { serverUrl, companyId, connectionId, locationCode, key };
}

/** The value of the `company` columns, for data that spans connections and locations. */
export const getCompanyKey = (serverUrl: string, companyId: string) => JSON.stringify([serverUrl, companyId]);

/** Identifies a document on this device, and names the event that is emitted when it changes. */
export const getDocumentKey = (scope: Scope, documentId: string): EventName => `document:${scope.key}${documentId}`;
