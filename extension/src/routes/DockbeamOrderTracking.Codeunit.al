namespace Dockbeam.Warehouse;

using Microsoft.Foundation.UOM;
using Microsoft.Inventory.Tracking;
using Microsoft.Purchases.Document;
using Microsoft.Sales.Document;
using System.Utilities;

/// <summary>Sets the item tracking of a purchase or sales line so that the next posting handles exactly the entries.</summary>
codeunit 73415 "Dockbeam Order Tracking"
{
    Access = Internal;

    /// <summary>TempEntry is filtered to one pass of the line. TotalQtyBase is the base quantity to receive in it.</summary>
    procedure TrackPurchaseLine(PurchaseLine: Record "Purchase Line"; TotalQtyBase: Decimal; var TempEntry: Record "Dockbeam Entry" temporary)
    var
        SourceSpecification: Record "Tracking Specification";
        PurchLineReserve: Codeunit "Purch. Line-Reserve";
    begin
        PurchLineReserve.InitFromPurchLine(SourceSpecification, PurchaseLine);
        TrackLine(SourceSpecification, PurchaseLine."Expected Receipt Date", TotalQtyBase, TempEntry);
    end;

    /// <summary>TempEntry is filtered to one pass of the line. TotalQtyBase is the base quantity to ship in it.</summary>
    procedure TrackSalesLine(SalesLine: Record "Sales Line"; TotalQtyBase: Decimal; var TempEntry: Record "Dockbeam Entry" temporary)
    var
        SourceSpecification: Record "Tracking Specification";
        SalesLineReserve: Codeunit "Sales Line-Reserve";
    begin
        SalesLineReserve.InitFromSalesLine(SourceSpecification, SalesLine);
        TrackLine(SourceSpecification, SalesLine."Shipment Date", TotalQtyBase, TempEntry);
    end;

    local procedure TrackLine(SourceSpecification: Record "Tracking Specification"; AvailabilityDate: Date; TotalQtyBase: Decimal; var TempEntry: Record "Dockbeam Entry" temporary)
    var
        TempScannedLot: Record "Dockbeam Lot Quantity" temporary;
        TempDifference: Record "Dockbeam Lot Quantity" temporary;
        TempChangeSpecification: Record "Tracking Specification" temporary;
    begin
        if not TempEntry.HasTracking() then
            exit;
        SumBaseQuantities(SourceSpecification, TotalQtyBase, TempEntry, TempScannedLot);
        SubtractExistingTracking(SourceSpecification, TempScannedLot, TempDifference);
        CollectChanges(TempDifference, TempChangeSpecification);
        RegisterChanges(SourceSpecification, AvailabilityDate, TempChangeSpecification);
        SetQtyToHandle(SourceSpecification, TempScannedLot);
    end;

    /// <summary>The last entry takes the rounding difference, so that the sum equals TotalQtyBase.</summary>
    local procedure SumBaseQuantities(SourceSpecification: Record "Tracking Specification"; TotalQtyBase: Decimal; var TempEntry: Record "Dockbeam Entry" temporary; var TempScannedLot: Record "Dockbeam Lot Quantity" temporary)
    var
        UnitOfMeasureManagement: Codeunit "Unit of Measure Management";
        QtyBase: Decimal;
        RemainingQtyBase: Decimal;
    begin
        RemainingQtyBase := TotalQtyBase;
        TempEntry.FindSet();
        repeat
            QtyBase := UnitOfMeasureManagement.RoundQty(
                TempEntry.Quantity * SourceSpecification."Qty. per Unit of Measure",
                SourceSpecification."Qty. Rounding Precision (Base)");
            RemainingQtyBase -= QtyBase;
            TempScannedLot.AddQuantity('', TempEntry."Lot No.", TempEntry."Package No.", QtyBase);
            TempScannedLot."Expiration Date" := TempEntry."Expiration Date";
            TempScannedLot.Modify();
        until TempEntry.Next() = 0;
        TempScannedLot.Quantity += RemainingQtyBase;
        TempScannedLot.Modify();
    end;

    /// <summary>A positive difference is missing from the line. A negative one is on the line but was not scanned.</summary>
    local procedure SubtractExistingTracking(SourceSpecification: Record "Tracking Specification"; var TempScannedLot: Record "Dockbeam Lot Quantity" temporary; var TempDifference: Record "Dockbeam Lot Quantity" temporary)
    var
        ReservationEntry: Record "Reservation Entry";
    begin
        TempScannedLot.FindSet();
        repeat
            TempDifference := TempScannedLot;
            TempDifference.Insert();
        until TempScannedLot.Next() = 0;

        if FindTrackedEntries(SourceSpecification, ReservationEntry) then
            repeat
                TempDifference.AddQuantity(
                    '', ReservationEntry."Lot No.", ReservationEntry."Package No.", -Abs(ReservationEntry."Quantity (Base)"));
            until ReservationEntry.Next() = 0;
    end;

    local procedure CollectChanges(var TempDifference: Record "Dockbeam Lot Quantity" temporary; var TempChangeSpecification: Record "Tracking Specification" temporary)
    begin
        TempDifference.SetFilter(Quantity, '>0');
        if TempDifference.FindSet() then
            repeat
                ReleaseUnscannedPackages(TempDifference, TempChangeSpecification);
                AddChange(TempChangeSpecification, TempDifference, TempDifference.Quantity);
            until TempDifference.Next() = 0;
    end;

    /// <summary>Where a lot was assigned with no package or another one, the scanned package replaces it.</summary>
    local procedure ReleaseUnscannedPackages(var TempMissingLot: Record "Dockbeam Lot Quantity" temporary; var TempChangeSpecification: Record "Tracking Specification" temporary)
    var
        TempUnscannedLot: Record "Dockbeam Lot Quantity" temporary;
        Math: Codeunit Math;
        RemainingQtyBase: Decimal;
        ReleasedQtyBase: Decimal;
    begin
        RemainingQtyBase := TempMissingLot.Quantity;
        TempUnscannedLot.Copy(TempMissingLot, true);
        TempUnscannedLot.SetRange("Lot No.", TempMissingLot."Lot No.");
        TempUnscannedLot.SetFilter(Quantity, '<0');
        while (RemainingQtyBase > 0) and TempUnscannedLot.FindFirst() do begin
            ReleasedQtyBase := Math.Min(RemainingQtyBase, -TempUnscannedLot.Quantity);
            AddChange(TempChangeSpecification, TempUnscannedLot, -ReleasedQtyBase);
            TempUnscannedLot.Quantity += ReleasedQtyBase;
            TempUnscannedLot.Modify();
            RemainingQtyBase -= ReleasedQtyBase;
        end;
    end;

    local procedure AddChange(var TempChangeSpecification: Record "Tracking Specification" temporary; TempLot: Record "Dockbeam Lot Quantity" temporary; QtyBase: Decimal)
    begin
        TempChangeSpecification.Init();
        TempChangeSpecification."Entry No." += 1;
        TempChangeSpecification."Lot No." := TempLot."Lot No.";
        TempChangeSpecification."Package No." := TempLot."Package No.";
        TempChangeSpecification."Expiration Date" := TempLot."Expiration Date";
        TempChangeSpecification."Quantity (Base)" := QtyBase;
        TempChangeSpecification.Insert();
    end;

    /// <summary>The page is never shown. Its routine merges tracking into the line's reservations and keeps them.</summary>
    local procedure RegisterChanges(SourceSpecification: Record "Tracking Specification"; AvailabilityDate: Date; var TempChangeSpecification: Record "Tracking Specification" temporary)
    var
        ItemTrackingLines: Page "Item Tracking Lines";
    begin
        // The routine copies these fields to each new lot, which would then fail on a partly posted line.
        SourceSpecification."Quantity Handled (Base)" := 0;
        SourceSpecification."Quantity Invoiced (Base)" := 0;
        ItemTrackingLines.SetBlockCommit(true);
        ItemTrackingLines.RegisterItemTrackingLines(SourceSpecification, AvailabilityDate, TempChangeSpecification);
    end;

    /// <summary>Distributes the scanned quantities over the line's tracking. Tracking that was not scanned gets 0.</summary>
    local procedure SetQtyToHandle(SourceSpecification: Record "Tracking Specification"; var TempScannedLot: Record "Dockbeam Lot Quantity" temporary)
    var
        ReservationEntry: Record "Reservation Entry";
        Math: Codeunit Math;
        QtyBase: Decimal;
    begin
        if FindTrackedEntries(SourceSpecification, ReservationEntry) then
            repeat
                QtyBase := 0;
                if TempScannedLot.Get('', ReservationEntry."Lot No.", ReservationEntry."Package No.") then begin
                    QtyBase := Math.Min(TempScannedLot.Quantity, Abs(ReservationEntry."Quantity (Base)"));
                    TempScannedLot.Quantity -= QtyBase;
                    TempScannedLot.Modify();
                    if TempScannedLot."Expiration Date" <> 0D then
                        ReservationEntry."Expiration Date" := TempScannedLot."Expiration Date";
                end;
                if not ReservationEntry.Positive then
                    QtyBase := -QtyBase;
                ReservationEntry."Qty. to Handle (Base)" := QtyBase;
                ReservationEntry."Qty. to Invoice (Base)" := QtyBase;
                ReservationEntry.Modify();
            until ReservationEntry.Next() = 0;
    end;

    local procedure FindTrackedEntries(SourceSpecification: Record "Tracking Specification"; var ReservationEntry: Record "Reservation Entry"): Boolean
    begin
        ReservationEntry.SetSource(
            SourceSpecification."Source Type", SourceSpecification."Source Subtype", SourceSpecification."Source ID",
            SourceSpecification."Source Ref. No.", '', 0);
        ReservationEntry.SetPointerFilter();
        ReservationEntry.SetFilter("Item Tracking", '<>%1', ReservationEntry."Item Tracking"::None);
        exit(ReservationEntry.FindSet(true));
    end;
}
