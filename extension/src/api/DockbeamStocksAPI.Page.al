namespace Dockbeam.Warehouse;

/// <summary>Returns the stock of one item at one location.</summary>
page 73405 "Dockbeam Stocks API"
{
    PageType = API;
    APIPublisher = 'dockbeam';
    APIGroup = 'warehouse';
    APIVersion = 'v1.0';
    EntityName = 'stock';
    EntitySetName = 'stocks';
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
                field(itemNo; Rec."Item No.")
                {
                    Caption = 'Item No.';
                }
            }
        }
    }

    trigger OnOpenPage()
    var
        RecordLoader: Codeunit "Dockbeam Record Loader";
    begin
        RecordLoader.LoadStocks(Rec);
    end;
}
