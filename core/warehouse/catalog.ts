import type { Barcode } from '../barcode/barcode';
import { toGtin14 } from '../barcode/keys';
import { RECORD_TYPES, type RecordType, type Versioned } from '../model/changes';
import type { WorkDocument } from '../model/document';
import { normaliseCode } from '../model/fields';
import type { Item, ItemStock, LocationLayout, PalletRecord } from '../model/inventory';
import { MultiMap } from '../multi-map';
import type { PalletUse } from '../rules/pallet-reuse';

interface RecordValues {
  layouts: LocationLayout;
  items: Item;
  stock: ItemStock;
  pallets: PalletRecord;
  /** Only the number is kept, so that the lot step can refuse it. */
  documents: Pick<WorkDocument, 'number'>;
}

/** `Changes` is assignable to this. */
type CatalogChanges = { [Type in RecordType]?: readonly Versioned<RecordValues[Type]>[] };

type Bin = LocationLayout['bins'][number];

/** What a code identifies. An empty `variantCode` fits every variant; `uom` is null for the item number itself. */
export interface ItemMatch {
  itemNo: string;
  variantCode: string;
  uom: string | null;
}

export type StockDimension = 'binCode' | 'lotNo' | 'palletId';

type IndexOperation = 'add' | 'delete';

/** Versioned records of one type. `updateIndexes` is called for each value that enters or leaves. */
class RecordTable<Value> {
  private readonly records = new Map<string, Versioned<Value>>();

  constructor(private readonly updateIndexes?: (operation: IndexOperation, value: Value, key: string) => void) {}

  getValue(key: string): Value | null {
    return this.records.get(key)?.value ?? null;
  }

  listValues(): Value[] {
    return [...this.records.values()].map(({ value }) => value).filter((value) => value !== null);
  }

  getVersion(key: string): number {
    return this.records.get(key)?.version ?? 0;
  }

  putRecords(records: readonly Versioned<Value>[] = []): void {
    for (const record of records) {
      const stored = this.records.get(record.key);
      if (stored && stored.version >= record.version) continue;
      if (stored) this.deleteRecord(stored);
      this.records.set(record.key, record);
      if (record.value) this.updateIndexes?.('add', record.value, record.key);
    }
  }

  dropBelowVersion(floor: number): void {
    for (const record of this.records.values()) if (record.version < floor) this.deleteRecord(record);
  }

  private deleteRecord({ key, value }: Versioned<Value>): void {
    this.records.delete(key);
    if (value) this.updateIndexes?.('delete', value, key);
  }
}

/** GTINs of every length compare in their 14-digit form. */
function toCodeKey(code: string): string {
  const normalised = normaliseCode(code);
  return toGtin14(normalised) ?? normalised;
}

/** One location's ERP data in memory, indexed so that no scan's cost depends on the catalog's size. */
export class Catalog {
  private layout: LocationLayout | null = null;
  private bins = new Map<string, Bin>();
  private readonly itemsByCode = new MultiMap<Item>();
  private readonly palletsByDocument = new MultiMap<PalletRecord>();
  private readonly documentIdsByNumber = new MultiMap<string>();
  private readonly itemNosByDimension: Record<StockDimension, MultiMap<string>> = {
    binCode: new MultiMap(),
    lotNo: new MultiMap(),
    palletId: new MultiMap(),
  };

  private readonly tables: { [Type in RecordType]: RecordTable<RecordValues[Type]> } = {
    layouts: new RecordTable((operation, layout) => {
      this.layout = operation === 'add' ? layout : null;
      this.bins = new Map(this.layout?.bins.map((bin) => [bin.code, bin]));
    }),
    items: new RecordTable((operation, item) => {
      for (const { code } of item.codes) this.itemsByCode[operation](toCodeKey(code), item);
    }),
    stock: new RecordTable((operation, { itemNo, bins, lots }) => {
      const indexes = this.itemNosByDimension;
      for (const { binCode } of bins) indexes.binCode[operation](binCode, itemNo);
      for (const { lotNo, palletId } of [...bins, ...lots]) {
        if (lotNo) indexes.lotNo[operation](lotNo, itemNo);
        if (palletId) indexes.palletId[operation](palletId, itemNo);
      }
    }),
    pallets: new RecordTable((operation, pallet) => {
      for (const { documentId } of pallet.uses) this.palletsByDocument[operation](documentId, pallet);
    }),
    documents: new RecordTable((operation, { number }, id) =>
      this.documentIdsByNumber[operation](normaliseCode(number), id),
    ),
  };

  /** A record replaces the stored one only if its version is higher. A null value removes it. */
  applyChanges({ layouts, items, stock, pallets, documents }: CatalogChanges): void {
    this.tables.layouts.putRecords(layouts);
    this.tables.items.putRecords(items);
    this.tables.stock.putRecords(stock);
    this.tables.pallets.putRecords(pallets);
    this.tables.documents.putRecords(
      documents?.map(({ key, version, value }) => ({ key, version, value: value && { number: value.number } })),
    );
  }

  /** Removes every record whose version is below `floor`. */
  dropBelowVersion(floor: number): void {
    for (const type of RECORD_TYPES) this.tables[type].dropBelowVersion(floor);
  }

  getLayout(): LocationLayout | null {
    return this.layout;
  }

  getBin(binCode: string): Bin | null {
    return this.bins.get(binCode) ?? null;
  }

  getItem(itemNo: string): Item | null {
    return this.tables.items.getValue(itemNo);
  }

  listItems(): Item[] {
    return this.tables.items.listValues();
  }

  /** The ERP's stock, without this device's pending entries. Empty for an unknown item. */
  getStock(itemNo: string): ItemStock {
    return this.tables.stock.getValue(itemNo) ?? { itemNo, bins: [], lots: [] };
  }

  getPallet(palletId: string): PalletRecord | null {
    return this.tables.pallets.getValue(palletId);
  }

  /** The matching use on the document's most recently changed pallet. */
  findLastPalletUse(documentId: string, predicate: (use: PalletUse) => boolean): PalletUse | null {
    const getVersion = ({ palletId }: PalletRecord) => this.tables.pallets.getVersion(palletId);
    const pallets = this.palletsByDocument.get(documentId).sort((a, b) => getVersion(a) - getVersion(b));
    const uses = pallets.flatMap((pallet) => pallet.uses);
    return uses.filter((use) => use.documentId === documentId && predicate(use)).at(-1) ?? null;
  }

  hasDocumentNumber(code: string): boolean {
    return this.documentIdsByNumber.has(code);
  }

  /** The numbers of the items that have a stock row with this bin, lot or pallet. */
  findStockedItems(dimension: StockDimension, code: string): string[] {
    return this.itemNosByDimension[dimension].get(code);
  }

  /** Resolves a GTIN, a cross-reference or an item number. The ERP lets one code identify several items. */
  resolveItemCode(code: string): ItemMatch[] {
    const key = toCodeKey(code);
    const matches: ItemMatch[] = this.itemsByCode
      .get(key)
      .flatMap(({ itemNo, baseUom, codes }) =>
        codes
          .filter((reference) => toCodeKey(reference.code) === key)
          .map(({ variantCode, uom }) => ({ itemNo, variantCode, uom: uom || baseUom })),
      );
    const item = this.getItem(normaliseCode(code));
    return item ? [...matches, { itemNo: item.itemNo, variantCode: '', uom: null }] : matches;
  }

  /** AI 02 comes first, because a label's count refers to it. A bare number may be a GTIN or an item number. */
  resolveBarcode({ fields, text }: Barcode): ItemMatch[] {
    return [fields.contentGtin, fields.gtin, text].flatMap((code) => (code ? this.resolveItemCode(code) : []));
  }
}
