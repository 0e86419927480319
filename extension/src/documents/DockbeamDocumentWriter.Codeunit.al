namespace Dockbeam.Warehouse;

/// <summary>Serializes a loaded document.</summary>
codeunit 73405 "Dockbeam Document Writer"
{
    Access = Internal;

    var
        WireFormat: Codeunit "Dockbeam Wire Format";

    procedure GetDocumentJson(Document: Codeunit "Dockbeam Document") DocumentJson: JsonObject
    var
        TempLine: Record "Dockbeam Line" temporary;
        Lines: JsonArray;
    begin
        Document.FindLines(TempLine);
        repeat
            Lines.Add(GetLineJson(Document, TempLine));
        until TempLine.Next() = 0;

        DocumentJson.Add('id', Document.GetId());
        DocumentJson.Add('kind', Format(Document.GetKind()));
        DocumentJson.Add('number', Document.GetNo());
        DocumentJson.Add('partnerName', JoinPartnerNames(Document));
        DocumentJson.Add('dueDate', WireFormat.FormatDate(GetEarliestDueDate(Document)));
        DocumentJson.Add('locationCode', Document.GetLocationCode());
        DocumentJson.Add('shipComplete', Document.GetShipComplete());
        DocumentJson.Add('lines', Lines);
    end;

    local procedure GetLineJson(Document: Codeunit "Dockbeam Document"; TempLine: Record "Dockbeam Line" temporary) LineJson: JsonObject
    var
        TempAssignedLot: Record "Dockbeam Lot Quantity" temporary;
        AssignedLots: JsonArray;
    begin
        if Document.FindAssignedLots(TempLine.Id, TempAssignedLot) then
            repeat
                AssignedLots.Add(GetAssignedLotJson(TempAssignedLot));
            until TempAssignedLot.Next() = 0;

        LineJson.Add('id', TempLine.Id);
        LineJson.Add('lineNo', TempLine."Line No.");
        LineJson.Add('sourceNo', TempLine."Source No.");
        LineJson.Add('partnerName', TempLine."Partner Name");
        LineJson.Add('itemNo', TempLine."Item No.");
        LineJson.Add('itemName', TempLine."Item Name");
        LineJson.Add('variantCode', TempLine."Variant Code");
        LineJson.Add('binCode', TempLine."Bin Code");
        LineJson.Add('toBinCode', TempLine."To Bin Code");
        LineJson.Add('uom', TempLine."Unit of Measure Code");
        LineJson.Add('qtyPerUom', WireFormat.FormatFactor(TempLine."Qty. per Unit of Measure"));
        LineJson.Add('qtyPrecision', WireFormat.FormatFactor(TempLine."Qty. Rounding Precision"));
        LineJson.Add('expectedQty', WireFormat.FormatQty(TempLine."Expected Qty."));
        LineJson.Add('maxQty', WireFormat.FormatQty(GetMaxQty(TempLine)));
        LineJson.Add('lotTracked', TempLine."Lot Tracked");
        LineJson.Add('expiryTracked', TempLine."Expiry Tracked");
        LineJson.Add('palletTracked', TempLine."Package Tracked");
        LineJson.Add('assignedLots', AssignedLots);
        LineJson.Add('unsupported', Format(TempLine."Unsupported Reason").Trim());
    end;

    local procedure GetAssignedLotJson(TempAssignedLot: Record "Dockbeam Lot Quantity" temporary) AssignedLotJson: JsonObject
    begin
        AssignedLotJson.Add('lotNo', TempAssignedLot."Lot No.");
        AssignedLotJson.Add('qty', WireFormat.FormatQty(TempAssignedLot.Quantity));
    end;

    /// <summary>On the wire, a negative maximum means that there is none.</summary>
    local procedure GetMaxQty(TempLine: Record "Dockbeam Line" temporary): Decimal
    begin
        if TempLine."Is Uncapped" then
            exit(-1);
        if TempLine."Max. Qty." < 0 then
            exit(0);
        exit(TempLine."Max. Qty.");
    end;

    local procedure JoinPartnerNames(Document: Codeunit "Dockbeam Document"): Text
    var
        TempLine: Record "Dockbeam Line" temporary;
        PartnerNames: List of [Text];
        JoinedNames: Text;
    begin
        Document.FindLines(TempLine);
        repeat
            if (TempLine."Partner Name" <> '') and not PartnerNames.Contains(TempLine."Partner Name") then begin
                if JoinedNames <> '' then
                    JoinedNames += ', ';
                JoinedNames += TempLine."Partner Name";
                PartnerNames.Add(TempLine."Partner Name");
            end;
        until TempLine.Next() = 0;
        exit(CopyStr(JoinedNames, 1, MaxStrLen(TempLine."Partner Name")));
    end;

    local procedure GetEarliestDueDate(Document: Codeunit "Dockbeam Document") DueDate: Date
    var
        TempLine: Record "Dockbeam Line" temporary;
    begin
        Document.FindLines(TempLine);
        repeat
            if (TempLine."Due Date" <> 0D) and ((DueDate = 0D) or (TempLine."Due Date" < DueDate)) then
                DueDate := TempLine."Due Date";
        until TempLine.Next() = 0;
    end;
}
