namespace Dockbeam.Warehouse;

/// <summary>Returns one row for the connection test.</summary>
page 73400 "Dockbeam Setups API"
{
    PageType = API;
    APIPublisher = 'dockbeam';
    APIGroup = 'warehouse';
    APIVersion = 'v1.0';
    EntityName = 'setup';
    EntitySetName = 'setups';
    SourceTable = "Dockbeam Setup Status";
    SourceTableTemporary = true;
    ODataKeyFields = "Contract Version";
    Editable = false;
    InsertAllowed = false;
    ModifyAllowed = false;
    DeleteAllowed = false;
    Extensible = false;

    layout
    {
        area(Content)
        {
            repeater(Rows)
            {
                field(contractVersion; Rec."Contract Version")
                {
                    Caption = 'Contract Version';
                }
                field(extensionVersion; Rec."Extension Version")
                {
                    Caption = 'Extension Version';
                }
                field(missingPermissions; Rec."Missing Permissions")
                {
                    Caption = 'Missing Permissions';
                }
                field(postingPolicyOk; Rec."Posting Policy OK")
                {
                    Caption = 'Posting Policy OK';
                }
                field(hasOverReceiptCode; Rec."Has Over-Receipt Code")
                {
                    Caption = 'Has Over-Receipt Code';
                }
            }
        }
    }

    trigger OnOpenPage()
    var
        SetupChecker: Codeunit "Dockbeam Setup Checker";
    begin
        SetupChecker.LoadStatus(Rec);
    end;
}
