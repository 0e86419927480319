namespace Dockbeam.Warehouse;

using Microsoft.Inventory.Location;

/// <summary>A claimed posting id. Rows are never deleted, because a deleted id could post a second time.</summary>
table 73400 "Dockbeam Posting"
{
    Access = Internal;
    DataClassification = CustomerContent;
    Caption = 'Dockbeam Posting';

    fields
    {
        field(1; Id; Guid)
        {
            Caption = 'Id';
        }
        field(2; State; Enum "Dockbeam Posting State")
        {
            Caption = 'State';
        }
        field(3; "Payload Hash"; Text[64])
        {
            Caption = 'Payload Hash';
        }
        field(4; Operator; Text[250])
        {
            Caption = 'Operator';
            DataClassification = EndUserIdentifiableInformation;
        }
        field(5; "Document Id"; Text[100])
        {
            Caption = 'Document Id';
        }
        field(6; "Document No."; Code[20])
        {
            Caption = 'Document No.';
        }
        field(7; "Location Code"; Code[10])
        {
            Caption = 'Location Code';
            TableRelation = Location;
        }
    }

    keys
    {
        key(PrimaryKey; Id)
        {
            Clustered = true;
        }
        key(CreatedAt; SystemCreatedAt) { }
    }

    procedure GetPostedDocumentNos() DocumentNos: List of [Code[20]]
    var
        PostedItem: Record "Dockbeam Posted Item";
    begin
        PostedItem.SetRange("Posting Id", Id);
        if PostedItem.FindSet() then
            repeat
                if not DocumentNos.Contains(PostedItem."Posted Document No.") then
                    DocumentNos.Add(PostedItem."Posted Document No.");
            until PostedItem.Next() = 0;
    end;

    procedure GetPostedItemNos() ItemNos: List of [Code[20]]
    var
        PostedItem: Record "Dockbeam Posted Item";
    begin
        PostedItem.SetRange("Posting Id", Id);
        if PostedItem.FindSet() then
            repeat
                if not ItemNos.Contains(PostedItem."Item No.") then
                    ItemNos.Add(PostedItem."Item No.");
            until PostedItem.Next() = 0;
    end;
}
