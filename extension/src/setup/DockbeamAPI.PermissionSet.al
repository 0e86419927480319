namespace Dockbeam.Warehouse;

using Microsoft.Inventory.Journal;
using Microsoft.Inventory.Tracking;
using System.Security.AccessControl;

/// <summary>For the Microsoft Entra application that the Dockbeam server signs in as.</summary>
permissionset 73400 "Dockbeam API"
{
    Assignable = true;
    Caption = 'Dockbeam server';
    IncludedPermissionSets =
        "D365 BASIC",
        "D365 PURCH DOC, POST",
        "D365 SALES DOC, POST",
        "D365 WHSE, EDIT",
        "D365PREM MFG, EDIT";
    Permissions =
        tabledata "Dockbeam Posted Item" = Ri,
        tabledata "Dockbeam Posting" = Rim,
        tabledata "Item Journal Batch" = RIMD,
        tabledata "Item Journal Line" = RIMD,
        tabledata "Item Journal Template" = RIMD,
        tabledata "Reservation Entry" = RIMD,
        tabledata "Tracking Specification" = RIMD,
        codeunit "Dockbeam Consumption Route" = X,
        codeunit "Dockbeam Document Id" = X,
        codeunit "Dockbeam Document Writer" = X,
        codeunit "Dockbeam Document" = X,
        codeunit "Dockbeam Entry Reader" = X,
        codeunit "Dockbeam Entry Validator" = X,
        codeunit "Dockbeam Item Reader" = X,
        codeunit "Dockbeam Line Rules" = X,
        codeunit "Dockbeam Location Reader" = X,
        codeunit "Dockbeam Order Tracking" = X,
        codeunit "Dockbeam Output Route" = X,
        codeunit "Dockbeam Over-Receipt" = X,
        codeunit "Dockbeam Pick Allocator" = X,
        codeunit "Dockbeam Pick Route" = X,
        codeunit "Dockbeam Posting Processor" = X,
        codeunit "Dockbeam Posting Recorder" = X,
        codeunit "Dockbeam Production Journal" = X,
        codeunit "Dockbeam Production Orders" = X,
        codeunit "Dockbeam Purchase Route" = X,
        codeunit "Dockbeam Record Loader" = X,
        codeunit "Dockbeam Result Writer" = X,
        codeunit "Dockbeam Sales Route" = X,
        codeunit "Dockbeam Setup Checker" = X,
        codeunit "Dockbeam Stock Reader" = X,
        codeunit "Dockbeam Whse. Receipt Route" = X,
        codeunit "Dockbeam Whse. Shipment Route" = X,
        codeunit "Dockbeam Wire Format" = X,
        page "Dockbeam Documents API" = X,
        page "Dockbeam Items API" = X,
        page "Dockbeam Location Records API" = X,
        page "Dockbeam Locations API" = X,
        page "Dockbeam Postings API" = X,
        page "Dockbeam Setups API" = X,
        page "Dockbeam Stocks API" = X,
        query "Dockbeam Bin Stock" = X,
        query "Dockbeam Lot Stock" = X,
        table "Dockbeam Entry" = X,
        table "Dockbeam Line" = X,
        table "Dockbeam Lot Quantity" = X,
        table "Dockbeam Posted Item" = X,
        table "Dockbeam Posting" = X,
        table "Dockbeam Record Buffer" = X,
        table "Dockbeam Setup Status" = X;
}
