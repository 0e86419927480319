namespace Dockbeam.Warehouse;

using Microsoft.Sales.Document;

/// <summary>
/// While bound, skips the check of Shipping Advice Complete, which would refuse the first of a complete shipment's
/// passes. Routes post pass 1 last and unbound: it contains every scanned line, so the check then covers the total.
/// </summary>
codeunit 73427 "Dockbeam Ship. Advice Deferral"
{
    Access = Internal;
    EventSubscriberInstance = Manual;

    [EventSubscriber(ObjectType::Table, Database::"Sales Header", OnBeforeCheckShippingAdvice, '', false, false)]
    local procedure SkipShippingAdviceCheck(var IsHandled: Boolean)
    begin
        IsHandled := true;
    end;
}
