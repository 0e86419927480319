namespace Dockbeam.Warehouse;

using Microsoft.Inventory.Location;
using Microsoft.Warehouse.Structure;

/// <summary>Fills the record buffer of each read API. A request without its equality filter fails in GetRangeMin.</summary>
codeunit 73401 "Dockbeam Record Loader"
{
    Access = Internal;

    var
        DocumentWriter: Codeunit "Dockbeam Document Writer";
        ItemReader: Codeunit "Dockbeam Item Reader";
        LocationReader: Codeunit "Dockbeam Location Reader";

    procedure LoadLocations(var TempRecordBuffer: Record "Dockbeam Record Buffer" temporary)
    var
        Location: Record Location;
    begin
        Location.SetRange("Use As In-Transit", false);
        if Location.FindSet() then
            repeat
                TempRecordBuffer.AddRecord('location', Location.Code, LocationReader.GetLocationJson(Location));
            until Location.Next() = 0;
    end;

    procedure LoadLocationRecords(var TempRecordBuffer: Record "Dockbeam Record Buffer" temporary)
    var
        Location: Record Location;
        StockReader: Codeunit "Dockbeam Stock Reader";
        ItemNoSet: Dictionary of [Code[20], Boolean];
        ItemNo: Code[20];
        RouteOrdinal: Integer;
    begin
        TempRecordBuffer."Location Code" := TempRecordBuffer.GetRangeMin("Location Code");
        if not Location.Get(TempRecordBuffer."Location Code") then
            exit;

        TempRecordBuffer.AddRecord('location', Location.Code, LocationReader.GetLocationJson(Location));
        AddBins(TempRecordBuffer, Location);
        foreach RouteOrdinal in Enum::"Dockbeam Route Type".Ordinals() do
            AddDocuments(TempRecordBuffer, Enum::"Dockbeam Route Type".FromInteger(RouteOrdinal), Location, ItemNoSet);

        StockReader.LoadLocationStock(Location);
        foreach ItemNo in StockReader.GetStockedItemNos() do
            ItemNoSet.Set(ItemNo, true);
        foreach ItemNo in ItemNoSet.Keys() do begin
            TempRecordBuffer.AddRecord('item', ItemNo, ItemReader.GetItemJson(ItemNo));
            TempRecordBuffer.AddRecord('stock', ItemNo, StockReader.GetStockJson(ItemNo));
        end;
    end;

    procedure LoadDocuments(var TempRecordBuffer: Record "Dockbeam Record Buffer" temporary)
    var
        Document: Codeunit "Dockbeam Document";
    begin
        TempRecordBuffer."Document Id" := TempRecordBuffer.GetRangeMin("Document Id");
        if Document.LoadById(TempRecordBuffer."Document Id", IsolationLevel::ReadCommitted) then
            TempRecordBuffer.AddRecord('document', Document.GetId(), DocumentWriter.GetDocumentJson(Document));
    end;

    procedure LoadItems(var TempRecordBuffer: Record "Dockbeam Record Buffer" temporary)
    var
        ItemNo: Code[20];
    begin
        TempRecordBuffer."Scanned Code" := TempRecordBuffer.GetRangeMin("Scanned Code");
        foreach ItemNo in ItemReader.FindItemNos(TempRecordBuffer."Scanned Code") do
            TempRecordBuffer.AddRecord('item', ItemNo, ItemReader.GetItemJson(ItemNo));
    end;

    procedure LoadStocks(var TempRecordBuffer: Record "Dockbeam Record Buffer" temporary)
    var
        StockReader: Codeunit "Dockbeam Stock Reader";
    begin
        TempRecordBuffer."Location Code" := TempRecordBuffer.GetRangeMin("Location Code");
        TempRecordBuffer."Item No." := TempRecordBuffer.GetRangeMin("Item No.");
        TempRecordBuffer.AddRecord(
            'stock', TempRecordBuffer."Item No.",
            StockReader.ReadItemStock(TempRecordBuffer."Location Code", TempRecordBuffer."Item No."));
    end;

    local procedure AddBins(var TempRecordBuffer: Record "Dockbeam Record Buffer" temporary; Location: Record Location)
    var
        Bin: Record Bin;
    begin
        if not Location."Bin Mandatory" then
            exit;
        Bin.SetRange("Location Code", Location.Code);
        if Bin.FindSet() then
            repeat
                if Bin.Code <> Location."Adjustment Bin Code" then
                    TempRecordBuffer.AddRecord('bin', Bin.Code, LocationReader.GetBinJson(Bin));
            until Bin.Next() = 0;
    end;

    local procedure AddDocuments(var TempRecordBuffer: Record "Dockbeam Record Buffer" temporary; RouteType: Enum "Dockbeam Route Type"; Location: Record Location; var ItemNoSet: Dictionary of [Code[20], Boolean])
    var
        TempLine: Record "Dockbeam Line" temporary;
        Document: Codeunit "Dockbeam Document";
        Route: Interface "Dockbeam Route";
        HeaderId: Guid;
    begin
        Route := RouteType;
        foreach HeaderId in Route.ListHeaderIds(Location.Code) do
            if Document.LoadByHeader(RouteType, HeaderId, Location, IsolationLevel::ReadCommitted) then begin
                TempRecordBuffer.AddRecord('document', Document.GetId(), DocumentWriter.GetDocumentJson(Document));
                Document.FindLines(TempLine);
                repeat
                    ItemNoSet.Set(TempLine."Item No.", true);
                until TempLine.Next() = 0;
            end;
    end;
}
