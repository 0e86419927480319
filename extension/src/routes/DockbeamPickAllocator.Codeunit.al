namespace Dockbeam.Warehouse;

using Microsoft.Inventory.Tracking;
using Microsoft.Manufacturing.Document;
using Microsoft.Warehouse.Activity;
using System.Utilities;

/// <summary>Writes an entry onto a pick's Take and Place lines, splitting them where the entry covers only a part.</summary>
codeunit 73417 "Dockbeam Pick Allocator"
{
    Access = Internal;

    var
        NoPickLineErr: Label 'Pick %1 has no open line left for item %2 with lot "%3".', Comment = '%1 = pick number, %2 = item number, %3 = lot number';

    /// <summary>Treats a line whose "Qty. to Handle" is 0 as unallocated, so the caller clears that field first.</summary>
    procedure AllocateEntry(Document: Codeunit "Dockbeam Document"; TempLine: Record "Dockbeam Line" temporary; TempEntry: Record "Dockbeam Entry" temporary)
    var
        PlaceLine: Record "Warehouse Activity Line";
        TakeLine: Record "Warehouse Activity Line";
    begin
        SetComponentFilters(TakeLine, Document.GetNo(), TempLine);
        TakeLine.SetFilter("Action Type", '<>%1', TakeLine."Action Type"::Place);
        TakeLine.SetRange("Bin Code", TempLine."Bin Code");
        AllocateToLines(TakeLine, TempLine, TempEntry);

        if not Document.GetLocation()."Bin Mandatory" then
            exit;
        // Business Central copies tracking from a Take line to its Place line only when a user types it.
        SetComponentFilters(PlaceLine, Document.GetNo(), TempLine);
        PlaceLine.SetRange("Action Type", PlaceLine."Action Type"::Place);
        AllocateToLines(PlaceLine, TempLine, TempEntry);
    end;

    procedure SetComponentFilters(var PickLine: Record "Warehouse Activity Line"; PickNo: Code[20]; TempLine: Record "Dockbeam Line" temporary)
    begin
        PickLine.SetRange("Activity Type", PickLine."Activity Type"::Pick);
        PickLine.SetRange("No.", PickNo);
        PickLine.SetRange("Source Type", Database::"Prod. Order Component");
        PickLine.SetRange("Source No.", TempLine."Source No.");
        PickLine.SetRange("Source Line No.", TempLine."Prod. Order Line No.");
        PickLine.SetRange("Source Subline No.", TempLine."Component Line No.");
    end;

    local procedure AllocateToLines(var PickLine: Record "Warehouse Activity Line"; TempLine: Record "Dockbeam Line" temporary; TempEntry: Record "Dockbeam Entry" temporary)
    var
        Math: Codeunit Math;
        RemainingQty: Decimal;
        QtyToHandle: Decimal;
    begin
        PickLine.SetRange("Qty. to Handle", 0);
        PickLine.SetFilter("Qty. Outstanding", '>0');
        RemainingQty := TempEntry.Quantity;
        while RemainingQty > 0 do begin
            if not FindBestLine(PickLine, TempEntry) then
                Error(NoPickLineErr, PickLine.GetRangeMin("No."), TempLine."Item No.", TempEntry."Lot No.");
            QtyToHandle := Math.Min(RemainingQty, PickLine."Qty. Outstanding");
            FillLine(PickLine, TempEntry, QtyToHandle);
            RemainingQty -= QtyToHandle;
        end;
    end;

    /// <summary>Prefers a line with the entry's lot and package, then one with its lot, then one with no lot.</summary>
    local procedure FindBestLine(var PickLine: Record "Warehouse Activity Line"; TempEntry: Record "Dockbeam Entry" temporary): Boolean
    begin
        PickLine.SetRange("Lot No.", TempEntry."Lot No.");
        PickLine.SetRange("Package No.", TempEntry."Package No.");
        if PickLine.FindFirst() then
            exit(true);
        PickLine.SetRange("Package No.");
        if PickLine.FindFirst() then
            exit(true);
        PickLine.SetRange("Lot No.", '');
        exit(PickLine.FindFirst());
    end;

    local procedure FillLine(PickLine: Record "Warehouse Activity Line"; TempEntry: Record "Dockbeam Entry" temporary; QtyToHandle: Decimal)
    var
        ItemTrackingManagement: Codeunit "Item Tracking Management";
        EntriesExist: Boolean;
    begin
        PickLine.Validate("Qty. to Handle", QtyToHandle);
        PickLine.Modify();
        if QtyToHandle < PickLine."Qty. Outstanding" then
            SplitOffRemainder(PickLine);

        if (PickLine."Action Type" = PickLine."Action Type"::Take) and (PickLine."Bin Code" <> TempEntry."Bin Code") then begin
            PickLine."Zone Code" := TempEntry."Zone Code";
            PickLine.Validate("Bin Code", TempEntry."Bin Code");
        end;
        if TempEntry.HasTracking() then begin
            if PickLine."Lot No." <> TempEntry."Lot No." then
                PickLine.Validate("Lot No.", TempEntry."Lot No.");
            if PickLine."Package No." <> TempEntry."Package No." then
                PickLine.Validate("Package No.", TempEntry."Package No.");
            // Changing the lot clears the date, and the warehouse entries take it from this line.
            PickLine."Expiration Date" := ItemTrackingManagement.ExistingExpirationDate(PickLine, false, EntriesExist);
        end;
        PickLine.Modify();
    end;

    local procedure SplitOffRemainder(var PickLine: Record "Warehouse Activity Line")
    var
        RemainderPickLine: Record "Warehouse Activity Line";
    begin
        PickLine.SplitLine(PickLine, RemainderPickLine);
        // SplitLine fills the new line's "Qty. to Handle" and, at a directed location, clears its zone and bin.
        RemainderPickLine."Zone Code" := PickLine."Zone Code";
        RemainderPickLine."Bin Code" := PickLine."Bin Code";
        RemainderPickLine.Validate("Qty. to Handle", 0);
        RemainderPickLine.Modify();
    end;
}
