import {
  joinKey,
  type CompanyState,
  type ItemRecord,
  type LotRecord,
  type StockQuantity,
  type StockRecord,
} from './company-state';
import { roundDecimal } from './field-values';
import { DialogError } from './odata-error';

interface StockMovement extends StockQuantity {
  item: ItemRecord;
  locationCode: string;
  /** Blank at a location without bins. */
  binCode: string;
}

/** Returns the row's new quantity. */
function addToRow<Row extends StockQuantity>(rows: Map<string, Row>, key: string, change: Row): number {
  const qty = roundDecimal((rows.get(key)?.qty ?? 0) + change.qty);
  if (qty === 0) rows.delete(key);
  else rows.set(key, { ...change, qty });
  return qty;
}

/** Collects changes to stock and lots on copies, so that the company is unchanged until `commit`. */
export class StockTransaction {
  private readonly changedStock = new Map<string, StockRecord>();
  private readonly changedLots = new Map<string, LotRecord>();

  constructor(private readonly state: CompanyState) {}

  findLot(lotKey: string) {
    return this.changedLots.get(lotKey) ?? this.state.lots.get(lotKey);
  }

  setLot(lotKey: string, lot: LotRecord) {
    this.changedLots.set(lotKey, lot);
  }

  /** `qty` is signed. Neither a bin nor a lot may become negative. */
  applyMovement({ item, locationCode, binCode, variantCode, lotNo, palletId, qty }: StockMovement) {
    const stock = this.getWritableStock(joinKey(locationCode, item.itemNo));
    const lotRow = { variantCode, lotNo, palletId, qty };
    if (addToRow(stock.lots, joinKey(variantCode, lotNo, palletId), lotRow) < 0) {
      throw new DialogError(`You have insufficient quantity of Item ${item.itemNo} on inventory.`);
    }
    if (!binCode) return;

    const binRow = item.warehouseTracking ? { ...lotRow, binCode } : { ...lotRow, binCode, lotNo: '', palletId: '' };
    if (addToRow(stock.bins, joinKey(binCode, variantCode, binRow.lotNo, binRow.palletId), binRow) < 0) {
      throw new DialogError(
        `Quantity (Base) available must not be less than ${-qty} in Bin Content Location Code='${locationCode}',Bin Code='${binCode}',Item No.='${item.itemNo}'.`,
      );
    }
  }

  commit() {
    for (const [key, stock] of this.changedStock) this.state.stock.set(key, stock);
    for (const [key, lot] of this.changedLots) this.state.lots.set(key, lot);
  }

  private getWritableStock(key: string): StockRecord {
    let stock = this.changedStock.get(key);
    if (!stock) {
      const committed = this.state.stock.get(key);
      stock = { bins: new Map(committed?.bins), lots: new Map(committed?.lots) };
      this.changedStock.set(key, stock);
    }
    return stock;
  }
}
