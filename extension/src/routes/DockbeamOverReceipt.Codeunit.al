namespace Dockbeam.Warehouse;

using Microsoft.Foundation.UOM;
using Microsoft.Purchases.Document;
using Microsoft.Warehouse.Document;

/// <summary>Applies Business Central's over-receipt codes to purchase lines and warehouse receipt lines.</summary>
codeunit 73416 "Dockbeam Over-Receipt"
{
    Access = Internal;

    /// <summary>
    /// Returns how much can be received above the outstanding quantity without approval. A blank AssignedCode selects
    /// the item's code, then the vendor's, then the default one.
    /// </summary>
    procedure GetAllowedExcessQty(PurchaseLine: Record "Purchase Line"; AssignedCode: Code[20]): Decimal
    var
        OverReceiptCode: Record "Over-Receipt Code";
        OverReceiptMgt: Codeunit "Over-Receipt Mgt.";
        UnitOfMeasureManagement: Codeunit "Unit of Measure Management";
        OrderedQty: Decimal;
        ExcessQty: Decimal;
    begin
        if not OverReceiptMgt.IsOverReceiptAllowed() then
            exit(0);
        if AssignedCode = '' then
            AssignedCode := OverReceiptMgt.GetDefaultOverReceiptCode(PurchaseLine);
        if not OverReceiptCode.Get(AssignedCode) then
            exit(0);

        OrderedQty := PurchaseLine.Quantity - PurchaseLine."Over-Receipt Quantity";
        ExcessQty := OrderedQty * OverReceiptCode."Over-Receipt Tolerance %" / 100 - PurchaseLine."Over-Receipt Quantity";
        if OverReceiptCode."Required Approval" or (ExcessQty <= 0) then
            exit(0);
        exit(UnitOfMeasureManagement.RoundQty(ExcessQty, PurchaseLine."Qty. Rounding Precision", '<'));
    end;

    /// <summary>Raises the line's quantity so that TotalQty is outstanding.</summary>
    procedure RaisePurchaseLineQty(OrderNo: Code[20]; LineNo: Integer; TotalQty: Decimal)
    var
        PurchaseLine: Record "Purchase Line";
        OriginalPurchaseLine: Record "Purchase Line";
    begin
        PurchaseLine.Get(PurchaseLine."Document Type"::Order, OrderNo, LineNo);
        OriginalPurchaseLine := PurchaseLine;
        PurchaseLine.Validate("Qty. to Receive", TotalQty);
        PurchaseLine.Modify();
        RestorePrice(OriginalPurchaseLine);
    end;

    /// <summary>Raises the quantity of the receipt line and of its purchase line so that TotalQty is outstanding.</summary>
    procedure RaiseReceiptLineQty(ReceiptNo: Code[20]; LineNo: Integer; TotalQty: Decimal)
    var
        ReceiptLine: Record "Warehouse Receipt Line";
        OriginalPurchaseLine: Record "Purchase Line";
    begin
        ReceiptLine.Get(ReceiptNo, LineNo);
        OriginalPurchaseLine.Get(OriginalPurchaseLine."Document Type"::Order, ReceiptLine."Source No.", ReceiptLine."Source Line No.");
        ReceiptLine.Validate("Qty. to Receive", TotalQty);
        ReceiptLine.Modify();
        RestorePrice(OriginalPurchaseLine);
    end;

    /// <summary>From code, unlike from a page, an over-receipt replaces the agreed price with the price list's.</summary>
    local procedure RestorePrice(OriginalPurchaseLine: Record "Purchase Line")
    var
        PurchaseLine: Record "Purchase Line";
    begin
        PurchaseLine.GetBySystemId(OriginalPurchaseLine.SystemId);
        PurchaseLine.SuspendStatusCheck(true);
        PurchaseLine."Line Discount %" := OriginalPurchaseLine."Line Discount %";
        PurchaseLine.Validate("Direct Unit Cost", OriginalPurchaseLine."Direct Unit Cost");
        PurchaseLine.Modify();
    end;
}
