namespace Dockbeam.Warehouse;

/// <summary>Returns one open document, or no row.</summary>
page 73403 "Dockbeam Documents API"
{
    PageType = API;
    APIPublisher = 'dockbeam';
    APIGroup = 'warehouse';
    APIVersion = 'v1.0';
    EntityName = 'document';
    EntitySetName = 'documents';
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
                field(documentId; Rec."Document Id")
                {
                    Caption = 'Document Id';
                }
            }
        }
    }

    trigger OnOpenPage()
    var
        RecordLoader: Codeunit "Dockbeam Record Loader";
    begin
        RecordLoader.LoadDocuments(Rec);
    end;
}
