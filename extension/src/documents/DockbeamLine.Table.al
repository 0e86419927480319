namespace Dockbeam.Warehouse;

/// <summary>An open line of any route's document. Quantities are in the line's unit of measure.</summary>
table 73403 "Dockbeam Line"
{
    Access = Internal;
    DataClassification = CustomerContent;
    TableType = Temporary;

    fields
    {
        /// <summary>The position in the document.</summary>
        field(1; "Sequence No."; Integer) { }
        /// <summary>Unique within the document, and stable across partial postings.</summary>
        field(2; Id; Text[100]) { }
        field(3; "Line No."; Integer) { }
        /// <summary>The purchase, sales or production order.</summary>
        field(4; "Source No."; Code[20]) { }
        field(5; "Prod. Order Line No."; Integer) { }
        field(6; "Component Line No."; Integer) { }
        field(7; "Partner Name"; Text[100]) { }
        field(8; "Due Date"; Date) { }
        field(9; "Item No."; Code[20]) { }
        field(10; "Item Name"; Text[100]) { }
        field(11; "Variant Code"; Code[10]) { }
        field(12; "Bin Code"; Code[20]) { }
        field(13; "To Bin Code"; Code[20]) { }
        field(14; "Unit of Measure Code"; Code[10]) { }
        field(15; "Qty. per Unit of Measure"; Decimal) { }
        field(16; "Qty. Rounding Precision"; Decimal) { }
        field(17; "Expected Qty."; Decimal) { }
        /// <summary>Ignored when "Is Uncapped" is true.</summary>
        field(18; "Max. Qty."; Decimal) { }
        field(19; "Is Uncapped"; Boolean) { }
        field(20; "Lot Tracked"; Boolean) { }
        field(21; "Expiry Tracked"; Boolean) { }
        field(22; "Package Tracked"; Boolean) { }
        field(23; "Unsupported Reason"; Enum "Dockbeam Unsupported Reason") { }
    }

    keys
    {
        key(PrimaryKey; Id)
        {
            Clustered = true;
        }
        key(Sequence; "Sequence No.") { }
    }

    procedure SetItem(ItemNo: Code[20]; VariantCode: Code[10]; ItemName: Text[100])
    begin
        "Item No." := ItemNo;
        "Variant Code" := VariantCode;
        "Item Name" := ItemName;
    end;

    procedure SetUnit(UnitOfMeasureCode: Code[10]; QtyPerUnitOfMeasure: Decimal; QtyRoundingPrecision: Decimal)
    begin
        "Unit of Measure Code" := UnitOfMeasureCode;
        "Qty. per Unit of Measure" := QtyPerUnitOfMeasure;
        "Qty. Rounding Precision" := QtyRoundingPrecision;
    end;
}
