namespace Dockbeam.Warehouse;

/// <summary>Lists the locations that are not in-transit locations.</summary>
page 73401 "Dockbeam Locations API"
{
    PageType = API;
    APIPublisher = 'dockbeam';
    APIGroup = 'warehouse';
    APIVersion = 'v1.0';
    EntityName = 'location';
    EntitySetName = 'locations';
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
            }
        }
    }

    trigger OnOpenPage()
    var
        RecordLoader: Codeunit "Dockbeam Record Loader";
    begin
        RecordLoader.LoadLocations(Rec);
    end;
}
