import type { Tally } from "@ggr/domain/mapView/liveCounts";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { showNotice } from "../../data/notices";
import { resetFound } from "../../data/progress/ticks";
import { Button } from "../shared/Button";
import { ListRow } from "../shared/ListRow";
import { Sheet } from "../shared/Sheet";
import { Column } from "../shared/Stack";
import { Text } from "../shared/Text";

interface Props {
  /** Says how far a reset reaches. */
  note: string;
  onClose: () => void;
  /** A `ResetRow` for each part that can be reset. */
  children: ReactNode;
}

export function ResetSheet({ note, onClose, children }: Props): ReactElement {
  const { t } = useTranslation("map");
  return (
    <Sheet title={t("reset.title")} onClose={onClose}>
      <Text color="muted">{note}</Text>
      <Column>{children}</Column>
    </Sheet>
  );
}

interface RowProps {
  name: string;
  badge: ReactNode;
  tally: Tally;
  tickIds: () => string[];
}

/** Its Undo stays for as long as the sheet does, well after the notice has gone. */
export function ResetRow({ name, badge, tally, tickIds }: RowProps): ReactElement {
  const { t } = useTranslation(["map", "common"]);
  const [done, setDone] = useState<{ undo: () => void } | null>(null);
  const undoable = tally.found === 0 && done;

  function press(): void {
    if (!undoable) return setDone({ undo: resetFound(tickIds()) });
    undoable.undo();
    showNotice(null);
    setDone(null);
  }

  return (
    <ListRow
      title={name}
      detail={t("foundOf", { ...tally })}
      leading={badge}
      trailing={
        <Button
          look={undoable ? "outline" : "danger"}
          label={undoable ? t("common:undo") : t("reset.do")}
          aria-label={t(undoable ? "reset.undoNamed" : "reset.doNamed", { name })}
          disabled={!undoable && tally.found === 0}
          onPress={press}
        />
      }
    />
  );
}
