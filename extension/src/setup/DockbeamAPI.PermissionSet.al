namespace Dockbeam.Warehouse;

using Microsoft.Assembly.Document;
using Microsoft.Assembly.History;
using Microsoft.Foundation.Calendar;
using Microsoft.Intercompany.Partner;
using Microsoft.Inventory.Analysis;
using Microsoft.Inventory.Costing;
using Microsoft.Inventory.Item;
using Microsoft.Inventory.Item.Catalog;
using Microsoft.Inventory.Journal;
using Microsoft.Inventory.Ledger;
using Microsoft.Inventory.Planning;
using Microsoft.Inventory.Tracking;
using Microsoft.Inventory.Transfer;
using Microsoft.Manufacturing.WorkCenter;
using Microsoft.Projects.Project.Job;
using Microsoft.Utilities;
using Microsoft.Warehouse.Comment;
using Microsoft.Warehouse.InventoryDocument;
using Microsoft.Warehouse.Tracking;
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
        tabledata "Dockbeam Posted Item" = RI,
        tabledata "Dockbeam Posting" = RIM,
        // Tables that the posting routines use and the included sets do not cover.
        tabledata "Action Message Entry" = RIMD,
        tabledata "Assembly Header" = R,
        tabledata "Assembly Line" = R,
        tabledata "Certificate of Supply" = RIM,
        tabledata "Customized Calendar Entry" = R,
        tabledata "IC Partner" = R,
        tabledata "Inventory Adjmt. Entry (Order)" = Rim,
        tabledata "Item Analysis View" = RM,
        tabledata "Item Analysis View Budg. Entry" = RIMD,
        tabledata "Item Analysis View Entry" = RIMD,
        tabledata "Item Analysis View Filter" = R,
        tabledata "Item Category" = R,
        tabledata "Item Entry Relation" = RIM,
        tabledata "Item Journal Batch" = RIMD,
        tabledata "Item Journal Line" = RIMD,
        tabledata "Item Journal Template" = RIMD,
        tabledata Job = R,
        tabledata "Planning Assignment" = RIM,
        tabledata "Posted Assemble-to-Order Link" = R,
        tabledata Purchasing = R,
        tabledata "Registered Invt. Movement Line" = R,
        tabledata "Reservation Entry" = RIMD,
        tabledata "Tracking Specification" = RIMD,
        tabledata "Transfer Line" = R,
        tabledata "Value Entry Relation" = RIM,
        tabledata "Warehouse Comment Line" = RIMD,
        tabledata "Whse. Item Tracking Line" = RIMD,
        tabledata "Work Center" = R,
        // The extension's objects.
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
        codeunit "Dockbeam Ship. Advice Deferral" = X,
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
