namespace Dockbeam.Warehouse;

/// <summary>POST posts or voids under the given id. GET returns the outcome stored under an id.</summary>
page 73406 "Dockbeam Postings API"
{
    PageType = API;
    APIPublisher = 'dockbeam';
    APIGroup = 'warehouse';
    APIVersion = 'v1.0';
    EntityName = 'posting';
    EntitySetName = 'postings';
    SourceTable = "Dockbeam Posting";
    ODataKeyFields = Id;
    DelayedInsert = true;
    ModifyAllowed = false;
    DeleteAllowed = false;
    Extensible = false;

    layout
    {
        area(Content)
        {
            repeater(Rows)
            {
                field(id; Rec.Id)
                {
                    Caption = 'Id';
                }
                field(state; Rec.State)
                {
                    Caption = 'State';
                }
                field(payloadHash; Rec."Payload Hash")
                {
                    Caption = 'Payload Hash';
                }
                field(operator; Rec.Operator)
                {
                    Caption = 'Operator';
                }
                field(payload; PayloadText)
                {
                    Caption = 'Payload';
                }
                field(result; ResultText)
                {
                    Caption = 'Result';
                    Editable = false;
                }
            }
        }
    }

    trigger OnOpenPage()
    begin
        // An uncommitted read could report a posting that later rolls back.
        Rec.ReadIsolation := IsolationLevel::ReadCommitted;
    end;

    trigger OnAfterGetRecord()
    begin
        SetResponseFields();
    end;

    trigger OnInsertRecord(BelowxRec: Boolean): Boolean
    var
        PostingProcessor: Codeunit "Dockbeam Posting Processor";
    begin
        PostingProcessor.ProcessRequest(Rec, PayloadText);
        SetResponseFields();
        // ProcessRequest has inserted the row, or has replaced Rec with the stored one.
        exit(false);
    end;

    var
        PayloadText: Text;
        ResultText: Text;

    local procedure SetResponseFields()
    var
        ResultWriter: Codeunit "Dockbeam Result Writer";
    begin
        PayloadText := '';
        ResultText := ResultWriter.WriteResult(Rec);
    end;
}
