namespace Dockbeam.Warehouse;

using Microsoft.Inventory.Location;
using Microsoft.Warehouse.Structure;

/// <summary>Describes locations and bins.</summary>
codeunit 73406 "Dockbeam Location Reader"
{
    Access = Internal;

    /// <summary>Returns false where the location handles the flow with inventory put-aways, picks or movements.</summary>
    procedure IsKindSupported(Location: Record Location; Kind: Enum "Dockbeam Document Kind"): Boolean
    begin
        case Kind of
            Kind::receive:
                exit(Location."Require Receive" or not Location."Require Put-away");
            Kind::prodPick, Kind::consumption:
                exit(Location."Prod. Consump. Whse. Handling" <> Location."Prod. Consump. Whse. Handling"::"Inventory Pick/Movement");
            Kind::output:
                exit(Location."Prod. Output Whse. Handling" <> Location."Prod. Output Whse. Handling"::"Inventory Put-away");
            Kind::ship:
                exit(Location."Require Shipment" or not Location."Require Pick");
        end;
    end;

    procedure IsInboundBlocked(Bin: Record Bin): Boolean
    begin
        exit(Bin."Block Movement" in [Bin."Block Movement"::Inbound, Bin."Block Movement"::All]);
    end;

    procedure IsOutboundBlocked(Bin: Record Bin): Boolean
    begin
        exit(Bin."Block Movement" in [Bin."Block Movement"::Outbound, Bin."Block Movement"::All]);
    end;

    procedure GetLocationJson(Location: Record Location) LocationJson: JsonObject
    var
        Kind: Enum "Dockbeam Document Kind";
        UnsupportedKinds: JsonArray;
        KindOrdinal: Integer;
    begin
        foreach KindOrdinal in Enum::"Dockbeam Document Kind".Ordinals() do begin
            Kind := Enum::"Dockbeam Document Kind".FromInteger(KindOrdinal);
            if not IsKindSupported(Location, Kind) then
                UnsupportedKinds.Add(Format(Kind));
        end;

        LocationJson.Add('code', Location.Code);
        LocationJson.Add('name', Location.Name);
        LocationJson.Add('hasBins', Location."Bin Mandatory");
        LocationJson.Add('unsupportedKinds', UnsupportedKinds);
    end;

    procedure GetBinJson(Bin: Record Bin) BinJson: JsonObject
    begin
        BinJson.Add('code', Bin.Code);
        BinJson.Add('inboundBlocked', IsInboundBlocked(Bin));
        BinJson.Add('outboundBlocked', IsOutboundBlocked(Bin));
    end;
}
