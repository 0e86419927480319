namespace Dockbeam.Warehouse;

using Microsoft.Inventory.Tracking;
using Microsoft.Sales.Document;
using Microsoft.Warehouse.Document;
using Microsoft.Warehouse.Setup;

/// <summary>Ships the sales order lines of a warehouse shipment.</summary>
codeunit 73423 "Dockbeam Whse. Shipment Route" implements "Dockbeam Route"
{
    Access = Internal;

    procedure GetKind(): Enum "Dockbeam Document Kind"
    begin
        exit("Dockbeam Document Kind"::ship);
    end;

    procedure ListHeaderIds(LocationCode: Code[10]) HeaderIds: List of [Guid]
    var
        ShipmentHeader: Record "Warehouse Shipment Header";
    begin
        ShipmentHeader.SetRange("Location Code", LocationCode);
        if ShipmentHeader.FindSet() then
            repeat
                HeaderIds.Add(ShipmentHeader.SystemId);
            until ShipmentHeader.Next() = 0;
    end;

    procedure ReadDocument(HeaderId: Guid; Isolation: IsolationLevel; Document: Codeunit "Dockbeam Document")
    var
        ShipmentHeader: Record "Warehouse Shipment Header";
        ShipmentLine: Record "Warehouse Shipment Line";
    begin
        ShipmentHeader.ReadIsolation := Isolation;
        if not ShipmentHeader.GetBySystemId(HeaderId) then
            exit;
        Document.SetNo(ShipmentHeader."No.");

        ShipmentLine.ReadIsolation := Isolation;
        ShipmentLine.SetRange("No.", ShipmentHeader."No.");
        ShipmentLine.SetRange("Location Code", Document.GetLocationCode());
        ShipmentLine.SetFilter("Qty. Outstanding", '>0');
        if not ShipmentLine.FindSet() then
            exit;
        Document.SetShipComplete(MustShipComplete(ShipmentLine));
        repeat
            AddLine(Document, ShipmentLine, Isolation);
        until ShipmentLine.Next() = 0;
    end;

    procedure PostEntries(Document: Codeunit "Dockbeam Document"; var TempEntry: Record "Dockbeam Entry" temporary; PostingDate: Date)
    var
        TempLine: Record "Dockbeam Line" temporary;
        PassNo: Integer;
    begin
        CheckPostingPolicy();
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

    /// <summary>Shipping advice applies per order, so it binds the whole shipment only if that has a single order.</summary>
    local procedure MustShipComplete(ShipmentLine: Record "Warehouse Shipment Line"): Boolean
    var
        OtherOrderShipmentLine: Record "Warehouse Shipment Line";
    begin
        if ShipmentLine."Shipping Advice" <> ShipmentLine."Shipping Advice"::Complete then
            exit(false);
        OtherOrderShipmentLine.SetRange("No.", ShipmentLine."No.");
        OtherOrderShipmentLine.SetFilter("Source No.", '<>%1', ShipmentLine."Source No.");
        exit(OtherOrderShipmentLine.IsEmpty());
    end;

    local procedure AddLine(Document: Codeunit "Dockbeam Document"; ShipmentLine: Record "Warehouse Shipment Line"; Isolation: IsolationLevel)
    var
        TempLine: Record "Dockbeam Line" temporary;
    begin
        TempLine.Id := Format(ShipmentLine."Line No.", 0, 9);
        TempLine."Line No." := ShipmentLine."Line No.";
        TempLine."Source No." := ShipmentLine."Source No.";
        TempLine."Due Date" := ShipmentLine."Shipment Date";
        TempLine.SetItem(ShipmentLine."Item No.", ShipmentLine."Variant Code", ShipmentLine.Description);
        TempLine.SetUnit(ShipmentLine."Unit of Measure Code", ShipmentLine."Qty. per Unit of Measure", ShipmentLine."Qty. Rounding Precision");
        TempLine."Bin Code" := ShipmentLine."Bin Code";
        TempLine."Expected Qty." := ShipmentLine."Qty. Outstanding";
        TempLine."Max. Qty." := ShipmentLine."Qty. Outstanding";
        if Document.GetLocation()."Require Pick" then
            TempLine."Max. Qty." := ShipmentLine."Qty. Picked" - ShipmentLine."Qty. Shipped";
        if TempLine."Max. Qty." <= 0 then
            TempLine."Unsupported Reason" := "Dockbeam Unsupported Reason"::needsWarehousePick;

        if (ShipmentLine."Source Document" = ShipmentLine."Source Document"::"Sales Order") and not ShipmentLine."Assemble to Order" then
            AddSalesOrderLine(Document, ShipmentLine, Isolation, TempLine)
        else begin
            TempLine."Unsupported Reason" := "Dockbeam Unsupported Reason"::unsupportedSource;
            Document.AddLine(TempLine);
        end;
    end;

    local procedure AddSalesOrderLine(Document: Codeunit "Dockbeam Document"; ShipmentLine: Record "Warehouse Shipment Line"; Isolation: IsolationLevel; var TempLine: Record "Dockbeam Line" temporary)
    var
        ReservationEntry: Record "Reservation Entry";
        SalesHeader: Record "Sales Header";
    begin
        SalesHeader.ReadIsolation := Isolation;
        if not SalesHeader.Get(SalesHeader."Document Type"::Order, ShipmentLine."Source No.") then
            exit;
        if SalesHeader.Status <> SalesHeader.Status::Released then
            exit;

        TempLine."Partner Name" := SalesHeader."Sell-to Customer Name";
        ReservationEntry.SetSourceFilter(
            ShipmentLine."Source Type", ShipmentLine."Source Subtype", ShipmentLine."Source No.", ShipmentLine."Source Line No.", true);
        Document.AddOrderLine(TempLine, ReservationEntry);
    end;

    /// <summary>The other policy posts each order with a conditional Codeunit.Run, which commits and hides errors.</summary>
    local procedure CheckPostingPolicy()
    var
        WarehouseSetup: Record "Warehouse Setup";
    begin
        WarehouseSetup.Get();
        WarehouseSetup.TestField(
            "Shipment Posting Policy", WarehouseSetup."Shipment Posting Policy"::"Stop and show the first posting error");
    end;

    local procedure SetPostingDate(ShipmentNo: Code[20]; PostingDate: Date)
    var
        ShipmentHeader: Record "Warehouse Shipment Header";
    begin
        ShipmentHeader.Get(ShipmentNo);
        ShipmentHeader.Validate("Posting Date", PostingDate);
        ShipmentHeader.Modify();
    end;

    local procedure ClearQtyToShip(ShipmentNo: Code[20])
    var
        ShipmentLine: Record "Warehouse Shipment Line";
    begin
        ShipmentLine.SetRange("No.", ShipmentNo);
        ShipmentLine.DeleteQtyToHandle(ShipmentLine);
    end;

    local procedure PrepareLine(ShipmentNo: Code[20]; LineNo: Integer; var TempEntry: Record "Dockbeam Entry" temporary)
    var
        SalesLine: Record "Sales Line";
        ShipmentLine: Record "Warehouse Shipment Line";
        OrderTracking: Codeunit "Dockbeam Order Tracking";
    begin
        ShipmentLine.Get(ShipmentNo, LineNo);
        SetBin(ShipmentLine, TempEntry."Bin Code");
        ShipmentLine.Validate("Qty. to Ship", TempEntry.SumQuantity());
        ShipmentLine.Modify();

        SalesLine.Get(SalesLine."Document Type"::Order, ShipmentLine."Source No.", ShipmentLine."Source Line No.");
        OrderTracking.TrackSalesLine(SalesLine, ShipmentLine."Qty. to Ship (Base)", TempEntry);
    end;

    local procedure SetBin(var ShipmentLine: Record "Warehouse Shipment Line"; BinCode: Code[20])
    begin
        if ShipmentLine."Bin Code" = BinCode then
            exit;
        // Validation requires an open shipment and a bin in the line's zone. It sets the zone from the bin.
        ShipmentLine.SuspendStatusCheck(true);
        ShipmentLine."Zone Code" := '';
        ShipmentLine.Validate("Bin Code", BinCode);
        ShipmentLine.Modify();
    end;

    local procedure PostShipment(ShipmentNo: Code[20]; IsLastPass: Boolean)
    var
        ShipmentLine: Record "Warehouse Shipment Line";
        WhsePostShipment: Codeunit "Whse.-Post Shipment";
        ShipAdviceDeferral: Codeunit "Dockbeam Ship. Advice Deferral";
    begin
        // The subscription ends when the local variable goes out of scope.
        if not IsLastPass then
            BindSubscription(ShipAdviceDeferral);

        ShipmentLine.SetRange("No.", ShipmentNo);
        ShipmentLine.FindFirst();
        WhsePostShipment.SetPostingSettings(false);
        WhsePostShipment.SetPrint(false);
        WhsePostShipment.SetSuppressCommit(true);
        WhsePostShipment.Run(ShipmentLine);
    end;

    /// <summary>The remainder of a line is still to be taken from its planned bin. Completed lines no longer exist.</summary>
    local procedure RestoreBins(Document: Codeunit "Dockbeam Document")
    var
        ShipmentLine: Record "Warehouse Shipment Line";
        TempLine: Record "Dockbeam Line" temporary;
    begin
        Document.FindLines(TempLine);
        repeat
            if ShipmentLine.Get(Document.GetNo(), TempLine."Line No.") then
                SetBin(ShipmentLine, TempLine."Bin Code");
        until TempLine.Next() = 0;
    end;
}
