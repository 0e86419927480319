namespace Dockbeam.Warehouse;

using Microsoft.Inventory.Journal;
using Microsoft.Inventory.Location;
using Microsoft.Inventory.Tracking;
using Microsoft.Manufacturing.Document;
using System.Environment.Configuration;

/// <summary>Posts the consumption of a released production order's manually flushed components.</summary>
codeunit 73425 "Dockbeam Consumption Route" implements "Dockbeam Route"
{
    Access = Internal;

    var
        ProductionOrders: Codeunit "Dockbeam Production Orders";
        LineIdTok: Label '%1/%2', Locked = true;
        BaseApplicationIdTok: Label '437dbf0e-84ff-417a-965d-ed2bb9650972', Locked = true;
        ManualWithoutPickFeatureTok: Label 'Manufacturing_FlushingMethod_ActivateManualWoPick', Locked = true, MaxLength = 50;

    procedure GetKind(): Enum "Dockbeam Document Kind"
    begin
        exit("Dockbeam Document Kind"::consumption);
    end;

    procedure ListHeaderIds(LocationCode: Code[10]): List of [Guid]
    begin
        exit(ProductionOrders.ListHeaderIds());
    end;

    procedure ReadDocument(HeaderId: Guid; Isolation: IsolationLevel; Document: Codeunit "Dockbeam Document")
    var
        Component: Record "Prod. Order Component";
    begin
        if not ProductionOrders.ReadHeader(HeaderId, Isolation, Document) then
            exit;

        Component.ReadIsolation := Isolation;
        Component.SetRange(Status, Component.Status::Released);
        Component.SetRange("Prod. Order No.", Document.GetNo());
        Component.SetRange("Location Code", Document.GetLocationCode());
        Component.SetFilter("Remaining Quantity", '>0');
        // Business Central consumes components with any other flushing method by itself.
#pragma warning disable AL0432 // Versions 26 to 28 mark Manual as obsolete only to announce its changed meaning.
        Component.SetFilter(
            "Flushing Method", '%1|%2', Component."Flushing Method"::Manual, Component."Flushing Method"::"Pick + Manual");
#pragma warning restore AL0432
        if Component.FindSet() then
            repeat
                AddLine(Document, Component);
            until Component.Next() = 0;
    end;

    procedure PostEntries(Document: Codeunit "Dockbeam Document"; var TempEntry: Record "Dockbeam Entry" temporary; PostingDate: Date)
    var
        TempLine: Record "Dockbeam Line" temporary;
        ProductionJournal: Codeunit "Dockbeam Production Journal";
    begin
        ProductionJournal.CreateJournal(Enum::"Item Journal Template Type"::Consumption);
        Document.FindLines(TempLine);
        repeat
            if TempEntry.FindLineEntries(TempLine.Id) then
                repeat
                    AddJournalLine(ProductionJournal, TempLine, TempEntry, PostingDate);
                until TempEntry.Next() = 0;
        until TempLine.Next() = 0;
        ProductionJournal.PostAndDeleteJournal();
    end;

    local procedure AddLine(Document: Codeunit "Dockbeam Document"; Component: Record "Prod. Order Component")
    var
        ProdOrderLine: Record "Prod. Order Line";
        ReservationEntry: Record "Reservation Entry";
        TempLine: Record "Dockbeam Line" temporary;
    begin
        TempLine.Id := StrSubstNo(LineIdTok, Component."Prod. Order Line No.", Component."Line No.");
        TempLine."Line No." := Component."Line No.";
        TempLine."Source No." := Component."Prod. Order No.";
        TempLine."Prod. Order Line No." := Component."Prod. Order Line No.";
        TempLine."Component Line No." := Component."Line No.";
        if ProdOrderLine.Get(Component.Status, Component."Prod. Order No.", Component."Prod. Order Line No.") then
            TempLine."Partner Name" := ProdOrderLine.Description;
        TempLine."Due Date" := Component."Due Date";
        TempLine.SetItem(Component."Item No.", Component."Variant Code", Component.Description);
        TempLine.SetUnit(Component."Unit of Measure Code", Component."Qty. per Unit of Measure", Component."Qty. Rounding Precision");
        TempLine."Bin Code" := Component."Bin Code";
        TempLine."Expected Qty." := Component."Remaining Quantity";
        if IsPickMandatory(Document.GetLocation(), Component) then
            TempLine."Max. Qty." := GetUnconsumedPickedQty(Component)
        else
            TempLine."Is Uncapped" := true;
        Component.SetReservationFilters(ReservationEntry);
        Document.AddOrderLine(TempLine, ReservationEntry);
    end;

    local procedure IsPickMandatory(Location: Record Location; Component: Record "Prod. Order Component"): Boolean
    var
        FeatureManagementFacade: Codeunit "Feature Management Facade";
        BaseApplicationInfo: ModuleInfo;
    begin
        if Location."Prod. Consump. Whse. Handling" <> Location."Prod. Consump. Whse. Handling"::"Warehouse Pick (mandatory)" then
            exit(false);
        if Component."Flushing Method" = Component."Flushing Method"::"Pick + Manual" then
            exit(true);

        // Before version 29, Manual components are picked too unless a feature key is enabled.
        NavApp.GetModuleInfo(BaseApplicationIdTok, BaseApplicationInfo);
        if BaseApplicationInfo.AppVersion().Major() >= 29 then
            exit(false);
        exit(not FeatureManagementFacade.IsEnabled(ManualWithoutPickFeatureTok, false));
    end;

    /// <summary>The output of a lower-level line of the same order counts as picked.</summary>
    local procedure GetUnconsumedPickedQty(Component: Record "Prod. Order Component"): Decimal
    var
        ProdOrderWarehouseMgt: Codeunit "Prod. Order Warehouse Mgt.";
        ConsumedQty: Decimal;
    begin
        ConsumedQty := Component."Expected Quantity" - Component."Remaining Quantity";
        exit(Component."Qty. Picked" + ProdOrderWarehouseMgt.CalcNextLevelProdOutput(Component) - ConsumedQty);
    end;

    local procedure AddJournalLine(ProductionJournal: Codeunit "Dockbeam Production Journal"; TempLine: Record "Dockbeam Line" temporary; TempEntry: Record "Dockbeam Entry" temporary; PostingDate: Date)
    var
        ItemJournalLine: Record "Item Journal Line";
    begin
        ProductionJournal.InitLine(ItemJournalLine, ItemJournalLine."Entry Type"::Consumption, TempLine, PostingDate);
        // This also sets the component's item, variant, unit of measure and location.
        ItemJournalLine.Validate("Prod. Order Comp. Line No.", TempLine."Component Line No.");
        ItemJournalLine.Validate(Quantity, TempEntry.Quantity);
        ProductionJournal.InsertLine(ItemJournalLine, TempLine, TempEntry);
    end;
}
