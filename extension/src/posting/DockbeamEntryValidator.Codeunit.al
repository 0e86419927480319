namespace Dockbeam.Warehouse;

using System.Utilities;

/// <summary>Enforces the limits that the read APIs publish, including those that Business Central does not check.</summary>
codeunit 73412 "Dockbeam Entry Validator"
{
    Access = Internal;

    var
        WireFormat: Codeunit "Dockbeam Wire Format";
        NothingToPostErr: Label 'There is nothing to post.';
        PartialNotApprovedErr: Label '[dockbeam:partialNotApproved] A supervisor must confirm a partial shipment.', Locked = true;
        UnsupportedLineErr: Label 'The line for item %1 cannot be posted from Dockbeam (%2).', Comment = '%1 = item number, %2 = reason code';
        QtyNotPositiveErr: Label 'The quantity for item %1 must be greater than 0.', Comment = '%1 = item number';
        QtyPrecisionErr: Label 'The quantity for item %1 must be a multiple of %2.', Comment = '%1 = item number, %2 = rounding precision';
        QtyLimitErr: Label 'You cannot post more than %1 %2 of item %3.', Comment = '%1 = quantity, %2 = unit of measure, %3 = item number';
        LotRequiredErr: Label 'You must assign a lot number for item %1.', Comment = '%1 = item number';
        PackageRequiredErr: Label 'You must assign a package number for item %1.', Comment = '%1 = item number';
        TrackingNotUsedErr: Label 'The line for item %1 does not take the given lot or package number.', Comment = '%1 = item number';
        ExpirationConflictErr: Label 'Lot or package %1 of item %2 cannot have more than one expiration date.', Comment = '%1 = lot or package number, %2 = item number';
        AssignedLotsErr: Label 'Other lots are assigned to the line for item %1. Use those lots, or change the item tracking lines in Business Central.', Comment = '%1 = item number';

    procedure CheckEntries(Document: Codeunit "Dockbeam Document"; var TempEntry: Record "Dockbeam Entry" temporary; ProductionTolerancePct: Decimal)
    var
        TempLine: Record "Dockbeam Line" temporary;
    begin
        if TempEntry.IsEmpty() then
            Error(NothingToPostErr);

        Document.FindLines(TempLine);
        repeat
            if TempEntry.FindLineEntries(TempLine.Id) then begin
                if TempLine."Unsupported Reason" <> "Dockbeam Unsupported Reason"::" " then
                    Error(UnsupportedLineErr, TempLine."Item No.", TempLine."Unsupported Reason");
                CheckEntryValues(TempLine, TempEntry);
                CheckTotalQty(Document.GetKind(), TempLine, TempEntry.SumQuantity(), ProductionTolerancePct);
                CheckAssignedLots(Document, TempLine, TempEntry);
            end;
        until TempLine.Next() = 0;
    end;

    procedure CheckShipmentComplete(Document: Codeunit "Dockbeam Document"; var TempEntry: Record "Dockbeam Entry" temporary)
    var
        TempLine: Record "Dockbeam Line" temporary;
    begin
        Document.FindLines(TempLine);
        repeat
            if TempEntry.SumLineQuantity(TempLine.Id) < WireFormat.RoundQty(TempLine."Expected Qty.") then
                Error(PartialNotApprovedErr);
        until TempLine.Next() = 0;
    end;

    local procedure CheckEntryValues(TempLine: Record "Dockbeam Line" temporary; var TempEntry: Record "Dockbeam Entry" temporary)
    var
        ExpirationDates: Dictionary of [Code[50], Date];
        TrackingNo: Code[50];
        QtyPrecision: Decimal;
    begin
        QtyPrecision := WireFormat.RoundFactor(TempLine."Qty. Rounding Precision");
        repeat
            if TempEntry.Quantity <= 0 then
                Error(QtyNotPositiveErr, TempLine."Item No.");
            if TempEntry.Quantity mod QtyPrecision <> 0 then
                Error(QtyPrecisionErr, TempLine."Item No.", QtyPrecision);
            CheckTracking(TempLine, TempEntry);

            // An expiration date belongs to the lot or, for an item without lots, to the package.
            TrackingNo := TempEntry."Lot No.";
            if TrackingNo = '' then
                TrackingNo := TempEntry."Package No.";
            if not ExpirationDates.Add(TrackingNo, TempEntry."Expiration Date") then
                if ExpirationDates.Get(TrackingNo) <> TempEntry."Expiration Date" then
                    Error(ExpirationConflictErr, TrackingNo, TempLine."Item No.");
        until TempEntry.Next() = 0;
    end;

    local procedure CheckTracking(TempLine: Record "Dockbeam Line" temporary; TempEntry: Record "Dockbeam Entry" temporary)
    var
        HasLot: Boolean;
        HasPackage: Boolean;
    begin
        HasLot := TempEntry."Lot No." <> '';
        HasPackage := TempEntry."Package No." <> '';
        if TempLine."Lot Tracked" and not HasLot then
            Error(LotRequiredErr, TempLine."Item No.");
        if TempLine."Package Tracked" and not HasPackage then
            Error(PackageRequiredErr, TempLine."Item No.");
        if (HasLot and not TempLine."Lot Tracked") or (HasPackage and not TempLine."Package Tracked") then
            Error(TrackingNotUsedErr, TempLine."Item No.");
    end;

    local procedure CheckTotalQty(Kind: Enum "Dockbeam Document Kind"; TempLine: Record "Dockbeam Line" temporary; TotalQty: Decimal; ProductionTolerancePct: Decimal)
    begin
        if not TempLine."Is Uncapped" then
            CheckLimit(TempLine, TotalQty, TempLine."Max. Qty.");
        // Business Central posts any consumption or output quantity, however far above the remaining one.
        if Kind in [Kind::consumption, Kind::output] then
            CheckLimit(TempLine, TotalQty, TempLine."Expected Qty." * (100 + ProductionTolerancePct) / 100);
    end;

    local procedure CheckLimit(TempLine: Record "Dockbeam Line" temporary; TotalQty: Decimal; MaxQty: Decimal)
    begin
        if TotalQty > WireFormat.RoundQty(MaxQty) then
            Error(QtyLimitErr, WireFormat.RoundQty(MaxQty), TempLine."Unit of Measure Code", TempLine."Item No.");
    end;

    /// <summary>Until the assigned lots are used up, other lots fit only in the quantity that they leave of the line.</summary>
    local procedure CheckAssignedLots(Document: Codeunit "Dockbeam Document"; TempLine: Record "Dockbeam Line" temporary; var TempEntry: Record "Dockbeam Entry" temporary)
    var
        TempAssignedLot: Record "Dockbeam Lot Quantity" temporary;
        Math: Codeunit Math;
        TotalQty: Decimal;
        AssignedQty: Decimal;
        MatchedQty: Decimal;
    begin
        if not Document.FindAssignedLots(TempLine.Id, TempAssignedLot) then
            exit;

        TotalQty := TempEntry.SumLineQuantity(TempLine.Id);
        repeat
            TempEntry.SetRange("Lot No.", TempAssignedLot."Lot No.");
            AssignedQty += WireFormat.RoundQty(TempAssignedLot.Quantity);
            MatchedQty += Math.Min(WireFormat.RoundQty(TempAssignedLot.Quantity), TempEntry.SumQuantity());
        until TempAssignedLot.Next() = 0;

        if (MatchedQty < AssignedQty) and (TotalQty - MatchedQty > Math.Max(0, TempLine."Expected Qty." - AssignedQty)) then
            Error(AssignedLotsErr, TempLine."Item No.");
    end;
}
