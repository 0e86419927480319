namespace Dockbeam.Warehouse;

using Microsoft.Inventory.Item;
using Microsoft.Inventory.Ledger;
using Microsoft.Inventory.Tracking;

/// <summary>Derives a line's tracking flags and unsupported reason from its item and location.</summary>
codeunit 73404 "Dockbeam Line Rules"
{
    Access = Internal;

    /// <summary>A reason found here overrides the one that the route has set.</summary>
    procedure ApplyRules(Document: Codeunit "Dockbeam Document"; Item: Record Item; var TempLine: Record "Dockbeam Line" temporary)
    var
        LocationReader: Codeunit "Dockbeam Location Reader";
    begin
        if Item."Item Tracking Code" <> '' then
            ApplyTrackingRules(Document, Item, TempLine);
        if IsItemBlocked(Item, TempLine."Variant Code", Document.GetKind()) then
            TempLine."Unsupported Reason" := "Dockbeam Unsupported Reason"::itemBlocked;
        if not LocationReader.IsKindSupported(Document.GetLocation(), Document.GetKind()) then
            TempLine."Unsupported Reason" := "Dockbeam Unsupported Reason"::locationSetup;
    end;

    local procedure ApplyTrackingRules(Document: Codeunit "Dockbeam Document"; Item: Record Item; var TempLine: Record "Dockbeam Line" temporary)
    var
        ItemTrackingCode: Record "Item Tracking Code";
        TempItemTrackingSetup: Record "Item Tracking Setup" temporary;
        TempAssignedLot: Record "Dockbeam Lot Quantity" temporary;
        ItemTrackingManagement: Codeunit "Item Tracking Management";
    begin
        ItemTrackingCode.Get(Item."Item Tracking Code");
        ItemTrackingManagement.GetItemTrackingSetup(
            ItemTrackingCode, GetEntryType(Document.GetKind()), Document.IsInbound(), TempItemTrackingSetup);
        if TempItemTrackingSetup."Serial No. Required" then
            TempLine."Unsupported Reason" := "Dockbeam Unsupported Reason"::serialTracked;

        // A pick line accepts only the tracking that the warehouse keeps.
        if Document.GetKind() = "Dockbeam Document Kind"::prodPick then
            if not ItemTrackingManagement.GetWhseItemTrkgSetup(Item."No.", TempItemTrackingSetup) then
                exit;

        // Once an optional lot is on the line, posting requires the tracked quantity to match the posted one.
        TempLine."Lot Tracked" :=
            TempItemTrackingSetup."Lot No. Required" or Document.FindAssignedLots(TempLine.Id, TempAssignedLot);
        TempLine."Package Tracked" := TempItemTrackingSetup."Package No. Required";
        TempLine."Expiry Tracked" :=
            ItemTrackingCode."Use Expiration Dates" and (TempLine."Lot Tracked" or TempLine."Package Tracked");
    end;

    local procedure GetEntryType(Kind: Enum "Dockbeam Document Kind"): Enum "Item Ledger Entry Type"
    begin
        case Kind of
            Kind::receive:
                exit(Enum::"Item Ledger Entry Type"::Purchase);
            Kind::prodPick, Kind::consumption:
                exit(Enum::"Item Ledger Entry Type"::Consumption);
            Kind::output:
                exit(Enum::"Item Ledger Entry Type"::Output);
            Kind::ship:
                exit(Enum::"Item Ledger Entry Type"::Sale);
        end;
    end;

    local procedure IsItemBlocked(Item: Record Item; VariantCode: Code[10]; Kind: Enum "Dockbeam Document Kind"): Boolean
    var
        ItemVariant: Record "Item Variant";
        IsOutput: Boolean;
    begin
        IsOutput := Kind = Kind::output;
        if Item.Blocked or (IsOutput and (Item."Production Blocked" = Item."Production Blocked"::Output)) then
            exit(true);
        if VariantCode = '' then
            exit(false);
        if not ItemVariant.Get(Item."No.", VariantCode) then
            exit(false);
        exit(ItemVariant.Blocked or (IsOutput and (ItemVariant."Production Blocked" = ItemVariant."Production Blocked"::Output)));
    end;
}
