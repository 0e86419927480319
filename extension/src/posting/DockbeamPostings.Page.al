namespace Dockbeam.Warehouse;

/// <summary>Shows who posted what. Business Central's own entries name only the Dockbeam application.</summary>
page 73407 "Dockbeam Postings"
{
    PageType = List;
    Caption = 'Dockbeam Postings';
    ApplicationArea = All;
    UsageCategory = History;
    SourceTable = "Dockbeam Posting";
    SourceTableView = sorting(SystemCreatedAt) order(descending);
    Editable = false;
    Extensible = false;

    layout
    {
        area(Content)
        {
            repeater(Rows)
            {
                field(CreatedAt; Rec.SystemCreatedAt)
                {
                    Caption = 'Received At';
                    ToolTip = 'Specifies when Business Central received the posting.';
                }
                field(State; Rec.State)
                {
                    ToolTip = 'Specifies whether the posting was posted, or was voided so that it can never post.';
                }
                field(Operator; Rec.Operator)
                {
                    ToolTip = 'Specifies the Dockbeam user who made or voided the posting.';
                }
                field("Location Code"; Rec."Location Code")
                {
                    ToolTip = 'Specifies the location where the goods were scanned.';
                }
                field("Document No."; Rec."Document No.")
                {
                    ToolTip = 'Specifies the order or warehouse document that was scanned.';
                }
                field(PostedDocumentNos; JoinPostedDocumentNos())
                {
                    Caption = 'Posted Document Nos.';
                    ToolTip = 'Specifies the resulting receipts, shipments or registered pick. For consumption and output, it is the production order.';
                }
                field(Id; Rec.Id)
                {
                    ToolTip = 'Specifies the ID of the posting in the log of the Dockbeam server.';
                }
            }
        }
    }

    local procedure JoinPostedDocumentNos(): Text
    var
        DocumentNo: Code[20];
        JoinedNos: Text;
    begin
        foreach DocumentNo in Rec.GetPostedDocumentNos() do
            JoinedNos += ' ' + DocumentNo;
        exit(JoinedNos.TrimStart());
    end;
}
