namespace Dockbeam.Warehouse;

/// <summary>Returns one location with its bins, open documents, items and stock.</summary>
page 73402 "Dockbeam Location Records API"
{
    PageType = API;
    APIPublisher = 'dockbeam';
    APIGroup = 'warehouse';
    APIVersion = 'v1.0';
    EntityName = 'locationRecord';
    EntitySetName = 'locationRecords';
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
                field(locationCode; Rec."Location Code")
                {
                    Caption = 'Location Code';
                }
            }
        }
    }

    trigger OnOpenPage()
    var
        RecordLoader: Codeunit "Dockbeam Record Loader";
    begin
        RecordLoader.LoadLocationRecords(Rec);
    end;
}
