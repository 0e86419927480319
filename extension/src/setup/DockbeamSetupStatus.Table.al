namespace Dockbeam.Warehouse;

/// <summary>The facts that the connection test reports.</summary>
table 73402 "Dockbeam Setup Status"
{
    Access = Internal;
    DataClassification = CustomerContent;
    TableType = Temporary;

    fields
    {
        field(1; "Contract Version"; Integer) { }
        field(2; "Extension Version"; Text[50]) { }
        field(3; "Missing Permissions"; Text[2048]) { }
        field(4; "Posting Policy OK"; Boolean) { }
        field(5; "Has Over-Receipt Code"; Boolean) { }
    }

    keys
    {
        key(PrimaryKey; "Contract Version")
        {
            Clustered = true;
        }
    }
}
