namespace Dockbeam.Warehouse;

/// <summary>Sums quantities by line, lot and package.</summary>
table 73404 "Dockbeam Lot Quantity"
{
    Access = Internal;
    DataClassification = CustomerContent;
    TableType = Temporary;

    fields
    {
        field(1; "Line Id"; Text[100]) { }
        field(2; "Lot No."; Code[50]) { }
        field(3; "Package No."; Code[50]) { }
        field(4; Quantity; Decimal) { }
        field(5; "Expiration Date"; Date) { }
    }

    keys
    {
        key(PrimaryKey; "Line Id", "Lot No.", "Package No.")
        {
            Clustered = true;
        }
    }

    /// <summary>Adds to the row with the given key, inserting it first if necessary, and leaves Rec on that row.</summary>
    procedure AddQuantity(LineId: Text[100]; LotNo: Code[50]; PackageNo: Code[50]; QtyToAdd: Decimal)
    begin
        if not Get(LineId, LotNo, PackageNo) then begin
            Init();
            "Line Id" := LineId;
            "Lot No." := LotNo;
            "Package No." := PackageNo;
            Insert();
        end;
        Quantity += QtyToAdd;
        Modify();
    end;
}
