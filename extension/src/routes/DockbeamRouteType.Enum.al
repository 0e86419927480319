namespace Dockbeam.Warehouse;

/// <summary>The kinds of Business Central document that can be posted. A value's name starts the document id.</summary>
enum 73400 "Dockbeam Route Type" implements "Dockbeam Route"
{
    Access = Internal;
    Extensible = false;

    value(0; purchaseOrder)
    {
        Implementation = "Dockbeam Route" = "Dockbeam Purchase Route";
    }
    value(1; warehouseReceipt)
    {
        Implementation = "Dockbeam Route" = "Dockbeam Whse. Receipt Route";
    }
    value(2; warehousePick)
    {
        Implementation = "Dockbeam Route" = "Dockbeam Pick Route";
    }
    value(3; consumption)
    {
        Implementation = "Dockbeam Route" = "Dockbeam Consumption Route";
    }
    value(4; output)
    {
        Implementation = "Dockbeam Route" = "Dockbeam Output Route";
    }
    value(5; salesOrder)
    {
        Implementation = "Dockbeam Route" = "Dockbeam Sales Route";
    }
    value(6; warehouseShipment)
    {
        Implementation = "Dockbeam Route" = "Dockbeam Whse. Shipment Route";
    }
}
