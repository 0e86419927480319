namespace Dockbeam.Warehouse;

using Microsoft.Inventory.Journal;
using Microsoft.Inventory.Tracking;
using Microsoft.Manufacturing.Document;
using Microsoft.Manufacturing.WorkCenter;

/// <summary>Posts the output of a released production order's lines. It does not finish the order.</summary>
codeunit 73426 "Dockbeam Output Route" implements "Dockbeam Route"
{
    Access = Internal;

    var
        ProductionOrders: Codeunit "Dockbeam Production Orders";

    procedure GetKind(): Enum "Dockbeam Document Kind"
    begin
        exit("Dockbeam Document Kind"::output);
    end;

    procedure ListHeaderIds(LocationCode: Code[10]): List of [Guid]
    begin
        exit(ProductionOrders.ListHeaderIds());
    end;

    procedure ReadDocument(HeaderId: Guid; Isolation: IsolationLevel; Document: Codeunit "Dockbeam Document")
    var
        ProdOrderLine: Record "Prod. Order Line";
    begin
        if not ProductionOrders.ReadHeader(HeaderId, Isolation, Document) then
            exit;

        ProdOrderLine.ReadIsolation := Isolation;
        ProdOrderLine.SetRange(Status, ProdOrderLine.Status::Released);
        ProdOrderLine.SetRange("Prod. Order No.", Document.GetNo());
        ProdOrderLine.SetRange("Location Code", Document.GetLocationCode());
        ProdOrderLine.SetFilter("Remaining Quantity", '>0');
        if ProdOrderLine.FindSet() then
            repeat
                AddLine(Document, ProdOrderLine);
            until ProdOrderLine.Next() = 0;
    end;

    procedure PostEntries(Document: Codeunit "Dockbeam Document"; var TempEntry: Record "Dockbeam Entry" temporary; PostingDate: Date)
    var
        TempLine: Record "Dockbeam Line" temporary;
        ProductionJournal: Codeunit "Dockbeam Production Journal";
    begin
        ProductionJournal.CreateJournal(Enum::"Item Journal Template Type"::Output);
        Document.FindLines(TempLine);
        repeat
            if TempEntry.FindLineEntries(TempLine.Id) then
                repeat
                    AddJournalLine(ProductionJournal, TempLine, TempEntry, PostingDate);
                until TempEntry.Next() = 0;
        until TempLine.Next() = 0;
        ProductionJournal.PostAndDeleteJournal();
    end;

    local procedure AddLine(Document: Codeunit "Dockbeam Document"; ProdOrderLine: Record "Prod. Order Line")
    var
        ReservationEntry: Record "Reservation Entry";
        TempLine: Record "Dockbeam Line" temporary;
    begin
        TempLine.Id := Format(ProdOrderLine."Line No.", 0, 9);
        TempLine."Line No." := ProdOrderLine."Line No.";
        TempLine."Source No." := ProdOrderLine."Prod. Order No.";
        TempLine."Prod. Order Line No." := ProdOrderLine."Line No.";
        TempLine."Partner Name" := ProdOrderLine.Description;
        TempLine."Due Date" := ProdOrderLine."Due Date";
        TempLine.SetItem(ProdOrderLine."Item No.", ProdOrderLine."Variant Code", ProdOrderLine.Description);
        TempLine.SetUnit(ProdOrderLine."Unit of Measure Code", ProdOrderLine."Qty. per Unit of Measure", ProdOrderLine."Qty. Rounding Precision");
        TempLine."Bin Code" := ProdOrderLine."Bin Code";
        TempLine."Expected Qty." := ProdOrderLine."Remaining Quantity";
        TempLine."Is Uncapped" := true;
        if IsLastOperationClosed(ProdOrderLine) then
            TempLine."Unsupported Reason" := "Dockbeam Unsupported Reason"::operationClosed;
        ProdOrderLine.SetReservationFilters(ReservationEntry);
        Document.AddOrderLine(TempLine, ReservationEntry);
    end;

    /// <summary>Output on a finished operation calls Confirm, and a subcontracted operation refuses it.</summary>
    local procedure IsLastOperationClosed(ProdOrderLine: Record "Prod. Order Line"): Boolean
    var
        ProdOrderRoutingLine: Record "Prod. Order Routing Line";
        WorkCenter: Record "Work Center";
    begin
        if not FindLastOperation(ProdOrderLine, ProdOrderRoutingLine) then
            exit(false);
        if ProdOrderRoutingLine."Routing Status" = ProdOrderRoutingLine."Routing Status"::Finished then
            exit(true);
        if ProdOrderRoutingLine.Type <> ProdOrderRoutingLine.Type::"Work Center" then
            exit(false);
        if not WorkCenter.Get(ProdOrderRoutingLine."No.") then
            exit(false);
        exit(WorkCenter."Subcontractor No." <> '');
    end;

    local procedure FindLastOperation(ProdOrderLine: Record "Prod. Order Line"; var ProdOrderRoutingLine: Record "Prod. Order Routing Line"): Boolean
    begin
        ProdOrderRoutingLine.SetRange(Status, ProdOrderLine.Status);
        ProdOrderRoutingLine.SetRange("Prod. Order No.", ProdOrderLine."Prod. Order No.");
        ProdOrderRoutingLine.SetRange("Routing Reference No.", ProdOrderLine."Routing Reference No.");
        ProdOrderRoutingLine.SetRange("Routing No.", ProdOrderLine."Routing No.");
        ProdOrderRoutingLine.SetRange("Next Operation No.", '');
        exit(ProdOrderRoutingLine.FindLast());
    end;

    local procedure AddJournalLine(ProductionJournal: Codeunit "Dockbeam Production Journal"; TempLine: Record "Dockbeam Line" temporary; TempEntry: Record "Dockbeam Entry" temporary; PostingDate: Date)
    var
        ItemJournalLine: Record "Item Journal Line";
        ProdOrderLine: Record "Prod. Order Line";
        ProdOrderRoutingLine: Record "Prod. Order Routing Line";
    begin
        ProductionJournal.InitLine(ItemJournalLine, ItemJournalLine."Entry Type"::Output, TempLine, PostingDate);
        // This also sets the order line's variant, unit of measure, location and routing.
        ItemJournalLine.Validate("Item No.", TempLine."Item No.");
        // Only the last operation's output creates stock. A line without a routing posts with no operation.
        ProdOrderLine.Get(ProdOrderLine.Status::Released, TempLine."Source No.", TempLine."Prod. Order Line No.");
        if FindLastOperation(ProdOrderLine, ProdOrderRoutingLine) then
            ItemJournalLine.Validate("Operation No.", ProdOrderRoutingLine."Operation No.");
        ItemJournalLine.Validate("Output Quantity", TempEntry.Quantity);
        ProductionJournal.InsertLine(ItemJournalLine, TempLine, TempEntry);
    end;
}
