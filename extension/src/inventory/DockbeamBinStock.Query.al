namespace Dockbeam.Warehouse;

using Microsoft.Warehouse.Ledger;

/// <summary>Sums warehouse entries by item, bin, lot and package.</summary>
query 73400 "Dockbeam Bin Stock"
{
    Access = Internal;
    // ReadShared would block postings until the request ends, and ReadCommitted needs runtime 18.
    ReadState = ReadUncommitted;
    OrderBy = ascending(ItemNo, VariantCode, BinCode, LotNo, PackageNo);

    elements
    {
        dataitem(WarehouseEntry; "Warehouse Entry")
        {
            filter(LocationCode; "Location Code") { }
            column(ItemNo; "Item No.") { }
            column(VariantCode; "Variant Code") { }
            column(BinCode; "Bin Code") { }
            column(LotNo; "Lot No.") { }
            column(PackageNo; "Package No.") { }
            column(QtyBase; "Qty. (Base)")
            {
                Method = Sum;
                ColumnFilter = QtyBase = filter(<> 0);
            }
        }
    }
}
