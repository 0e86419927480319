namespace Dockbeam.Warehouse;

using Microsoft.Foundation.UOM;
using Microsoft.Inventory.Item;
using Microsoft.Inventory.Item.Catalog;

/// <summary>Finds items by scanned code, and describes their units and barcodes.</summary>
codeunit 73407 "Dockbeam Item Reader"
{
    Access = Internal;

    var
        WireFormat: Codeunit "Dockbeam Wire Format";

    /// <summary>Matches the item number, the GTIN and barcode references. SetRange keeps ScannedCode a literal.</summary>
    procedure FindItemNos(ScannedCode: Code[50]): List of [Code[20]]
    var
        Item: Record Item;
        ItemNoSet: Dictionary of [Code[20], Boolean];
        Barcode: Text;
    begin
        if StrLen(ScannedCode) <= MaxStrLen(Item."No.") then
            if Item.Get(ScannedCode) then
                ItemNoSet.Set(Item."No.", true);
        foreach Barcode in GetEquivalentBarcodes(ScannedCode) do begin
            AddGtinMatches(Barcode, ItemNoSet);
            AddReferenceMatches(Barcode, ItemNoSet);
        end;
        exit(ItemNoSet.Keys());
    end;

    procedure GetItemJson(ItemNo: Code[20]) ItemJson: JsonObject
    var
        Item: Record Item;
    begin
        Item.SetLoadFields(Description, "Base Unit of Measure", GTIN);
        Item.Get(ItemNo);
        ItemJson.Add('itemNo', Item."No.");
        ItemJson.Add('name', Item.Description);
        ItemJson.Add('baseUom', Item."Base Unit of Measure");
        ItemJson.Add('units', GetUnits(Item."No."));
        ItemJson.Add('codes', GetCodes(Item));
    end;

    /// <summary>A GTIN may be stored with or without leading zeros, so it has one form per length from 8 to 14.</summary>
    local procedure GetEquivalentBarcodes(ScannedCode: Text) Barcodes: List of [Text]
    var
        SignificantDigits: Text;
        DigitCount: Integer;
    begin
        if ScannedCode = '' then
            exit;
        if (DelChr(ScannedCode, '=', '0123456789') <> '') or not (StrLen(ScannedCode) in [8 .. 14]) then begin
            Barcodes.Add(ScannedCode);
            exit;
        end;

        SignificantDigits := DelChr(ScannedCode, '<', '0');
        for DigitCount := 8 to 14 do
            if DigitCount >= StrLen(SignificantDigits) then
                Barcodes.Add(SignificantDigits.PadLeft(DigitCount, '0'));
    end;

    local procedure AddGtinMatches(Barcode: Text; var ItemNoSet: Dictionary of [Code[20], Boolean])
    var
        Item: Record Item;
    begin
        if StrLen(Barcode) > MaxStrLen(Item.GTIN) then
            exit;
        Item.SetLoadFields("No.");
        Item.SetRange(GTIN, Barcode);
        if Item.FindSet() then
            repeat
                ItemNoSet.Set(Item."No.", true);
            until Item.Next() = 0;
    end;

    local procedure AddReferenceMatches(Barcode: Text; var ItemNoSet: Dictionary of [Code[20], Boolean])
    var
        ItemReference: Record "Item Reference";
    begin
        SetCurrentBarcodeFilters(ItemReference);
        ItemReference.SetRange("Reference No.", Barcode);
        if ItemReference.FindSet() then
            repeat
                ItemNoSet.Set(ItemReference."Item No.", true);
            until ItemReference.Next() = 0;
    end;

    local procedure SetCurrentBarcodeFilters(var ItemReference: Record "Item Reference")
    begin
        ItemReference.SetRange("Reference Type", ItemReference."Reference Type"::"Bar Code");
        ItemReference.SetFilter("Starting Date", '<=%1', Today());
        ItemReference.SetFilter("Ending Date", '%1|>=%2', 0D, Today());
    end;

    local procedure GetUnits(ItemNo: Code[20]) Units: JsonArray
    var
        ItemUnitOfMeasure: Record "Item Unit of Measure";
    begin
        ItemUnitOfMeasure.SetRange("Item No.", ItemNo);
        // The contract cannot represent a smaller factor.
        ItemUnitOfMeasure.SetFilter("Qty. per Unit of Measure", '>=%1', WireFormat.GetQtyPrecision());
        if ItemUnitOfMeasure.FindSet() then
            repeat
                Units.Add(GetUnitJson(ItemUnitOfMeasure));
            until ItemUnitOfMeasure.Next() = 0;
    end;

    local procedure GetUnitJson(ItemUnitOfMeasure: Record "Item Unit of Measure") UnitJson: JsonObject
    begin
        UnitJson.Add('uom', ItemUnitOfMeasure.Code);
        UnitJson.Add('qtyPerUom', WireFormat.FormatFactor(ItemUnitOfMeasure."Qty. per Unit of Measure"));
        UnitJson.Add('weight', GetWeightSymbol(ItemUnitOfMeasure.Code));
    end;

    local procedure GetWeightSymbol(UnitOfMeasureCode: Code[10]): Text
    var
        UnitOfMeasure: Record "Unit of Measure";
    begin
        if UnitOfMeasure.Get(UnitOfMeasureCode) then
            case UnitOfMeasure."International Standard Code" of
                'KGM':
                    exit('kg');
                'GRM':
                    exit('g');
                'TNE':
                    exit('t');
                'LBR':
                    exit('lb');
            end;
        exit('');
    end;

    local procedure GetCodes(var Item: Record Item) Codes: JsonArray
    var
        ItemReference: Record "Item Reference";
        UnitOfMeasureCode: Code[10];
    begin
        if Item.GTIN <> '' then
            Codes.Add(GetCodeJson(Item.GTIN, '', Item."Base Unit of Measure"));

        SetCurrentBarcodeFilters(ItemReference);
        ItemReference.SetRange("Item No.", Item."No.");
        ItemReference.SetFilter("Reference No.", '<>%1', '');
        if ItemReference.FindSet() then
            repeat
                UnitOfMeasureCode := ItemReference."Unit of Measure";
                if UnitOfMeasureCode = '' then
                    UnitOfMeasureCode := Item."Base Unit of Measure";
                Codes.Add(GetCodeJson(ItemReference."Reference No.", ItemReference."Variant Code", UnitOfMeasureCode));
            until ItemReference.Next() = 0;
    end;

    local procedure GetCodeJson(Barcode: Code[50]; VariantCode: Code[10]; UnitOfMeasureCode: Code[10]) CodeJson: JsonObject
    begin
        CodeJson.Add('code', Barcode);
        CodeJson.Add('variantCode', VariantCode);
        CodeJson.Add('uom', UnitOfMeasureCode);
    end;
}
