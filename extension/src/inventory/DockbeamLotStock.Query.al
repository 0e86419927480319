namespace Dockbeam.Warehouse;

using Microsoft.Inventory.Ledger;

/// <summary>Sums open item ledger entries by item, lot and package.</summary>
query 73401 "Dockbeam Lot Stock"
{
    Access = Internal;
    // See query "Dockbeam Bin Stock".
    ReadState = ReadUncommitted;
    OrderBy = ascending(ItemNo, VariantCode, LotNo, PackageNo);

    elements
    {
        dataitem(ItemLedgerEntry; "Item Ledger Entry")
        {
            DataItemTableFilter = Open = const(true);

            filter(LocationCode; "Location Code") { }
            column(ItemNo; "Item No.") { }
            column(VariantCode; "Variant Code") { }
            column(LotNo; "Lot No.") { }
            column(PackageNo; "Package No.") { }
            column(ExpirationDate; "Expiration Date") { }
            column(QtyBase; "Remaining Quantity")
            {
                Method = Sum;
                ColumnFilter = QtyBase = filter(<> 0);
            }
        }
    }
}
