import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { SheetInput } from "../../platform/SheetInput";
import { GameSearch } from "../search/GameSearch";
import { Sheet } from "../shared/Sheet";

interface Props {
  guideId: string;
  /** What was last typed here, kept by the reader between openings. */
  lastQuery: { current: string };
  onOpen: (query: string, pageIds: string[], pageId: string) => void;
  onClose: () => void;
}

export function SearchSheet({ guideId, lastQuery, onOpen, onClose }: Props): ReactElement {
  const { t } = useTranslation("search");
  const [typed, setTyped] = useState(lastQuery.current);
  useEffect(() => void (lastQuery.current = typed), [lastQuery, typed]);
  return (
    <Sheet tall title={t("title")} onClose={onClose}>
      <GameSearch
        gameId={guideId}
        typed={typed}
        onType={setTyped}
        field={{ Input: SheetInput }}
        onLeave={onClose}
        onPage={onOpen}
      />
    </Sheet>
  );
}
