namespace Dockbeam.Warehouse;

/// <summary>Converts quantities and dates to and from their JSON representation.</summary>
codeunit 73400 "Dockbeam Wire Format"
{
    Access = Internal;

    var
        EmptyDateTok: Label '0001-01-01', Locked = true;

    procedure GetQtyPrecision(): Decimal
    begin
        exit(0.00001);
    end;

    procedure RoundQty(Qty: Decimal): Decimal
    begin
        exit(Round(Qty, GetQtyPrecision()));
    end;

    /// <summary>Rounds a unit factor or a rounding precision, which the contract requires to be positive.</summary>
    procedure RoundFactor(Factor: Decimal): Decimal
    begin
        if Factor < GetQtyPrecision() then
            exit(GetQtyPrecision());
        exit(RoundQty(Factor));
    end;

    /// <summary>Returns a JSON number. JsonValue.SetValue is documented to store a Decimal as a string.</summary>
    procedure FormatQty(Qty: Decimal) Number: JsonValue
    begin
        Number.ReadFrom(Format(RoundQty(Qty), 0, 9));
    end;

    procedure FormatFactor(Factor: Decimal): JsonValue
    begin
        exit(FormatQty(RoundFactor(Factor)));
    end;

    procedure FormatDate(Value: Date): Text
    begin
        if Value = 0D then
            exit(EmptyDateTok);
        exit(Format(Value, 0, 9));
    end;

    procedure ParseDate(IsoDate: Text) Value: Date
    begin
        if IsoDate <> EmptyDateTok then
            Evaluate(Value, IsoDate, 9);
    end;
}
