namespace Dockbeam.Warehouse;

using Microsoft.Manufacturing.Document;
using Microsoft.Warehouse.Activity;
using Microsoft.Warehouse.Journal;

/// <summary>Registers the production component lines of a warehouse pick.</summary>
codeunit 73424 "Dockbeam Pick Route" implements "Dockbeam Route"
{
    Access = Internal;

    var
        PickAllocator: Codeunit "Dockbeam Pick Allocator";
        LineIdTok: Label '%1/%2/%3/%4/%5', Locked = true;

    procedure GetKind(): Enum "Dockbeam Document Kind"
    begin
        exit("Dockbeam Document Kind"::prodPick);
    end;

    procedure ListHeaderIds(LocationCode: Code[10]) HeaderIds: List of [Guid]
    var
        PickHeader: Record "Warehouse Activity Header";
    begin
        PickHeader.SetRange(Type, PickHeader.Type::Pick);
        PickHeader.SetRange("Location Code", LocationCode);
        if PickHeader.FindSet() then
            repeat
                HeaderIds.Add(PickHeader.SystemId);
            until PickHeader.Next() = 0;
    end;

    procedure ReadDocument(HeaderId: Guid; Isolation: IsolationLevel; Document: Codeunit "Dockbeam Document")
    var
        PickHeader: Record "Warehouse Activity Header";
        TakeLine: Record "Warehouse Activity Line";
        TempLine: Record "Dockbeam Line" temporary;
    begin
        PickHeader.ReadIsolation := Isolation;
        PickHeader.SetRange(SystemId, HeaderId);
        PickHeader.SetRange(Type, PickHeader.Type::Pick);
        if not PickHeader.FindFirst() then
            exit;
        Document.SetNo(PickHeader."No.");

        TakeLine.ReadIsolation := Isolation;
        TakeLine.SetRange("Activity Type", PickHeader.Type);
        TakeLine.SetRange("No.", PickHeader."No.");
        TakeLine.SetRange("Location Code", Document.GetLocationCode());
        TakeLine.SetRange("Source Type", Database::"Prod. Order Component");
        // At a location without bins, the action type is blank and there are no Place lines.
        TakeLine.SetFilter("Action Type", '<>%1', TakeLine."Action Type"::Place);
        TakeLine.SetRange("Breakbulk No.", 0);
        TakeLine.SetFilter("Qty. Outstanding", '>0');
        if TakeLine.FindSet() then
            repeat
                MergeTakeLine(Document, TakeLine, TempLine);
            until TakeLine.Next() = 0;

        TempLine.SetCurrentKey("Sequence No.");
        if TempLine.FindSet() then
            repeat
                AddLine(Document, TempLine);
            until TempLine.Next() = 0;
    end;

    procedure PostEntries(Document: Codeunit "Dockbeam Document"; var TempEntry: Record "Dockbeam Entry" temporary; PostingDate: Date)
    var
        PickLine: Record "Warehouse Activity Line";
        TempLine: Record "Dockbeam Line" temporary;
    begin
        PickLine.SetRange("Activity Type", PickLine."Activity Type"::Pick);
        PickLine.SetRange("No.", Document.GetNo());
        PickLine.DeleteQtyToHandle(PickLine);

        Document.FindLines(TempLine);
        repeat
            if TempEntry.FindLineEntries(TempLine.Id) then
                repeat
                    PickAllocator.AllocateEntry(Document, TempLine, TempEntry);
                until TempEntry.Next() = 0;
        until TempLine.Next() = 0;

        PickLine.FindFirst();
        RegisterPick(PickLine, PostingDate);
    end;

    /// <summary>Splitting renumbers a pick's lines, so Take lines are merged and identified by component, bin and unit.</summary>
    local procedure MergeTakeLine(Document: Codeunit "Dockbeam Document"; TakeLine: Record "Warehouse Activity Line"; var TempLine: Record "Dockbeam Line" temporary)
    var
        LineId: Text[100];
    begin
        LineId := StrSubstNo(
            LineIdTok, TakeLine."Source No.", TakeLine."Source Line No.", TakeLine."Source Subline No.",
            TakeLine."Bin Code", TakeLine."Unit of Measure Code");
        if not TempLine.Get(LineId) then begin
            TempLine.Init();
            TempLine.Id := LineId;
            TempLine."Sequence No." := TakeLine."Line No.";
            TempLine."Line No." := TakeLine."Line No.";
            TempLine."Source No." := TakeLine."Source No.";
            TempLine."Prod. Order Line No." := TakeLine."Source Line No.";
            TempLine."Component Line No." := TakeLine."Source Subline No.";
            TempLine."Due Date" := TakeLine."Due Date";
            TempLine.SetItem(TakeLine."Item No.", TakeLine."Variant Code", TakeLine.Description);
            TempLine.SetUnit(TakeLine."Unit of Measure Code", TakeLine."Qty. per Unit of Measure", TakeLine."Qty. Rounding Precision");
            TempLine."Bin Code" := TakeLine."Bin Code";
            TempLine.Insert();
        end;
        TempLine."Expected Qty." += TakeLine."Qty. Outstanding";
        TempLine."Max. Qty." := TempLine."Expected Qty.";
        TempLine.Modify();

        if TakeLine."Lot No." <> '' then
            Document.AddAssignedLot(LineId, TakeLine."Lot No.", TakeLine."Qty. Outstanding");
    end;

    local procedure AddLine(Document: Codeunit "Dockbeam Document"; TempLine: Record "Dockbeam Line" temporary)
    var
        PickLine: Record "Warehouse Activity Line";
        ProdOrderLine: Record "Prod. Order Line";
    begin
        if ProdOrderLine.Get(ProdOrderLine.Status::Released, TempLine."Source No.", TempLine."Prod. Order Line No.") then
            TempLine."Partner Name" := ProdOrderLine.Description;

        PickLine.ReadIsolation := IsolationLevel::ReadCommitted;
        PickAllocator.SetComponentFilters(PickLine, Document.GetNo(), TempLine);
        if PickLine.FindSet() then
            repeat
                if (PickLine."Action Type" = PickLine."Action Type"::Place) and (PickLine."Breakbulk No." = 0) then
                    TempLine."To Bin Code" := PickLine."Bin Code";
                // A directed pick can convert between units (breakbulk), for which the handheld has no step.
                if PickLine."Unit of Measure Code" <> TempLine."Unit of Measure Code" then
                    TempLine."Unsupported Reason" := "Dockbeam Unsupported Reason"::locationSetup;
            until PickLine.Next() = 0;
        Document.AddLine(TempLine);
    end;

    local procedure RegisterPick(var PickLine: Record "Warehouse Activity Line"; PostingDate: Date)
    var
        WhseActivityRegister: Codeunit "Whse.-Activity-Register";
        WMSManagement: Codeunit "WMS Management";
        OriginalWorkDate: Date;
    begin
        // The register codeunit leaves this check to its caller.
        WMSManagement.CheckBalanceQtyToHandle(PickLine);

        // A pick has no posting date: it is registered on the work date, which is in UTC in an API session.
        OriginalWorkDate := WorkDate();
        WorkDate(PostingDate);
        WhseActivityRegister.ShowHideDialog(true);
        WhseActivityRegister.SetSuppressCommit(true);
        WhseActivityRegister.Run(PickLine);
        WorkDate(OriginalWorkDate);
    end;
}
