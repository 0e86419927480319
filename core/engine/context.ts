import { localDate, type IsoDate } from '../dates';
import type { CompanySettings, User } from '../model/account';
import type { DocumentKind } from '../model/document';
import type { ItemStock } from '../model/inventory';
import { FLOWS, isOutbound, type Flow } from '../rules/flows';
import type { Catalog } from '../warehouse/catalog';
import {
  applyMovements,
  findPendingEntries,
  listMovements,
  type PendingDocument,
  type PendingEntry,
} from '../warehouse/movements';
import { getPalletContents, type PalletContents } from '../warehouse/pallet-contents';
import type { Worksheet } from './worksheet';

interface EngineSources {
  worksheet: Omit<Worksheet, 'applyChange'>;
  catalog: Catalog;
  /** This device's pending entries. Those of the worksheet's own document are ignored. */
  pendingDocuments: readonly PendingDocument[];
  settings: CompanySettings;
  user: Pick<User, 'id' | 'role'>;
  deviceId: string;
  now: Date;
  generateId(): string;
}

/** Everything that the engine reads. Its queries are cached, so create a new one whenever a source changes. */
export interface EngineContext extends EngineSources {
  kind: DocumentKind;
  flow: Flow;
  isOutbound: boolean;
  today: IsoDate;
  /** The item's pending entries on other documents. */
  listOtherEntries(itemNo: string): PendingEntry[];
  /** The ERP's stock with every pending entry applied. */
  getStock(itemNo: string): ItemStock;
  /** The pending entries with the pallet, on this document and on others. */
  listPalletEntries(palletId: string): PendingEntry[];
  getPalletContents(palletId: string): PalletContents | null;
}

function memoize<Value>(compute: (key: string) => Value): (key: string) => Value {
  const cache = new Map<string, { value: Value }>();
  return (key) => {
    const cached = cache.get(key) ?? { value: compute(key) };
    cache.set(key, cached);
    return cached.value;
  };
}

export function createEngineContext(sources: EngineSources): EngineContext {
  const { worksheet, catalog } = sources;
  const { document } = worksheet;
  const otherDocuments = sources.pendingDocuments.filter(({ header }) => header.id !== document.id);

  const listOtherEntries = memoize((itemNo) => findPendingEntries(otherDocuments, (line) => line.itemNo === itemNo));
  const getStock = memoize((itemNo) =>
    applyMovements(catalog.getStock(itemNo), [
      ...listMovements(listOtherEntries(itemNo)),
      ...worksheet.listMovements(itemNo),
    ]),
  );
  const listPalletEntries = memoize((palletId) => [
    ...findPendingEntries(otherDocuments, (_, capture) => capture.palletId === palletId),
    ...worksheet.findEntriesByPallet(palletId).map((entry) => ({ ...entry, header: document, inPosting: false })),
  ]);

  return {
    ...sources,
    kind: document.kind,
    flow: FLOWS[document.kind],
    isOutbound: isOutbound(document.kind),
    today: localDate(sources.now),
    listOtherEntries,
    getStock,
    listPalletEntries,
    getPalletContents: memoize((palletId) =>
      getPalletContents(catalog, palletId, listPalletEntries(palletId), getStock),
    ),
  };
}
