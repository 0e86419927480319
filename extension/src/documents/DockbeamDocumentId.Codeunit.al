namespace Dockbeam.Warehouse;

/// <summary>Formats and parses "{route}-{header SystemId}-{location SystemId}", each GUID as 32 hex digits.</summary>
codeunit 73402 "Dockbeam Document Id"
{
    Access = Internal;

    procedure FormatId(RouteType: Enum "Dockbeam Route Type"; HeaderId: Guid; LocationId: Guid): Text[100]
    begin
        exit(CopyStr(Format(RouteType) + '-' + FormatGuid(HeaderId) + '-' + FormatGuid(LocationId), 1, 100));
    end;

    procedure ParseId(DocumentId: Text; var RouteType: Enum "Dockbeam Route Type"; var HeaderId: Guid; var LocationId: Guid): Boolean
    var
        Segments: List of [Text];
    begin
        Segments := DocumentId.Split('-');
        if Segments.Count() <> 3 then
            exit(false);
        exit(
            Evaluate(RouteType, Segments.Get(1)) and
            ParseGuid(Segments.Get(2), HeaderId) and
            ParseGuid(Segments.Get(3), LocationId));
    end;

    local procedure FormatGuid(Value: Guid): Text
    begin
        exit(LowerCase(DelChr(Format(Value), '=', '{-}')));
    end;

    local procedure ParseGuid(HexDigits: Text; var Value: Guid): Boolean
    var
        GuidText: Text;
    begin
        GuidText :=
            CopyStr(HexDigits, 1, 8) + '-' + CopyStr(HexDigits, 9, 4) + '-' + CopyStr(HexDigits, 13, 4) + '-' +
            CopyStr(HexDigits, 17, 4) + '-' + CopyStr(HexDigits, 21);
        exit(Evaluate(Value, GuidText));
    end;
}
