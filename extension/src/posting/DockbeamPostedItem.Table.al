namespace Dockbeam.Warehouse;

using Microsoft.Inventory.Item;

/// <summary>An item on a receipt, shipment, registered pick or production order that a posting has posted.</summary>
table 73406 "Dockbeam Posted Item"
{
    Access = Internal;
    DataClassification = CustomerContent;
    Caption = 'Dockbeam Posted Item';

    fields
    {
        field(1; "Posting Id"; Guid)
        {
            Caption = 'Posting Id';
            TableRelation = "Dockbeam Posting";
        }
        field(2; "Posted Document No."; Code[20])
        {
            Caption = 'Posted Document No.';
        }
        field(3; "Item No."; Code[20])
        {
            Caption = 'Item No.';
            TableRelation = Item;
        }
    }

    keys
    {
        key(PrimaryKey; "Posting Id", "Posted Document No.", "Item No.")
        {
            Clustered = true;
        }
    }
}
