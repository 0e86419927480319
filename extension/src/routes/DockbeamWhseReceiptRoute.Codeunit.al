namespace Dockbeam.Warehouse;

using Microsoft.Inventory.Tracking;
using Microsoft.Purchases.Document;
using Microsoft.Warehouse.Document;
using Microsoft.Warehouse.Setup;

/// <summary>Receives the purchase order lines of a warehouse receipt.</summary>
codeunit 73422 "Dockbeam Whse. Receipt Route" implements "Dockbeam Route"
{
    Access = Internal;

    var
        OverReceipt: Codeunit "Dockbeam Over-Receipt";

    procedure GetKind(): Enum "Dockbeam Document Kind"
    begin
        exit("Dockbeam Document Kind"::receive);
    end;

    procedure ListHeaderIds(LocationCode: Code[10]) HeaderIds: List of [Guid]
    var
        ReceiptHeader: Record "Warehouse Receipt Header";
    begin
        ReceiptHeader.SetRange("Location Code", LocationCode);
        if ReceiptHeader.FindSet() then
            repeat
                HeaderIds.Add(ReceiptHeader.SystemId);
            until ReceiptHeader.Next() = 0;
    end;

    procedure ReadDocument(HeaderId: Guid; Isolation: IsolationLevel; Document: Codeunit "Dockbeam Document")
    var
        ReceiptHeader: Record "Warehouse Receipt Header";
        ReceiptLine: Record "Warehouse Receipt Line";
    begin
        ReceiptHeader.ReadIsolation := Isolation;
        if not ReceiptHeader.GetBySystemId(HeaderId) then
            exit;
        Document.SetNo(ReceiptHeader."No.");

        ReceiptLine.ReadIsolation := Isolation;
        ReceiptLine.SetRange("No.", ReceiptHeader."No.");
        ReceiptLine.SetRange("Location Code", Document.GetLocationCode());
        ReceiptLine.SetFilter("Qty. Outstanding", '>0');
        if ReceiptLine.FindSet() then
            repeat
                AddLine(Document, ReceiptLine, Isolation);
            until ReceiptLine.Next() = 0;
    end;

    procedure PostEntries(Document: Codeunit "Dockbeam Document"; var TempEntry: Record "Dockbeam Entry" temporary; PostingDate: Date)
    var
        TempLine: Record "Dockbeam Line" temporary;
        TotalQty: Decimal;
        PassNo: Integer;
    begin
        CheckPostingPolicy();
        SetPostingDate(Document.GetNo(), PostingDate);
        Document.FindLines(TempLine);
        repeat
            TotalQty := TempEntry.SumLineQuantity(TempLine.Id);
            if TotalQty > TempLine."Expected Qty." then
                OverReceipt.RaiseReceiptLineQty(Document.GetNo(), TempLine."Line No.", TotalQty);
        until TempLine.Next() = 0;

        for PassNo := 1 to TempEntry.CountPasses() do begin
            ClearQtyToReceive(Document.GetNo());
            Document.FindLines(TempLine);
            repeat
                if TempEntry.FindPassEntries(TempLine.Id, PassNo) then
                    PrepareLine(Document.GetNo(), TempLine."Line No.", TempEntry);
            until TempLine.Next() = 0;
            PostReceipt(Document.GetNo());
        end;
    end;

    local procedure AddLine(Document: Codeunit "Dockbeam Document"; ReceiptLine: Record "Warehouse Receipt Line"; Isolation: IsolationLevel)
    var
        TempLine: Record "Dockbeam Line" temporary;
    begin
        TempLine.Id := Format(ReceiptLine."Line No.", 0, 9);
        TempLine."Line No." := ReceiptLine."Line No.";
        TempLine."Source No." := ReceiptLine."Source No.";
        TempLine."Due Date" := ReceiptLine."Due Date";
        TempLine.SetItem(ReceiptLine."Item No.", ReceiptLine."Variant Code", ReceiptLine.Description);
        TempLine.SetUnit(ReceiptLine."Unit of Measure Code", ReceiptLine."Qty. per Unit of Measure", ReceiptLine."Qty. Rounding Precision");
        TempLine."Bin Code" := ReceiptLine."Bin Code";
        TempLine."Expected Qty." := ReceiptLine."Qty. Outstanding";
        TempLine."Max. Qty." := ReceiptLine."Qty. Outstanding";
        if ReceiptLine."Source Document" = ReceiptLine."Source Document"::"Purchase Order" then
            AddPurchaseOrderLine(Document, ReceiptLine, Isolation, TempLine)
        else begin
            TempLine."Unsupported Reason" := "Dockbeam Unsupported Reason"::unsupportedSource;
            Document.AddLine(TempLine);
        end;
    end;

    local procedure AddPurchaseOrderLine(Document: Codeunit "Dockbeam Document"; ReceiptLine: Record "Warehouse Receipt Line"; Isolation: IsolationLevel; var TempLine: Record "Dockbeam Line" temporary)
    var
        PurchaseHeader: Record "Purchase Header";
        PurchaseLine: Record "Purchase Line";
        ReservationEntry: Record "Reservation Entry";
    begin
        PurchaseHeader.ReadIsolation := Isolation;
        if not PurchaseHeader.Get(PurchaseHeader."Document Type"::Order, ReceiptLine."Source No.") then
            exit;
        if PurchaseHeader.Status <> PurchaseHeader.Status::Released then
            exit;
        PurchaseLine.ReadIsolation := Isolation;
        if not PurchaseLine.Get(PurchaseHeader."Document Type", PurchaseHeader."No.", ReceiptLine."Source Line No.") then
            exit;

        TempLine."Partner Name" := PurchaseHeader."Buy-from Vendor Name";
        // Business Central refuses an over-receipt on a receipt line that covers only part of its purchase line.
        if ReceiptLine.Quantity = PurchaseLine.Quantity then
            TempLine."Max. Qty." += OverReceipt.GetAllowedExcessQty(PurchaseLine, ReceiptLine."Over-Receipt Code");
        PurchaseLine.SetReservationFilters(ReservationEntry);
        Document.AddOrderLine(TempLine, ReservationEntry);
    end;

    /// <summary>The other policy posts each order with a conditional Codeunit.Run, which commits and hides errors.</summary>
    local procedure CheckPostingPolicy()
    var
        WarehouseSetup: Record "Warehouse Setup";
    begin
        WarehouseSetup.Get();
        WarehouseSetup.TestField(
            "Receipt Posting Policy", WarehouseSetup."Receipt Posting Policy"::"Stop and show the first posting error");
    end;

    local procedure SetPostingDate(ReceiptNo: Code[20]; PostingDate: Date)
    var
        ReceiptHeader: Record "Warehouse Receipt Header";
    begin
        ReceiptHeader.Get(ReceiptNo);
        ReceiptHeader.Validate("Posting Date", PostingDate);
        ReceiptHeader.Modify();
    end;

    local procedure ClearQtyToReceive(ReceiptNo: Code[20])
    var
        ReceiptLine: Record "Warehouse Receipt Line";
    begin
        ReceiptLine.SetRange("No.", ReceiptNo);
        ReceiptLine.DeleteQtyToReceive(ReceiptLine);
    end;

    local procedure PrepareLine(ReceiptNo: Code[20]; LineNo: Integer; var TempEntry: Record "Dockbeam Entry" temporary)
    var
        PurchaseLine: Record "Purchase Line";
        ReceiptLine: Record "Warehouse Receipt Line";
        OrderTracking: Codeunit "Dockbeam Order Tracking";
    begin
        ReceiptLine.Get(ReceiptNo, LineNo);
        if ReceiptLine."Bin Code" <> TempEntry."Bin Code" then begin
            ReceiptLine."Zone Code" := TempEntry."Zone Code";
            ReceiptLine.Validate("Bin Code", TempEntry."Bin Code");
        end;
        ReceiptLine.Validate("Qty. to Receive", TempEntry.SumQuantity());
        ReceiptLine.Modify();

        PurchaseLine.Get(PurchaseLine."Document Type"::Order, ReceiptLine."Source No.", ReceiptLine."Source Line No.");
        OrderTracking.TrackPurchaseLine(PurchaseLine, ReceiptLine."Qty. to Receive (Base)", TempEntry);
    end;

    local procedure PostReceipt(ReceiptNo: Code[20])
    var
        ReceiptLine: Record "Warehouse Receipt Line";
        WhsePostReceipt: Codeunit "Whse.-Post Receipt";
    begin
        ReceiptLine.SetRange("No.", ReceiptNo);
        ReceiptLine.FindFirst();
        WhsePostReceipt.SetHideValidationDialog(true);
        WhsePostReceipt.SetSuppressCommit(true);
        WhsePostReceipt.Run(ReceiptLine);
    end;
}
