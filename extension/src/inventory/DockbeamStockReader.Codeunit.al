namespace Dockbeam.Warehouse;

using Microsoft.Inventory.Location;
using Microsoft.Inventory.Tracking;
using Microsoft.Warehouse.Structure;

/// <summary>Reads the stock of one item, or of all items, at a location with a fixed number of SQL statements.</summary>
codeunit 73408 "Dockbeam Stock Reader"
{
    Access = Internal;

    var
        WireFormat: Codeunit "Dockbeam Wire Format";
        BinRowsByItem: Dictionary of [Code[20], JsonArray];
        LotRowsByItem: Dictionary of [Code[20], JsonArray];
        StockedItemNoSet: Dictionary of [Code[20], Boolean];

    /// <summary>Returns empty lists for an unknown location or item.</summary>
    procedure ReadItemStock(LocationCode: Code[10]; ItemNo: Code[20]): JsonObject
    var
        Location: Record Location;
    begin
        ClearAll();
        if Location.Get(LocationCode) and (ItemNo <> '') then
            LoadStock(Location, ItemNo);
        exit(GetStockJson(ItemNo));
    end;

    /// <summary>Prepares GetStockedItemNos and GetStockJson.</summary>
    procedure LoadLocationStock(Location: Record Location)
    begin
        ClearAll();
        LoadStock(Location, '');
    end;

    procedure GetStockedItemNos(): List of [Code[20]]
    begin
        exit(StockedItemNoSet.Keys());
    end;

    procedure GetStockJson(ItemNo: Code[20]) StockJson: JsonObject
    begin
        StockJson.Add('itemNo', ItemNo);
        StockJson.Add('bins', GetRows(BinRowsByItem, ItemNo));
        StockJson.Add('lots', GetRows(LotRowsByItem, ItemNo));
    end;

    /// <summary>In this and the following procedures, a blank ItemNo selects all items.</summary>
    local procedure LoadStock(Location: Record Location; ItemNo: Code[20])
    begin
        if Location."Bin Mandatory" then
            LoadBinRows(Location, ItemNo);
        LoadLotRows(Location.Code, ItemNo);
    end;

    local procedure LoadBinRows(Location: Record Location; ItemNo: Code[20])
    var
        BinStock: Query "Dockbeam Bin Stock";
        BlockedKeySet: Dictionary of [Text, Boolean];
        IsBlocked: Boolean;
    begin
        BlockedKeySet := GetBlockedBinContentKeys(Location.Code, ItemNo);
        BinStock.SetRange(LocationCode, Location.Code);
        if ItemNo <> '' then
            BinStock.SetRange(ItemNo, ItemNo);
        BinStock.Open();
        while BinStock.Read() do
            // The adjustment bin is virtual: it holds the counter-entries of warehouse adjustments.
            if BinStock.BinCode <> Location."Adjustment Bin Code" then begin
                IsBlocked := BlockedKeySet.ContainsKey(JoinKey(BinStock.ItemNo, BinStock.VariantCode, BinStock.BinCode));
                AppendRow(BinRowsByItem, BinStock.ItemNo, GetBinStockJson(BinStock, IsBlocked));
            end;
    end;

    local procedure LoadLotRows(LocationCode: Code[10]; ItemNo: Code[20])
    var
        LotStock: Query "Dockbeam Lot Stock";
        BlockedKeySet: Dictionary of [Text, Boolean];
        ListedKeySet: Dictionary of [Text, Boolean];
        LotKey: Text;
    begin
        BlockedKeySet := GetBlockedLotKeys(ItemNo);
        if ItemNo <> '' then
            LotStock.SetRange(ItemNo, ItemNo);
        LotStock.SetRange(LocationCode, LocationCode);
        LotStock.Open();
        while LotStock.Read() do begin
            LotKey := JoinKey(LotStock.ItemNo, LotStock.VariantCode, LotStock.LotNo);
            AppendRow(LotRowsByItem, LotStock.ItemNo, GetLotStockJson(LotStock, LotStock.QtyBase, BlockedKeySet.ContainsKey(LotKey)));
            ListedKeySet.Set(LotKey, true);
            StockedItemNoSet.Set(LotStock.ItemNo, true);
        end;
        LotStock.Close();

        // A lot has one expiration date in all locations, so lots held elsewhere are listed with quantity 0.
        LotStock.SetFilter(LocationCode, '<>%1', LocationCode);
        LotStock.SetFilter(LotNo, '<>%1', '');
        LotStock.Open();
        while LotStock.Read() do begin
            LotKey := JoinKey(LotStock.ItemNo, LotStock.VariantCode, LotStock.LotNo);
            if not ListedKeySet.ContainsKey(LotKey) then
                AppendRow(LotRowsByItem, LotStock.ItemNo, GetLotStockJson(LotStock, 0, BlockedKeySet.ContainsKey(LotKey)));
            ListedKeySet.Set(LotKey, true);
        end;
    end;

    local procedure GetBlockedBinContentKeys(LocationCode: Code[10]; ItemNo: Code[20]) KeySet: Dictionary of [Text, Boolean]
    var
        BinContent: Record "Bin Content";
    begin
        BinContent.SetRange("Location Code", LocationCode);
        if ItemNo <> '' then
            BinContent.SetRange("Item No.", ItemNo);
        BinContent.SetFilter("Block Movement", '%1|%2', BinContent."Block Movement"::Outbound, BinContent."Block Movement"::All);
        if BinContent.FindSet() then
            repeat
                KeySet.Set(JoinKey(BinContent."Item No.", BinContent."Variant Code", BinContent."Bin Code"), true);
            until BinContent.Next() = 0;
    end;

    local procedure GetBlockedLotKeys(ItemNo: Code[20]) KeySet: Dictionary of [Text, Boolean]
    var
        LotNoInformation: Record "Lot No. Information";
    begin
        if ItemNo <> '' then
            LotNoInformation.SetRange("Item No.", ItemNo);
        LotNoInformation.SetRange(Blocked, true);
        if LotNoInformation.FindSet() then
            repeat
                KeySet.Set(JoinKey(LotNoInformation."Item No.", LotNoInformation."Variant Code", LotNoInformation."Lot No."), true);
            until LotNoInformation.Next() = 0;
    end;

    local procedure GetBinStockJson(var BinStock: Query "Dockbeam Bin Stock"; IsBlocked: Boolean) BinStockJson: JsonObject
    begin
        BinStockJson.Add('variantCode', BinStock.VariantCode);
        BinStockJson.Add('lotNo', BinStock.LotNo);
        BinStockJson.Add('palletId', BinStock.PackageNo);
        BinStockJson.Add('blocked', IsBlocked);
        BinStockJson.Add('qty', WireFormat.FormatQty(BinStock.QtyBase));
        BinStockJson.Add('binCode', BinStock.BinCode);
    end;

    /// <summary>A row with QtyBase 0 describes only the lot, so it names no package.</summary>
    local procedure GetLotStockJson(var LotStock: Query "Dockbeam Lot Stock"; QtyBase: Decimal; IsBlocked: Boolean) LotStockJson: JsonObject
    var
        PackageNo: Code[50];
    begin
        if QtyBase <> 0 then
            PackageNo := LotStock.PackageNo;
        LotStockJson.Add('variantCode', LotStock.VariantCode);
        LotStockJson.Add('lotNo', LotStock.LotNo);
        LotStockJson.Add('palletId', PackageNo);
        LotStockJson.Add('blocked', IsBlocked);
        LotStockJson.Add('qty', WireFormat.FormatQty(QtyBase));
        LotStockJson.Add('expiryDate', WireFormat.FormatDate(LotStock.ExpirationDate));
    end;

    /// <summary>Pads the leading parts to their field lengths, because a code can contain any separator.</summary>
    local procedure JoinKey(ItemNo: Code[20]; VariantCode: Code[10]; BinOrLotNo: Code[50]): Text
    begin
        exit(Format(ItemNo).PadRight(MaxStrLen(ItemNo)) + Format(VariantCode).PadRight(MaxStrLen(VariantCode)) + BinOrLotNo);
    end;

    local procedure GetRows(var RowsByItem: Dictionary of [Code[20], JsonArray]; ItemNo: Code[20]) Rows: JsonArray
    begin
        if RowsByItem.ContainsKey(ItemNo) then
            Rows := RowsByItem.Get(ItemNo);
    end;

    local procedure AppendRow(var RowsByItem: Dictionary of [Code[20], JsonArray]; ItemNo: Code[20]; Row: JsonObject)
    var
        Rows: JsonArray;
    begin
        Rows := GetRows(RowsByItem, ItemNo);
        Rows.Add(Row);
        RowsByItem.Set(ItemNo, Rows);
    end;
}
