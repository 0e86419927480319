namespace Dockbeam.Warehouse;

/// <summary>The handheld's five flows. Values have no captions, so that Format returns their names on the wire.</summary>
enum 73401 "Dockbeam Document Kind"
{
    Access = Internal;
    Extensible = false;

    value(0; receive) { }
    value(1; prodPick) { }
    value(2; consumption) { }
    value(3; output) { }
    value(4; ship) { }
}
