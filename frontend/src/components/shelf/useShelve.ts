import type { ShelfStatus } from "@ggr/domain/api/shelf";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { showNotice } from "../../data/notices";
import { shelve, undoShelving } from "../../data/shelf/shelf";

/** Null is off the shelves. */
type Place = ShelfStatus | null;

interface Shelving {
  /** Says what happened in a notice, which offers Undo. True when it was saved. */
  moveTo(place: Place): Promise<boolean>;
  busy: boolean;
}

export function useShelve({ id, title }: { id: string; title: string }): Shelving {
  const { t } = useTranslation(["shelf", "common"]);
  // An id, because a list hands this row's component to another game as it scrolls.
  const [busyId, setBusyId] = useState<string | null>(null);
  const save = (change: Promise<void>): Promise<boolean> =>
    change.then(
      () => true,
      ({ message: reason }: Error) => {
        showNotice({ message: t("notSaved", { reason }) });
        return false;
      },
    );
  return {
    busy: busyId === id,
    async moveTo(place) {
      setBusyId(id);
      const saved = await save(shelve(id, place));
      setBusyId(null);
      if (saved) {
        showNotice({
          message: t(place ? `${place}.moved` : "removed", { title }),
          action: { label: t("common:undo"), run: () => void save(undoShelving(id)) },
        });
      }
      return saved;
    },
  };
}
