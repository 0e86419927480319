namespace Dockbeam.Warehouse;

/// <summary>An entry of a posting's payload. Quantity is in the line's unit of measure.</summary>
table 73405 "Dockbeam Entry"
{
    Access = Internal;
    DataClassification = CustomerContent;
    TableType = Temporary;

    fields
    {
        field(1; "Entry No."; Integer) { }
        field(2; "Line Id"; Text[100]) { }
        /// <summary>A receipt or shipment has one bin per line, so a line's nth bin is posted in pass n.</summary>
        field(3; "Pass No."; Integer) { }
        field(4; "Bin Code"; Code[20]) { }
        field(5; "Zone Code"; Code[10]) { }
        field(6; "Lot No."; Code[50]) { }
        field(7; "Package No."; Code[50]) { }
        /// <summary>Blank on outbound documents, where Business Central takes it from the lot.</summary>
        field(8; "Expiration Date"; Date) { }
        field(9; Quantity; Decimal) { }
    }

    keys
    {
        key(PrimaryKey; "Entry No.")
        {
            Clustered = true;
        }
        key(Line; "Line Id", "Pass No.", "Bin Code") { }
        key(Pass; "Pass No.") { }
    }

    procedure HasTracking(): Boolean
    begin
        exit(("Lot No." <> '') or ("Package No." <> ''));
    end;

    procedure FindLineEntries(LineId: Text[100]): Boolean
    begin
        Reset();
        SetCurrentKey("Line Id", "Pass No.");
        SetRange("Line Id", LineId);
        exit(FindSet());
    end;

    procedure FindPassEntries(LineId: Text[100]; PassNo: Integer): Boolean
    begin
        if not FindLineEntries(LineId) then
            exit(false);
        SetRange("Pass No.", PassNo);
        exit(FindSet());
    end;

    /// <summary>Sums the entries within the current filters.</summary>
    procedure SumQuantity(): Decimal
    var
        TempEntry: Record "Dockbeam Entry" temporary;
    begin
        TempEntry.Copy(Rec, true);
        TempEntry.CalcSums(Quantity);
        exit(TempEntry.Quantity);
    end;

    procedure SumLineQuantity(LineId: Text[100]): Decimal
    begin
        if not FindLineEntries(LineId) then
            exit(0);
        exit(SumQuantity());
    end;

    procedure CountPasses(): Integer
    var
        TempEntry: Record "Dockbeam Entry" temporary;
    begin
        TempEntry.Copy(Rec, true);
        TempEntry.Reset();
        TempEntry.SetCurrentKey("Pass No.");
        TempEntry.FindLast();
        exit(TempEntry."Pass No.");
    end;
}
