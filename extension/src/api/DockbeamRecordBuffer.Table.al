namespace Dockbeam.Warehouse;

/// <summary>A row of the read APIs. Fields 4 to 7 repeat the request's filter values, so that the row passes the filter.</summary>
table 73401 "Dockbeam Record Buffer"
{
    Access = Internal;
    DataClassification = CustomerContent;
    TableType = Temporary;

    fields
    {
        field(1; "Record Type"; Text[10]) { }
        field(2; "Record Key"; Text[100]) { }
        field(3; "Record JSON"; Blob) { }
        field(4; "Location Code"; Code[10]) { }
        field(5; "Document Id"; Text[100]) { }
        field(6; "Scanned Code"; Code[50]) { }
        field(7; "Item No."; Code[20]) { }
    }

    keys
    {
        key(PrimaryKey; "Record Type", "Record Key")
        {
            Clustered = true;
        }
    }

    /// <summary>Inserts a row that keeps the current values of the filter fields.</summary>
    procedure AddRecord(RecordType: Text[10]; RecordKey: Text[100]; RecordJson: JsonObject)
    var
        JsonOutStream: OutStream;
        JsonText: Text;
    begin
        "Record Type" := RecordType;
        "Record Key" := RecordKey;
        RecordJson.WriteTo(JsonText);
        Clear("Record JSON");
        "Record JSON".CreateOutStream(JsonOutStream, TextEncoding::UTF8);
        JsonOutStream.WriteText(JsonText);
        Insert();
    end;

    procedure GetRecordJson() JsonText: Text
    var
        JsonInStream: InStream;
    begin
        CalcFields("Record JSON");
        "Record JSON".CreateInStream(JsonInStream, TextEncoding::UTF8);
        JsonInStream.Read(JsonText);
    end;
}
