import type { ConnectionFinding, ErpCompany } from '@dockbeam/core/api/company';
import type { CompanySettings, ErpConnection } from '@dockbeam/core/model/account';
import type { WorkDocument } from '@dockbeam/core/model/document';
import type { Item, ItemStock, Location, LocationLayout } from '@dockbeam/core/model/inventory';
import type { PostingPayload } from '@dockbeam/core/model/posting';

/** A record that is parsed only on demand, because few of a location's records change between two reads. */
export interface LazyRecord<Value> {
  key: string;
  /** As the ERP sent it. The same text always gives the same value. */
  sourceText: string;
  /** Can throw `ErpFault`. */
  parseValue(): Value;
}

/** Everything at one location: its open work, and every item that is on a document or in stock there. */
export interface LocationContents {
  layout: LocationLayout;
  documents: LazyRecord<WorkDocument>[];
  items: LazyRecord<Item>[];
  stock: LazyRecord<ItemStock>[];
}

export interface ErpPosting {
  id: string;
  /** SHA-256 of the payload in hex, by which the ERP tells a replay from a reused id. */
  payloadHash: string;
  /** The connector leaves out the lots and pallets that the ERP does not track. */
  payload: PostingPayload;
  /** The author's e-mail address. Business Central itself records only the application. */
  operator: string;
  /** Without it, a shipment that leaves a line open is refused. */
  partialApproved: boolean;
  /** Business Central does not cap consumption or output, so the extension does, by this. */
  productionTolerancePct: number;
}

/** What the ERP holds under a posting's id. Either is final. */
export type ErpOutcome =
  | {
      state: 'posted';
      erpNumbers: string[];
      /** As of this request, also on a replay. Null once nothing on it is open. */
      document: WorkDocument | null;
      /** The posted items' stock as of this request. */
      stock: ItemStock[];
    }
  | { state: 'voided' };

/** One company in the ERP. Every method throws only `ErpFault`. */
export interface Erp {
  listLocations(): Promise<Location[]>;
  /** Null for a location that the ERP does not have. */
  readLocation(locationCode: string): Promise<LocationContents | null>;
  readDocument(documentId: string): Promise<WorkDocument | null>;
  findItems(code: string): Promise<Item[]>;
  readStock(locationCode: string, itemNo: string): Promise<ItemStock>;
  /** One request and one transaction. A replay returns the stored outcome. */
  postDocument(posting: ErpPosting): Promise<ErpOutcome>;
  /** Null proves nothing: an earlier request may still commit. */
  findPosting(id: string): Promise<ErpOutcome | null>;
  /** Claims the id so that it can never post, or finds it posted. */
  voidPosting(id: string, operator: string): Promise<ErpOutcome>;
  /** Empty when all five flows can be posted under these settings. Reports faults instead of throwing them. */
  testConnection(settings: CompanySettings): Promise<ConnectionFinding[]>;
}

export interface ErpGateway {
  /** Cheap: tokens and the cap on running requests are the gateway's, not the returned object's. */
  connect(connection: ErpConnection): Erp;
  listCompanies(environment: Omit<ErpConnection, 'erpCompanyId'>): Promise<ErpCompany[]>;
}
