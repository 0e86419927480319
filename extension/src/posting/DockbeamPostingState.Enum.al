namespace Dockbeam.Warehouse;

/// <summary>The value names are those on the wire. Both states are final.</summary>
enum 73403 "Dockbeam Posting State"
{
    Access = Internal;
    Extensible = false;

    value(0; posted) { }
    value(1; voided) { }
}
