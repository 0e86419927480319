namespace Dockbeam.Warehouse;

using Microsoft.Inventory.Item;
using Microsoft.Inventory.Item.Catalog;
using Microsoft.Inventory.Journal;
using Microsoft.Inventory.Ledger;
using Microsoft.Inventory.Location;
using Microsoft.Inventory.Tracking;
using Microsoft.Manufacturing.Document;
using Microsoft.Manufacturing.WorkCenter;
using Microsoft.Purchases.Document;
using Microsoft.Sales.Document;
using Microsoft.Warehouse.Activity;
using Microsoft.Warehouse.Document;
using Microsoft.Warehouse.Ledger;
using Microsoft.Warehouse.Setup;
using Microsoft.Warehouse.Structure;
using Microsoft.Warehouse.Tracking;

/// <summary>Checks the permissions and company settings that postings depend on.</summary>
codeunit 73409 "Dockbeam Setup Checker"
{
    Access = Internal;

    procedure LoadStatus(var TempSetupStatus: Record "Dockbeam Setup Status" temporary)
    var
        ExtensionInfo: ModuleInfo;
    begin
        NavApp.GetCurrentModuleInfo(ExtensionInfo);
        TempSetupStatus."Contract Version" := 1;
        TempSetupStatus."Extension Version" := Format(ExtensionInfo.AppVersion());
        TempSetupStatus."Missing Permissions" :=
            CopyStr(ListMissingPermissions(), 1, MaxStrLen(TempSetupStatus."Missing Permissions"));
        TempSetupStatus."Posting Policy OK" := IsPostingPolicyOk();
        TempSetupStatus."Has Over-Receipt Code" := HasOverReceiptCode();
        TempSetupStatus.Insert();
    end;

    local procedure IsPostingPolicyOk(): Boolean
    var
        Location: Record Location;
        WarehouseSetup: Record "Warehouse Setup";
        HidesReceiptErrors: Boolean;
        HidesShipmentErrors: Boolean;
    begin
        WarehouseSetup.Get();
        HidesReceiptErrors :=
            WarehouseSetup."Receipt Posting Policy" = WarehouseSetup."Receipt Posting Policy"::"Posting errors are not processed";
        HidesShipmentErrors :=
            WarehouseSetup."Shipment Posting Policy" = WarehouseSetup."Shipment Posting Policy"::"Posting errors are not processed";
        if Location.FindSet() then
            repeat
                if (Location."Require Receive" and HidesReceiptErrors) or (Location."Require Shipment" and HidesShipmentErrors) then
                    exit(false);
            until Location.Next() = 0;
        exit(true);
    end;

    local procedure HasOverReceiptCode(): Boolean
    var
        OverReceiptCode: Record "Over-Receipt Code";
    begin
        OverReceiptCode.SetFilter("Over-Receipt Tolerance %", '>0');
        OverReceiptCode.SetRange("Required Approval", false);
        exit(not OverReceiptCode.IsEmpty());
    end;

    local procedure ListMissingPermissions() TableNames: Text
    begin
        CheckReadPermission(Database::Location, TableNames);
        CheckReadPermission(Database::Bin, TableNames);
        CheckReadPermission(Database::"Bin Content", TableNames);
        CheckReadPermission(Database::Item, TableNames);
        CheckReadPermission(Database::"Item Reference", TableNames);
        CheckReadPermission(Database::"Item Tracking Code", TableNames);
        CheckReadPermission(Database::"Lot No. Information", TableNames);
        CheckReadPermission(Database::"Item Ledger Entry", TableNames);
        CheckReadPermission(Database::"Warehouse Entry", TableNames);
        CheckReadPermission(Database::"Production Order", TableNames);
        CheckReadPermission(Database::"Prod. Order Line", TableNames);
        CheckReadPermission(Database::"Prod. Order Component", TableNames);
        CheckReadPermission(Database::"Work Center", TableNames);
        CheckWritePermission(Database::"Purchase Header", TableNames);
        CheckWritePermission(Database::"Purchase Line", TableNames);
        CheckWritePermission(Database::"Sales Header", TableNames);
        CheckWritePermission(Database::"Sales Line", TableNames);
        CheckWritePermission(Database::"Warehouse Receipt Line", TableNames);
        CheckWritePermission(Database::"Warehouse Shipment Line", TableNames);
        CheckWritePermission(Database::"Warehouse Activity Line", TableNames);
        CheckWritePermission(Database::"Whse. Item Tracking Line", TableNames);
        CheckWritePermission(Database::"Item Journal Template", TableNames);
        CheckWritePermission(Database::"Item Journal Line", TableNames);
        CheckWritePermission(Database::"Reservation Entry", TableNames);
    end;

    local procedure CheckReadPermission(TableId: Integer; var TableNames: Text)
    var
        TableRecordRef: RecordRef;
    begin
        TableRecordRef.Open(TableId);
        if not TableRecordRef.ReadPermission() then
            AppendName(TableNames, TableRecordRef.Name());
    end;

    local procedure CheckWritePermission(TableId: Integer; var TableNames: Text)
    var
        TableRecordRef: RecordRef;
    begin
        TableRecordRef.Open(TableId);
        if not (TableRecordRef.ReadPermission() and TableRecordRef.WritePermission()) then
            AppendName(TableNames, TableRecordRef.Name());
    end;

    local procedure AppendName(var TableNames: Text; TableName: Text)
    begin
        if TableNames <> '' then
            TableNames += ', ';
        TableNames += TableName;
    end;
}
