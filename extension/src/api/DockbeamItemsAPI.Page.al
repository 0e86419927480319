namespace Dockbeam.Warehouse;

/// <summary>Returns the items that match a scanned code.</summary>
page 73404 "Dockbeam Items API"
{
    PageType = API;
    APIPublisher = 'dockbeam';
    APIGroup = 'warehouse';
    APIVersion = 'v1.0';
    EntityName = 'item';
    EntitySetName = 'items';
    SourceTable = "Dockbeam Record Buffer";
    SourceTableTemporary = true;
    ODataKeyFields = "Record Type", "Record Key";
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
                field(recordType; Rec."Record Type")
                {
                    Caption = 'Record Type';
                }
                field(recordKey; Rec."Record Key")
                {
                    Caption = 'Record Key';
                }
                field(recordJson; Rec.GetRecordJson())
                {
                    Caption = 'Record JSON';
                }
                field(scannedCode; Rec."Scanned Code")
                {
                    Caption = 'Scanned Code';
                }
            }
        }
    }

    trigger OnOpenPage()
    var
        RecordLoader: Codeunit "Dockbeam Record Loader";
    begin
        RecordLoader.LoadItems(Rec);
    end;
}
