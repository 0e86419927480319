namespace Dockbeam.Warehouse;

using Microsoft.Inventory.Ledger;
using Microsoft.Inventory.Posting;
using Microsoft.Warehouse.Activity;
using Microsoft.Warehouse.Activity.History;

/// <summary>While bound, stores the document numbers and items that Business Central's routines post.</summary>
codeunit 73413 "Dockbeam Posting Recorder"
{
    Access = Internal;
    EventSubscriberInstance = Manual;

    var
        PostingId: Guid;

    procedure SetPostingId(NewPostingId: Guid)
    begin
        PostingId := NewPostingId;
    end;

    [EventSubscriber(ObjectType::Codeunit, Codeunit::"Item Jnl.-Post Line", OnAfterInsertItemLedgEntry, '', false, false)]
    local procedure RecordItemLedgerEntry(var ItemLedgerEntry: Record "Item Ledger Entry")
    begin
        AddPostedItem(ItemLedgerEntry."Document No.", ItemLedgerEntry."Item No.");
    end;

    [EventSubscriber(ObjectType::Codeunit, Codeunit::"Whse.-Activity-Register", OnAfterRegisteredWhseActivLineInsert, '', false, false)]
    local procedure RecordRegisteredPickLine(var RegisteredWhseActivityLine: Record "Registered Whse. Activity Line")
    begin
        AddPostedItem(RegisteredWhseActivityLine."No.", RegisteredWhseActivityLine."Item No.");
    end;

    local procedure AddPostedItem(PostedDocumentNo: Code[20]; ItemNo: Code[20])
    var
        PostedItem: Record "Dockbeam Posted Item";
    begin
        if PostedItem.Get(PostingId, PostedDocumentNo, ItemNo) then
            exit;
        PostedItem."Posting Id" := PostingId;
        PostedItem."Posted Document No." := PostedDocumentNo;
        PostedItem."Item No." := ItemNo;
        PostedItem.Insert();
    end;
}
