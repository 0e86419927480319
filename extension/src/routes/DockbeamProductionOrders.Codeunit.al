namespace Dockbeam.Warehouse;

using Microsoft.Manufacturing.Document;

/// <summary>Finds the production orders that consumption and output can be posted to.</summary>
codeunit 73419 "Dockbeam Production Orders"
{
    Access = Internal;

    /// <summary>Does not filter by location, because an order's lines and components each have their own.</summary>
    procedure ListHeaderIds() HeaderIds: List of [Guid]
    var
        ProductionOrder: Record "Production Order";
    begin
        SetOpenOrderFilters(ProductionOrder);
        if ProductionOrder.FindSet() then
            repeat
                HeaderIds.Add(ProductionOrder.SystemId);
            until ProductionOrder.Next() = 0;
    end;

    /// <summary>Sets the document's number. Returns false if the order is missing, blocked or not released.</summary>
    procedure ReadHeader(HeaderId: Guid; Isolation: IsolationLevel; Document: Codeunit "Dockbeam Document"): Boolean
    var
        ProductionOrder: Record "Production Order";
    begin
        ProductionOrder.ReadIsolation := Isolation;
        SetOpenOrderFilters(ProductionOrder);
        ProductionOrder.SetRange(SystemId, HeaderId);
        if not ProductionOrder.FindFirst() then
            exit(false);
        Document.SetNo(ProductionOrder."No.");
        exit(true);
    end;

    local procedure SetOpenOrderFilters(var ProductionOrder: Record "Production Order")
    begin
        ProductionOrder.SetLoadFields("No.");
        ProductionOrder.SetRange(Status, ProductionOrder.Status::Released);
        ProductionOrder.SetRange(Blocked, false);
    end;
}
