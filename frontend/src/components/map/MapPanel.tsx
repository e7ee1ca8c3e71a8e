import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { useMarkerTable } from "../../data/maps/maps";
import { NoteDialog } from "../community/NoteDialog";
import { NotesSheet } from "../community/NotesSheet";
import { PlacingSheet } from "../community/PlacingSheet";
import { Sheet } from "../shared/Sheet";
import { Loaded } from "../shared/States";
import { FilterSheet } from "./FilterSheet";
import { ListSheet } from "./ListSheet";
import { LockedExtra } from "./LockedExtra";
import { MapResetSheet } from "./MapResetSheet";
import { MarkerSheet, type PageBeside } from "./MarkerSheet";
import { PathsSheet } from "./PathsSheet";
import { SearchSheet } from "./SearchSheet";
import type { MapSession } from "./session";
import { StackSheet } from "./StackSheet";
import { ZoneSheet } from "./ZoneSheet";

interface Props {
  session: MapSession;
  beside?: PageBeside;
  /** Hears how much of the map a see-through sheet covers. */
  onHeight: (height: number) => void;
}

/** The sheet that is open over the map. */
export function MapPanel({ session, beside, onHeight }: Props): ReactElement | null {
  const { t } = useTranslation("map");
  const { map, markers, live, panel, close } = session;
  const table = useMarkerTable(map.id);
  const lastQuery = useRef("");

  if (!panel) return null;
  switch (panel.kind) {
    case "marker":
      return <MarkerSheet session={session} {...panel} beside={beside} onHeight={onHeight} />;
    case "zone":
      return <ZoneSheet session={session} zone={panel.zone} onHeight={onHeight} />;
    case "placing":
      return <PlacingSheet session={session} point={panel.point} onHeight={onHeight} />;
    case "note":
      return <NoteDialog session={session} {...panel} />;
    case "notes":
      return <NotesSheet session={session} />;
    case "paths":
      return <PathsSheet session={session} />;
    case "locked":
      // Back from buying them, the player finds the extras among the filters.
      if (markers?.includesExtras) break;
      return (
        <Sheet key="locked" title={t("filters.groups.extras")} onClose={close}>
          <LockedExtra gameId={map.gameId} />
        </Sheet>
      );
  }

  if (!markers || !live) {
    return (
      <Sheet key="waiting" title={map.name} onClose={close}>
        <Loaded query={table}>{() => null}</Loaded>
      </Sheet>
    );
  }
  const loaded = { ...session, markers, live };
  switch (panel.kind) {
    case "locked":
    case "filters":
      return <FilterSheet session={loaded} />;
    case "reset":
      return <MapResetSheet session={loaded} />;
    case "search":
      return <SearchSheet session={loaded} lastQuery={lastQuery} />;
    case "list":
      return <ListSheet session={loaded} />;
    case "stack":
      return <StackSheet session={loaded} ids={panel.ids} onHeight={onHeight} />;
  }
}
