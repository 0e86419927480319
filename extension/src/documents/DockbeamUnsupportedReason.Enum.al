namespace Dockbeam.Warehouse;

/// <summary>Why a line cannot be posted. Values have no captions, so that Format returns their names on the wire.</summary>
enum 73402 "Dockbeam Unsupported Reason"
{
    Access = Internal;
    Extensible = false;

    value(0; " ") { }
    value(1; serialTracked) { }
    value(2; itemBlocked) { }
    value(3; locationSetup) { }
    value(4; needsWarehouseDocument) { }
    value(5; needsWarehousePick) { }
    value(6; operationClosed) { }
    value(7; unsupportedSource) { }
}
