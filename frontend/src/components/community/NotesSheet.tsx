import type { Note } from "@ggr/domain/api/community";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { notesShown, useNotes } from "../../data/community/notes";
import { useUserId } from "../../data/session/session";
import type { MapSession } from "../map/session";
import { ListRow } from "../shared/ListRow";
import { Section } from "../shared/Section";
import { Sheet } from "../shared/Sheet";
import { Empty } from "../shared/States";
import { Toggle } from "../shared/Toggle";
import { PagedList } from "./PagedList";

/** The notes layer's part of the filters. */
export function NotesFilter({ session }: { session: MapSession }): ReactElement | null {
  const { t } = useTranslation("community", { keyPrefix: "note" });
  const shown = notesShown.useValue();
  if (!useUserId()) return null;
  return (
    <Section title={t("layer")}>
      <Toggle label={t("show")} value={shown} onChange={(value) => void notesShown.set(value)} />
      <ListRow title={t("list")} onPress={() => session.open({ kind: "notes" })} />
    </Section>
  );
}

/** The notes as a list, since a screen reader cannot find pins on the canvas. */
export function NotesSheet({ session }: { session: MapSession }): ReactElement {
  const { t } = useTranslation("community", { keyPrefix: "note" });
  const { map, change, canvas, open, close } = session;
  const { data, error, refetch } = useNotes(map.id);
  const show = ({ id, floorId, x, y }: Note): void => {
    change({ floorId });
    canvas.current?.flyTo([x, y]);
    open({ kind: "note", id, point: [x, y] });
  };
  return (
    <Sheet tall title={t("layer")} onClose={close}>
      <PagedList
        list={{ data: data?.items, error, refetch, loadMore: null }}
        empty={<Empty icon="sticky-note-2" title={t("emptyTitle")} message={t("emptyMessage")} />}
      >
        {(note) => <ListRow icon="sticky-note-2" title={note.text} onPress={() => show(note)} />}
      </PagedList>
    </Sheet>
  );
}
