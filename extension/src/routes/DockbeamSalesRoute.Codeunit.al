namespace Dockbeam.Warehouse;

using Microsoft.Inventory.Tracking;
using Microsoft.Sales.Document;
using Microsoft.Sales.Posting;

/// <summary>Ships on a released sales order.</summary>
codeunit 73421 "Dockbeam Sales Route" implements "Dockbeam Route"
{
    Access = Internal;

    procedure GetKind(): Enum "Dockbeam Document Kind"
    begin
        exit("Dockbeam Document Kind"::ship);
    end;

    procedure ListHeaderIds(LocationCode: Code[10]) HeaderIds: List of [Guid]
    var
        SalesHeader: Record "Sales Header";
        SalesLine: Record "Sales Line";
    begin
        SetOpenLineFilters(SalesLine, LocationCode);
        SalesLine.SetLoadFields("Document No.");
        if SalesLine.FindSet() then
            repeat
                if SalesLine."Document No." <> SalesHeader."No." then
                    if SalesHeader.Get(SalesLine."Document Type", SalesLine."Document No.") then
                        HeaderIds.Add(SalesHeader.SystemId);
            until SalesLine.Next() = 0;
    end;

    procedure ReadDocument(HeaderId: Guid; Isolation: IsolationLevel; Document: Codeunit "Dockbeam Document")
    var
        SalesHeader: Record "Sales Header";
        SalesLine: Record "Sales Line";
    begin
        SalesHeader.ReadIsolation := Isolation;
        SalesHeader.SetRange(SystemId, HeaderId);
        SalesHeader.SetRange("Document Type", SalesHeader."Document Type"::Order);
        SalesHeader.SetRange(Status, SalesHeader.Status::Released);
        if not SalesHeader.FindFirst() then
            exit;
        Document.SetNo(SalesHeader."No.");
        Document.SetShipComplete(SalesHeader."Shipping Advice" = SalesHeader."Shipping Advice"::Complete);

        SalesLine.ReadIsolation := Isolation;
        SetOpenLineFilters(SalesLine, Document.GetLocationCode());
        SalesLine.SetRange("Document No.", SalesHeader."No.");
        if SalesLine.FindSet() then
            repeat
                AddLine(Document, SalesHeader, SalesLine);
            until SalesLine.Next() = 0;
    end;

    procedure PostEntries(Document: Codeunit "Dockbeam Document"; var TempEntry: Record "Dockbeam Entry" temporary; PostingDate: Date)
    var
        TempLine: Record "Dockbeam Line" temporary;
        PassNo: Integer;
    begin
        SetPostingDate(Document.GetNo(), PostingDate);
        for PassNo := TempEntry.CountPasses() downto 1 do begin
            ClearQtyToShip(Document.GetNo());
            Document.FindLines(TempLine);
            repeat
                if TempEntry.FindPassEntries(TempLine.Id, PassNo) then
                    PrepareLine(Document.GetNo(), TempLine."Line No.", TempEntry);
            until TempLine.Next() = 0;
            PostShipment(Document.GetNo(), PassNo = 1);
        end;
        RestoreBins(Document);
    end;

    local procedure SetOpenLineFilters(var SalesLine: Record "Sales Line"; LocationCode: Code[10])
    begin
        SalesLine.SetRange("Document Type", SalesLine."Document Type"::Order);
        SalesLine.SetRange(Type, SalesLine.Type::Item);
        SalesLine.SetRange("Location Code", LocationCode);
        SalesLine.SetFilter("Outstanding Quantity", '>0');
        SalesLine.SetRange("Drop Shipment", false);
    end;

    local procedure AddLine(Document: Codeunit "Dockbeam Document"; SalesHeader: Record "Sales Header"; SalesLine: Record "Sales Line")
    var
        ReservationEntry: Record "Reservation Entry";
        TempLine: Record "Dockbeam Line" temporary;
    begin
        if Document.GetLocation()."Require Shipment" then begin
            // A line that is on a warehouse shipment is listed under that shipment.
            SalesLine.CalcFields("Whse. Outstanding Qty. (Base)");
            if SalesLine."Whse. Outstanding Qty. (Base)" > 0 then
                exit;
            TempLine."Unsupported Reason" := "Dockbeam Unsupported Reason"::needsWarehouseDocument;
        end;
        if SalesLine."Qty. to Assemble to Order" <> 0 then
            TempLine."Unsupported Reason" := "Dockbeam Unsupported Reason"::unsupportedSource;

        TempLine.Id := Format(SalesLine."Line No.", 0, 9);
        TempLine."Line No." := SalesLine."Line No.";
        TempLine."Source No." := SalesHeader."No.";
        TempLine."Partner Name" := SalesHeader."Sell-to Customer Name";
        TempLine."Due Date" := SalesLine."Shipment Date";
        TempLine.SetItem(SalesLine."No.", SalesLine."Variant Code", SalesLine.Description);
        TempLine.SetUnit(SalesLine."Unit of Measure Code", SalesLine."Qty. per Unit of Measure", SalesLine."Qty. Rounding Precision");
        TempLine."Bin Code" := SalesLine."Bin Code";
        TempLine."Expected Qty." := SalesLine."Outstanding Quantity";
        TempLine."Max. Qty." := SalesLine."Outstanding Quantity";
        SalesLine.SetReservationFilters(ReservationEntry);
        Document.AddOrderLine(TempLine, ReservationEntry);
    end;

    /// <summary>Validating the date updates currency factors and deferrals, which needs an open order.</summary>
    local procedure SetPostingDate(OrderNo: Code[20]; PostingDate: Date)
    var
        SalesHeader: Record "Sales Header";
        ReleaseSalesDocument: Codeunit "Release Sales Document";
    begin
        SalesHeader.Get(SalesHeader."Document Type"::Order, OrderNo);
        if SalesHeader."Posting Date" = PostingDate then
            exit;

        // The order was released, and so approved, when it was locked.
        ReleaseSalesDocument.SetSkipCheckReleaseRestrictions();
        SalesHeader.SetHideValidationDialog(true);
        SalesHeader.SetCalledFromWhseDoc(true);

        ReleaseSalesDocument.Reopen(SalesHeader);
        SalesHeader.Validate("Posting Date", PostingDate);
        SalesHeader.Modify();
        ReleaseSalesDocument.ReleaseSalesHeader(SalesHeader, false);
        SalesHeader.TestField(Status, SalesHeader.Status::Released);
    end;

    /// <summary>"Qty. to Ship" defaults to the outstanding quantity on lines of every type and location.</summary>
    local procedure ClearQtyToShip(OrderNo: Code[20])
    var
        SalesLine: Record "Sales Line";
    begin
        SalesLine.SetRange("Document Type", SalesLine."Document Type"::Order);
        SalesLine.SetRange("Document No.", OrderNo);
        if SalesLine.FindSet(true) then
            repeat
                if SalesLine."Qty. to Ship" <> 0 then begin
                    SalesLine.Validate("Qty. to Ship", 0);
                    SalesLine.Modify();
                end;
            until SalesLine.Next() = 0;
    end;

    local procedure PrepareLine(OrderNo: Code[20]; LineNo: Integer; var TempEntry: Record "Dockbeam Entry" temporary)
    var
        SalesLine: Record "Sales Line";
        OrderTracking: Codeunit "Dockbeam Order Tracking";
    begin
        SalesLine.Get(SalesLine."Document Type"::Order, OrderNo, LineNo);
        // Validating a dedicated bin calls Confirm, which fails in an API session. Posting checks the bin content.
        SalesLine."Bin Code" := TempEntry."Bin Code";
        SalesLine.Validate("Qty. to Ship", TempEntry.SumQuantity());
        SalesLine.Modify();
        OrderTracking.TrackSalesLine(SalesLine, SalesLine."Qty. to Ship (Base)", TempEntry);
    end;

    local procedure PostShipment(OrderNo: Code[20]; IsLastPass: Boolean)
    var
        SalesHeader: Record "Sales Header";
        SalesPost: Codeunit "Sales-Post";
        ShipAdviceDeferral: Codeunit "Dockbeam Ship. Advice Deferral";
    begin
        // The subscription ends when the local variable goes out of scope.
        if not IsLastPass then
            BindSubscription(ShipAdviceDeferral);

        SalesHeader.Get(SalesHeader."Document Type"::Order, OrderNo);
        SalesHeader.Ship := true;
        SalesHeader.Invoice := false;
        SalesPost.SetSuppressCommit(true);
        SalesPost.Run(SalesHeader);
    end;

    /// <summary>The remainder of a line is still to be taken from its planned bin.</summary>
    local procedure RestoreBins(Document: Codeunit "Dockbeam Document")
    var
        SalesLine: Record "Sales Line";
        TempLine: Record "Dockbeam Line" temporary;
    begin
        Document.FindLines(TempLine);
        repeat
            SalesLine.Get(SalesLine."Document Type"::Order, Document.GetNo(), TempLine."Line No.");
            if (SalesLine."Outstanding Quantity" > 0) and (SalesLine."Bin Code" <> TempLine."Bin Code") then begin
                SalesLine."Bin Code" := TempLine."Bin Code";
                SalesLine.Modify();
            end;
        until TempLine.Next() = 0;
    end;
}
