namespace Dockbeam.Warehouse;

/// <summary>For users who look up who posted what.</summary>
permissionset 73401 "Dockbeam View"
{
    Assignable = true;
    Caption = 'View Dockbeam postings';
    Permissions =
        tabledata "Dockbeam Posted Item" = R,
        tabledata "Dockbeam Posting" = R,
        page "Dockbeam Postings" = X,
        table "Dockbeam Posted Item" = X,
        table "Dockbeam Posting" = X;
}
