namespace Dockbeam.Warehouse;

using Microsoft.Inventory.Item;
using Microsoft.Inventory.Location;
using Microsoft.Inventory.Tracking;

/// <summary>Holds the open lines of one document at one location. Reads and postings load it the same way.</summary>
codeunit 73403 "Dockbeam Document"
{
    Access = Internal;

    var
        DocumentLocation: Record Location;
        TempDocumentLine: Record "Dockbeam Line" temporary;
        TempDocumentLot: Record "Dockbeam Lot Quantity" temporary;
        DocumentId: Codeunit "Dockbeam Document Id";
        Route: Interface "Dockbeam Route";
        Id: Text[100];
        DocumentNo: Code[20];
        ShipComplete: Boolean;

    /// <summary>Returns false if the id names no document with open lines.</summary>
    procedure LoadById(IdText: Text; Isolation: IsolationLevel): Boolean
    var
        Location: Record Location;
        RouteType: Enum "Dockbeam Route Type";
        HeaderId: Guid;
        LocationId: Guid;
    begin
        if not DocumentId.ParseId(IdText, RouteType, HeaderId, LocationId) then
            exit(false);
        if not Location.GetBySystemId(LocationId) then
            exit(false);
        exit(LoadByHeader(RouteType, HeaderId, Location, Isolation));
    end;

    /// <summary>Returns false if the header has no open lines at the location.</summary>
    procedure LoadByHeader(RouteType: Enum "Dockbeam Route Type"; HeaderId: Guid; Location: Record Location; Isolation: IsolationLevel): Boolean
    begin
        TempDocumentLine.DeleteAll();
        TempDocumentLot.DeleteAll();
        ShipComplete := false;
        Route := RouteType;
        DocumentLocation := Location;
        Id := DocumentId.FormatId(RouteType, HeaderId, Location.SystemId);
        Route.ReadDocument(HeaderId, Isolation, this);
        exit(not TempDocumentLine.IsEmpty());
    end;

    procedure PostEntries(var TempEntry: Record "Dockbeam Entry" temporary; PostingDate: Date)
    begin
        Route.PostEntries(this, TempEntry, PostingDate);
    end;

    procedure GetId(): Text[100]
    begin
        exit(Id);
    end;

    procedure GetKind(): Enum "Dockbeam Document Kind"
    begin
        exit(Route.GetKind());
    end;

    procedure IsInbound(): Boolean
    begin
        exit(GetKind() in ["Dockbeam Document Kind"::receive, "Dockbeam Document Kind"::output]);
    end;

    procedure GetLocation(): Record Location
    begin
        exit(DocumentLocation);
    end;

    procedure GetLocationCode(): Code[10]
    begin
        exit(DocumentLocation.Code);
    end;

    procedure GetNo(): Code[20]
    begin
        exit(DocumentNo);
    end;

    procedure SetNo(NewDocumentNo: Code[20])
    begin
        DocumentNo := NewDocumentNo;
    end;

    procedure GetShipComplete(): Boolean
    begin
        exit(ShipComplete);
    end;

    procedure SetShipComplete(NewShipComplete: Boolean)
    begin
        ShipComplete := NewShipComplete;
    end;

    /// <summary>Adds a line with its item's tracking requirements. Skips service and non-inventory items.</summary>
    procedure AddLine(TempLine: Record "Dockbeam Line" temporary)
    var
        Item: Record Item;
        LineRules: Codeunit "Dockbeam Line Rules";
    begin
        if not Item.Get(TempLine."Item No.") then
            exit;
        if Item.Type <> Item.Type::Inventory then
            exit;

        LineRules.ApplyRules(this, Item, TempLine);
        TempLine."Sequence No." := TempDocumentLine.Count() + 1;
        TempDocumentLine := TempLine;
        TempDocumentLine.Insert();
    end;

    /// <summary>Records a lot that is already on a line. Call it before AddLine. Qty is in the line's unit.</summary>
    procedure AddAssignedLot(LineId: Text[100]; LotNo: Code[50]; Qty: Decimal)
    begin
        TempDocumentLot.AddQuantity(LineId, LotNo, '', Qty);
    end;

    /// <summary>Adds a line with the lots of the order line that ReservationEntry is filtered to.</summary>
    procedure AddOrderLine(TempLine: Record "Dockbeam Line" temporary; var ReservationEntry: Record "Reservation Entry")
    begin
        ReservationEntry.ReadIsolation := IsolationLevel::ReadCommitted;
        ReservationEntry.SetFilter("Lot No.", '<>%1', '');
        if ReservationEntry.FindSet() then
            repeat
                AddAssignedLot(
                    TempLine.Id, ReservationEntry."Lot No.",
                    Abs(ReservationEntry."Quantity (Base)") / TempLine."Qty. per Unit of Measure");
            until ReservationEntry.Next() = 0;
        AddLine(TempLine);
    end;

    procedure GetLine(LineId: Text[100]; var TempLine: Record "Dockbeam Line" temporary): Boolean
    begin
        TempLine.Copy(TempDocumentLine, true);
        exit(TempLine.Get(LineId));
    end;

    /// <summary>Positions TempLine on the first line. A loaded document has at least one.</summary>
    procedure FindLines(var TempLine: Record "Dockbeam Line" temporary)
    begin
        TempLine.Copy(TempDocumentLine, true);
        TempLine.SetCurrentKey("Sequence No.");
        TempLine.FindSet();
    end;

    procedure FindAssignedLots(LineId: Text[100]; var TempAssignedLot: Record "Dockbeam Lot Quantity" temporary): Boolean
    begin
        TempAssignedLot.Copy(TempDocumentLot, true);
        TempAssignedLot.SetRange("Line Id", LineId);
        exit(TempAssignedLot.FindSet());
    end;
}
