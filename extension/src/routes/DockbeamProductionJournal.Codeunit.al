namespace Dockbeam.Warehouse;

using Microsoft.Inventory.Journal;
using Microsoft.Inventory.Ledger;
using Microsoft.Inventory.Posting;
using Microsoft.Inventory.Tracking;
using Microsoft.Warehouse.Structure;

/// <summary>
/// Posts consumption or output through a journal template and batch that exist only within the transaction, so that
/// users never see them and their own journal lines are never posted.
/// </summary>
codeunit 73418 "Dockbeam Production Journal"
{
    Access = Internal;

    var
        ItemJournalBatch: Record "Item Journal Batch";
        ItemJournalTemplate: Record "Item Journal Template";
        LastLineNo: Integer;
        JournalNameTok: Label 'DOCKBEAM', Locked = true, MaxLength = 10;

    procedure CreateJournal(TemplateType: Enum "Item Journal Template Type")
    begin
        ItemJournalTemplate.Init();
        ItemJournalTemplate.Name := JournalNameTok;
        ItemJournalTemplate.Validate(Type, TemplateType);
        ItemJournalTemplate.Insert();
        ItemJournalBatch.Init();
        ItemJournalBatch."Journal Template Name" := ItemJournalTemplate.Name;
        ItemJournalBatch.Name := JournalNameTok;
        ItemJournalBatch.Insert();
    end;

    /// <summary>Sets the fields up to the order line. The caller sets the item and quantity, then calls InsertLine.</summary>
    procedure InitLine(var ItemJournalLine: Record "Item Journal Line"; EntryType: Enum "Item Ledger Entry Type"; TempLine: Record "Dockbeam Line" temporary; PostingDate: Date)
    begin
        LastLineNo += 10000;
        ItemJournalLine."Journal Template Name" := ItemJournalTemplate.Name;
        ItemJournalLine."Journal Batch Name" := ItemJournalBatch.Name;
        ItemJournalLine."Line No." := LastLineNo;
        ItemJournalLine."Source Code" := ItemJournalTemplate."Source Code";
        ItemJournalLine."Document No." := TempLine."Source No.";
        ItemJournalLine.Validate("Posting Date", PostingDate);
        ItemJournalLine.Validate("Entry Type", EntryType);
        ItemJournalLine.Validate("Order Type", ItemJournalLine."Order Type"::Production);
        ItemJournalLine.Validate("Order No.", TempLine."Source No.");
        ItemJournalLine.Validate("Order Line No.", TempLine."Prod. Order Line No.");
    end;

    /// <summary>Inserts the line with the entry's bin and tracking.</summary>
    procedure InsertLine(var ItemJournalLine: Record "Item Journal Line"; TempLine: Record "Dockbeam Line" temporary; TempEntry: Record "Dockbeam Entry" temporary)
    var
        WhseIntegrationManagement: Codeunit "Whse. Integration Management";
    begin
        // Business Central derives these fields from the order. They must be what the operator scanned against.
        ItemJournalLine.TestField("Item No.", TempLine."Item No.");
        ItemJournalLine.TestField("Variant Code", TempLine."Variant Code");
        ItemJournalLine.TestField("Unit of Measure Code", TempLine."Unit of Measure Code");

        // Validating a bin other than the component's calls Confirm, which fails in an API session.
        ItemJournalLine."Bin Code" := TempEntry."Bin Code";
        if ItemJournalLine."Bin Code" <> '' then
            WhseIntegrationManagement.CheckBinTypeAndCode(
                Database::"Item Journal Line", ItemJournalLine.FieldCaption("Bin Code"), ItemJournalLine."Location Code",
                ItemJournalLine."Bin Code", ItemJournalLine."Entry Type".AsInteger());
        ItemJournalLine.Insert();
        if TempEntry.HasTracking() then
            AddTracking(ItemJournalLine, TempEntry);
    end;

    procedure PostAndDeleteJournal()
    var
        ItemJournalLine: Record "Item Journal Line";
        ItemJnlPostBatch: Codeunit "Item Jnl.-Post Batch";
    begin
        ItemJournalLine.SetRange("Journal Template Name", ItemJournalTemplate.Name);
        ItemJournalLine.SetRange("Journal Batch Name", ItemJournalBatch.Name);
        ItemJournalLine.FindFirst();
        ItemJnlPostBatch.SetSuppressCommit(true);
        ItemJnlPostBatch.Run(ItemJournalLine);
        ItemJournalBatch.Delete();
        ItemJournalTemplate.Delete();
    end;

    /// <summary>Posting clears the journal line's own tracking fields, so the tracking is a reservation entry.</summary>
    local procedure AddTracking(ItemJournalLine: Record "Item Journal Line"; TempEntry: Record "Dockbeam Entry" temporary)
    var
        TrackingReservationEntry: Record "Reservation Entry";
        CreateReservEntry: Codeunit "Create Reserv. Entry";
    begin
        TrackingReservationEntry."Lot No." := TempEntry."Lot No.";
        TrackingReservationEntry."Package No." := TempEntry."Package No.";
        CreateReservEntry.SetDates(0D, TempEntry."Expiration Date");
        CreateReservEntry.CreateReservEntryFor(
            Database::"Item Journal Line", ItemJournalLine."Entry Type".AsInteger(), ItemJournalLine."Journal Template Name",
            ItemJournalLine."Journal Batch Name", 0, ItemJournalLine."Line No.", ItemJournalLine."Qty. per Unit of Measure",
            ItemJournalLine.Quantity, ItemJournalLine."Quantity (Base)", TrackingReservationEntry);
        CreateReservEntry.CreateEntry(
            ItemJournalLine."Item No.", ItemJournalLine."Variant Code", ItemJournalLine."Location Code",
            ItemJournalLine.Description, ItemJournalLine."Posting Date", ItemJournalLine."Posting Date", 0,
            TrackingReservationEntry."Reservation Status"::Prospect);
    end;
}
