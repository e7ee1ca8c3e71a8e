import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Sheet } from "../shared/Sheet";
import { Column } from "../shared/Stack";
import { EntryList, EntryRow } from "./EntryList";
import type { LoadedSession } from "./session";

/** More than this many take a tall sheet. */
const FEW = 12;

interface Props {
  session: LoadedSession;
  ids: string[];
  onHeight: (height: number) => void;
}

/** Markers that share a spot, so that each can be opened or ticked. */
export function StackSheet({ session, ids, onHeight }: Props): ReactElement {
  const { t } = useTranslation("map");
  const { markers, close } = session;
  const entries = useMemo(
    () => ids.map((id) => markers.indexOf(id)).filter((index) => index >= 0),
    [markers, ids],
  );
  const tall = entries.length > FEW;
  const title = t("marker.stack", { count: entries.length });
  return (
    <Sheet tall={tall} seeThrough={!tall} title={title} onClose={close} onHeight={onHeight}>
      {tall ? (
        <EntryList session={session} entries={entries} stack={ids} />
      ) : (
        <Column>
          {entries.map((entry) => (
            <EntryRow key={entry} session={session} entry={entry} stack={ids} />
          ))}
        </Column>
      )}
    </Sheet>
  );
}
