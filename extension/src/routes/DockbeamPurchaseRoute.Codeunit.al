namespace Dockbeam.Warehouse;

using Microsoft.Inventory.Tracking;
using Microsoft.Purchases.Document;
using Microsoft.Purchases.Posting;

/// <summary>Receives on a released purchase order.</summary>
codeunit 73420 "Dockbeam Purchase Route" implements "Dockbeam Route"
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
        PurchaseHeader: Record "Purchase Header";
        PurchaseLine: Record "Purchase Line";
    begin
        SetOpenLineFilters(PurchaseLine, LocationCode);
        PurchaseLine.SetLoadFields("Document No.");
        if PurchaseLine.FindSet() then
            repeat
                if PurchaseLine."Document No." <> PurchaseHeader."No." then
                    if PurchaseHeader.Get(PurchaseLine."Document Type", PurchaseLine."Document No.") then
                        HeaderIds.Add(PurchaseHeader.SystemId);
            until PurchaseLine.Next() = 0;
    end;

    procedure ReadDocument(HeaderId: Guid; Isolation: IsolationLevel; Document: Codeunit "Dockbeam Document")
    var
        PurchaseHeader: Record "Purchase Header";
        PurchaseLine: Record "Purchase Line";
    begin
        PurchaseHeader.ReadIsolation := Isolation;
        PurchaseHeader.SetRange(SystemId, HeaderId);
        PurchaseHeader.SetRange("Document Type", PurchaseHeader."Document Type"::Order);
        PurchaseHeader.SetRange(Status, PurchaseHeader.Status::Released);
        if not PurchaseHeader.FindFirst() then
            exit;
        Document.SetNo(PurchaseHeader."No.");

        PurchaseLine.ReadIsolation := Isolation;
        SetOpenLineFilters(PurchaseLine, Document.GetLocationCode());
        PurchaseLine.SetRange("Document No.", PurchaseHeader."No.");
        if PurchaseLine.FindSet() then
            repeat
                AddLine(Document, PurchaseHeader, PurchaseLine);
            until PurchaseLine.Next() = 0;
    end;

    procedure PostEntries(Document: Codeunit "Dockbeam Document"; var TempEntry: Record "Dockbeam Entry" temporary; PostingDate: Date)
    var
        TempLine: Record "Dockbeam Line" temporary;
        TotalQty: Decimal;
        PassNo: Integer;
    begin
        SetPostingDate(Document.GetNo(), PostingDate);
        Document.FindLines(TempLine);
        repeat
            TotalQty := TempEntry.SumLineQuantity(TempLine.Id);
            if TotalQty > TempLine."Expected Qty." then
                OverReceipt.RaisePurchaseLineQty(Document.GetNo(), TempLine."Line No.", TotalQty);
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

    local procedure SetOpenLineFilters(var PurchaseLine: Record "Purchase Line"; LocationCode: Code[10])
    begin
        PurchaseLine.SetRange("Document Type", PurchaseLine."Document Type"::Order);
        PurchaseLine.SetRange(Type, PurchaseLine.Type::Item);
        PurchaseLine.SetRange("Location Code", LocationCode);
        PurchaseLine.SetFilter("Outstanding Quantity", '>0');
        PurchaseLine.SetRange("Drop Shipment", false);
        // A subcontracting line posts an operation's output, not a receipt into stock.
        PurchaseLine.SetRange("Prod. Order No.", '');
    end;

    local procedure AddLine(Document: Codeunit "Dockbeam Document"; PurchaseHeader: Record "Purchase Header"; PurchaseLine: Record "Purchase Line")
    var
        ReservationEntry: Record "Reservation Entry";
        TempLine: Record "Dockbeam Line" temporary;
    begin
        if Document.GetLocation()."Require Receive" then begin
            // A line that is on a warehouse receipt is listed under that receipt.
            PurchaseLine.CalcFields("Whse. Outstanding Qty. (Base)");
            if PurchaseLine."Whse. Outstanding Qty. (Base)" > 0 then
                exit;
            TempLine."Unsupported Reason" := "Dockbeam Unsupported Reason"::needsWarehouseDocument;
        end;

        TempLine.Id := Format(PurchaseLine."Line No.", 0, 9);
        TempLine."Line No." := PurchaseLine."Line No.";
        TempLine."Source No." := PurchaseHeader."No.";
        TempLine."Partner Name" := PurchaseHeader."Buy-from Vendor Name";
        TempLine."Due Date" := PurchaseLine."Expected Receipt Date";
        TempLine.SetItem(PurchaseLine."No.", PurchaseLine."Variant Code", PurchaseLine.Description);
        TempLine.SetUnit(PurchaseLine."Unit of Measure Code", PurchaseLine."Qty. per Unit of Measure", PurchaseLine."Qty. Rounding Precision");
        TempLine."Bin Code" := PurchaseLine."Bin Code";
        TempLine."Expected Qty." := PurchaseLine."Outstanding Quantity";
        TempLine."Max. Qty." :=
            PurchaseLine."Outstanding Quantity" + OverReceipt.GetAllowedExcessQty(PurchaseLine, PurchaseLine."Over-Receipt Code");
        PurchaseLine.SetReservationFilters(ReservationEntry);
        Document.AddOrderLine(TempLine, ReservationEntry);
    end;

    /// <summary>Validating the date updates currency factors and deferrals, which needs an open order.</summary>
    local procedure SetPostingDate(OrderNo: Code[20]; PostingDate: Date)
    var
        PurchaseHeader: Record "Purchase Header";
        ReleasePurchaseDocument: Codeunit "Release Purchase Document";
    begin
        PurchaseHeader.Get(PurchaseHeader."Document Type"::Order, OrderNo);
        if PurchaseHeader."Posting Date" = PostingDate then
            exit;

        // The order was released, and so approved, when it was locked.
        ReleasePurchaseDocument.SetSkipCheckReleaseRestrictions();
        PurchaseHeader.SetHideValidationDialog(true);
        PurchaseHeader.SetCalledFromWhseDoc(true);

        ReleasePurchaseDocument.Reopen(PurchaseHeader);
        PurchaseHeader.Validate("Posting Date", PostingDate);
        PurchaseHeader.Modify();
        ReleasePurchaseDocument.ReleasePurchaseHeader(PurchaseHeader, false);
        PurchaseHeader.TestField(Status, PurchaseHeader.Status::Released);
    end;

    /// <summary>"Qty. to Receive" defaults to the outstanding quantity on lines of every type and location.</summary>
    local procedure ClearQtyToReceive(OrderNo: Code[20])
    var
        PurchaseLine: Record "Purchase Line";
    begin
        PurchaseLine.SetRange("Document Type", PurchaseLine."Document Type"::Order);
        PurchaseLine.SetRange("Document No.", OrderNo);
        if PurchaseLine.FindSet(true) then
            repeat
                if PurchaseLine."Qty. to Receive" <> 0 then begin
                    PurchaseLine.Validate("Qty. to Receive", 0);
                    PurchaseLine.Modify();
                end;
            until PurchaseLine.Next() = 0;
    end;

    local procedure PrepareLine(OrderNo: Code[20]; LineNo: Integer; var TempEntry: Record "Dockbeam Entry" temporary)
    var
        PurchaseLine: Record "Purchase Line";
        OrderTracking: Codeunit "Dockbeam Order Tracking";
    begin
        PurchaseLine.Get(PurchaseLine."Document Type"::Order, OrderNo, LineNo);
        // Validation would test the bin's capacity against the whole ordered quantity. Posting tests the received one.
        PurchaseLine."Bin Code" := TempEntry."Bin Code";
        PurchaseLine.Validate("Qty. to Receive", TempEntry.SumQuantity());
        PurchaseLine.Modify();
        OrderTracking.TrackPurchaseLine(PurchaseLine, PurchaseLine."Qty. to Receive (Base)", TempEntry);
    end;

    local procedure PostReceipt(OrderNo: Code[20])
    var
        PurchaseHeader: Record "Purchase Header";
        PurchPost: Codeunit "Purch.-Post";
    begin
        PurchaseHeader.Get(PurchaseHeader."Document Type"::Order, OrderNo);
        PurchaseHeader.Receive := true;
        PurchaseHeader.Invoice := false;
        PurchPost.SetSuppressCommit(true);
        PurchPost.Run(PurchaseHeader);
    end;
}
