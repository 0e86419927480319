namespace Dockbeam.Warehouse;

/// <summary>Reads and posts one kind of Business Central document.</summary>
interface "Dockbeam Route"
{
    Access = Internal;

    procedure GetKind(): Enum "Dockbeam Document Kind";

    /// <summary>Returns the SystemId of every header that may have open lines at the location.</summary>
    procedure ListHeaderIds(LocationCode: Code[10]): List of [Guid];

    /// <summary>Adds the open lines at the document's location. Adds none if the header is missing or not released.</summary>
    procedure ReadDocument(HeaderId: Guid; Isolation: IsolationLevel; Document: Codeunit "Dockbeam Document");

    /// <summary>Posts the entries and nothing else, without invoicing. The caller has locked and validated them.</summary>
    procedure PostEntries(Document: Codeunit "Dockbeam Document"; var TempEntry: Record "Dockbeam Entry" temporary; PostingDate: Date);
}
