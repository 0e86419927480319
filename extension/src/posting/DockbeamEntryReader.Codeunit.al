namespace Dockbeam.Warehouse;

using Microsoft.Warehouse.Structure;

/// <summary>Matches a payload's lines against the locked document, and reads their entries.</summary>
codeunit 73411 "Dockbeam Entry Reader"
{
    Access = Internal;

    var
        WireFormat: Codeunit "Dockbeam Wire Format";
        LineChangedErr: Label '[dockbeam:stale] The line for item %1 has changed in Business Central.', Locked = true;
        BinRequiredErr: Label 'You must specify a bin for item %1.', Comment = '%1 = item number';

    procedure ReadEntries(Document: Codeunit "Dockbeam Document"; PayloadLines: JsonArray; var TempEntry: Record "Dockbeam Entry" temporary)
    var
        TempLine: Record "Dockbeam Line" temporary;
        LineToken: JsonToken;
    begin
        foreach LineToken in PayloadLines do begin
            GetUnchangedLine(Document, LineToken.AsObject(), TempLine);
            ReadLineEntries(Document, TempLine, LineToken.AsObject(), TempEntry);
        end;
    end;

    local procedure GetUnchangedLine(Document: Codeunit "Dockbeam Document"; PayloadLineJson: JsonObject; var TempLine: Record "Dockbeam Line" temporary)
    var
        LineId: Text[100];
    begin
        Evaluate(LineId, PayloadLineJson.GetText('id'));
        if not Document.GetLine(LineId, TempLine) then
            Error(LineChangedErr, PayloadLineJson.GetText('itemNo'));
        if (PayloadLineJson.GetText('itemNo') <> TempLine."Item No.") or
           (PayloadLineJson.GetText('variantCode') <> TempLine."Variant Code") or
           (PayloadLineJson.GetText('uom') <> TempLine."Unit of Measure Code") or
           (PayloadLineJson.GetDecimal('qtyPerUom') <> WireFormat.RoundFactor(TempLine."Qty. per Unit of Measure")) or
           (PayloadLineJson.GetDecimal('expectedQty') <> WireFormat.RoundQty(TempLine."Expected Qty."))
        then
            Error(LineChangedErr, PayloadLineJson.GetText('itemNo'));
    end;

    local procedure ReadLineEntries(Document: Codeunit "Dockbeam Document"; TempLine: Record "Dockbeam Line" temporary; PayloadLineJson: JsonObject; var TempEntry: Record "Dockbeam Entry" temporary)
    var
        EntryToken: JsonToken;
        EntryJson: JsonObject;
    begin
        foreach EntryToken in PayloadLineJson.GetArray('entries') do begin
            EntryJson := EntryToken.AsObject();
            TempEntry.Init();
            TempEntry."Entry No." += 1;
            TempEntry."Line Id" := TempLine.Id;
            TempEntry.Quantity := EntryJson.GetDecimal('qty');
            // Evaluate fails on a value that is too long for its field, where CopyStr would truncate it.
            Evaluate(TempEntry."Bin Code", EntryJson.GetText('binCode'));
            Evaluate(TempEntry."Lot No.", EntryJson.GetText('lotNo'));
            Evaluate(TempEntry."Package No.", EntryJson.GetText('palletId'));
            if Document.IsInbound() then
                TempEntry."Expiration Date" := WireFormat.ParseDate(EntryJson.GetText('expiryDate'));
            ResolveBin(Document, TempLine, TempEntry);
            TempEntry."Pass No." := GetPassNo(TempEntry);
            TempEntry.Insert();
        end;
    end;

    /// <summary>Routes assign bins without validating the field, so the bin's existence and block are checked here.</summary>
    local procedure ResolveBin(Document: Codeunit "Dockbeam Document"; TempLine: Record "Dockbeam Line" temporary; var TempEntry: Record "Dockbeam Entry" temporary)
    var
        Bin: Record Bin;
        LocationReader: Codeunit "Dockbeam Location Reader";
        IsBlocked: Boolean;
    begin
        if not Document.GetLocation()."Bin Mandatory" then begin
            TempEntry."Bin Code" := '';
            exit;
        end;
        if TempEntry."Bin Code" = '' then
            TempEntry."Bin Code" := TempLine."Bin Code";
        if TempEntry."Bin Code" = '' then
            Error(BinRequiredErr, TempLine."Item No.");

        Bin.Get(Document.GetLocationCode(), TempEntry."Bin Code");
        if Document.IsInbound() then
            IsBlocked := LocationReader.IsInboundBlocked(Bin)
        else
            IsBlocked := LocationReader.IsOutboundBlocked(Bin);
        if IsBlocked then
            Bin.FieldError("Block Movement");
        TempEntry."Zone Code" := Bin."Zone Code";
    end;

    /// <summary>Returns the pass of the line's earlier entries in the same bin, or else the line's next pass.</summary>
    local procedure GetPassNo(var TempEntry: Record "Dockbeam Entry" temporary): Integer
    var
        TempEarlierEntry: Record "Dockbeam Entry" temporary;
    begin
        TempEarlierEntry.Copy(TempEntry, true);
        if not TempEarlierEntry.FindLineEntries(TempEntry."Line Id") then
            exit(1);
        TempEarlierEntry.SetRange("Bin Code", TempEntry."Bin Code");
        if TempEarlierEntry.FindLast() then
            exit(TempEarlierEntry."Pass No.");
        TempEarlierEntry.SetRange("Bin Code");
        TempEarlierEntry.FindLast();
        exit(TempEarlierEntry."Pass No." + 1);
    end;
}
