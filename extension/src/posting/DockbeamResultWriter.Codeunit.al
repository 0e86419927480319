namespace Dockbeam.Warehouse;

/// <summary>Serializes a posting's result: its stored numbers, and the document and stock as they are now.</summary>
codeunit 73414 "Dockbeam Result Writer"
{
    Access = Internal;

    /// <summary>Returns an empty text for a voided posting.</summary>
    procedure WriteResult(Posting: Record "Dockbeam Posting") ResultText: Text
    var
        Document: Codeunit "Dockbeam Document";
        DocumentWriter: Codeunit "Dockbeam Document Writer";
        StockReader: Codeunit "Dockbeam Stock Reader";
        ResultJson: JsonObject;
        ErpNumbers: JsonArray;
        ItemStocks: JsonArray;
        DocumentNo: Code[20];
        ItemNo: Code[20];
    begin
        if Posting.State = Posting.State::voided then
            exit('');

        foreach DocumentNo in Posting.GetPostedDocumentNos() do
            ErpNumbers.Add(DocumentNo);
        foreach ItemNo in Posting.GetPostedItemNos() do
            ItemStocks.Add(StockReader.ReadItemStock(Posting."Location Code", ItemNo));

        ResultJson.Add('erpNumbers', ErpNumbers);
        if Document.LoadById(Posting."Document Id", IsolationLevel::ReadCommitted) then
            ResultJson.Add('document', DocumentWriter.GetDocumentJson(Document));
        ResultJson.Add('stock', ItemStocks);
        ResultJson.WriteTo(ResultText);
    end;
}
