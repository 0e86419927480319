namespace Dockbeam.Warehouse;

/// <summary>Runs one request to the postings API as one transaction.</summary>
codeunit 73410 "Dockbeam Posting Processor"
{
    Access = Internal;

    var
        IdReusedErr: Label '[dockbeam:idReused] Posting %1 has already been posted with other entries.', Locked = true;
        DocumentClosedErr: Label '[dockbeam:stale] The document is no longer open in Business Central.', Locked = true;
        NothingPostedErr: Label 'Business Central posted nothing for document %1.', Comment = '%1 = document number';

    /// <summary>
    /// Claims Posting.Id and, unless the request is a void, posts the payload. If the id is already claimed, replaces
    /// Posting with the stored row. Any error rolls back the claim together with the ledger entries, so nothing called
    /// from here may use a TryFunction or the return value of Codeunit.Run.
    /// </summary>
    [CommitBehavior(CommitBehavior::Ignore)]
    procedure ProcessRequest(var Posting: Record "Dockbeam Posting"; PayloadText: Text)
    var
        StoredPosting: Record "Dockbeam Posting";
    begin
        Posting.TestField(Id);
        StoredPosting.ReadIsolation := IsolationLevel::UpdLock;
        if StoredPosting.Get(Posting.Id) then begin
            CheckReplay(Posting, StoredPosting);
            Posting := StoredPosting;
            exit;
        end;

        // Inserted before posting, so that a concurrent request with the same id waits or fails on the primary key.
        Posting.Insert();
        if Posting.State = Posting.State::posted then
            PostPayload(Posting, PayloadText);
    end;

    local procedure CheckReplay(Posting: Record "Dockbeam Posting"; StoredPosting: Record "Dockbeam Posting")
    begin
        if (Posting.State = Posting.State::voided) or (StoredPosting.State = StoredPosting.State::voided) then
            exit;
        if Posting."Payload Hash" <> StoredPosting."Payload Hash" then
            Error(IdReusedErr, Posting.Id);
    end;

    local procedure PostPayload(var Posting: Record "Dockbeam Posting"; PayloadText: Text)
    var
        TempEntry: Record "Dockbeam Entry" temporary;
        Document: Codeunit "Dockbeam Document";
        EntryReader: Codeunit "Dockbeam Entry Reader";
        EntryValidator: Codeunit "Dockbeam Entry Validator";
        PostingRecorder: Codeunit "Dockbeam Posting Recorder";
        WireFormat: Codeunit "Dockbeam Wire Format";
        PayloadJson: JsonObject;
    begin
        PayloadJson.ReadFrom(PayloadText);
        if not Document.LoadById(PayloadJson.GetText('documentId'), IsolationLevel::UpdLock) then
            Error(DocumentClosedErr);

        EntryReader.ReadEntries(Document, PayloadJson.GetArray('lines'), TempEntry);
        EntryValidator.CheckEntries(Document, TempEntry, PayloadJson.GetDecimal('productionTolerancePct'));
        if (Document.GetKind() = "Dockbeam Document Kind"::ship) and not PayloadJson.GetBoolean('partialApproved') then
            EntryValidator.CheckShipmentComplete(Document, TempEntry);

        PostingRecorder.SetPostingId(Posting.Id);
        BindSubscription(PostingRecorder);
        Document.PostEntries(TempEntry, WireFormat.ParseDate(PayloadJson.GetText('postingDate')));
        UnbindSubscription(PostingRecorder);
        // Another extension's event subscriber can skip a posting routine without raising an error.
        if Posting.GetPostedDocumentNos().Count() = 0 then
            Error(NothingPostedErr, Document.GetNo());

        Posting."Document Id" := Document.GetId();
        Posting."Document No." := Document.GetNo();
        Posting."Location Code" := Document.GetLocationCode();
        Posting.Modify();
    end;
}
