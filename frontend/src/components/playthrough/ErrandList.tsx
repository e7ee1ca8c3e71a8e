import type { Errand } from "@ggr/domain/content/playthrough";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type Outlook, useOutlook } from "../../data/playthrough/outlook";
import { usePlaythrough } from "../../data/playthrough/steps";
import { Screen } from "../shared/Screen";
import { Empty, Loaded } from "../shared/States";
import { ErrandRow } from "./ErrandRow";
import { headed, HeadedList } from "./HeadedList";

interface Props {
  gameId: string;
  list: "behind" | "missables";
  sectionsOf(outlook: Outlook): [title: string, errands: readonly Errand[]][];
}

/** A screen of steps and markers that can be ticked where they stand. */
export function ErrandList({ gameId, list, sectionsOf }: Props): ReactElement {
  const { t } = useTranslation("playthrough");
  const outlook = useOutlook(gameId);
  const lines = sectionsOf(outlook).flatMap(([title, errands]) =>
    headed(
      title,
      errands.map((errand) => ({
        key: errand.tickId,
        type: "errand",
        draw: () => (
          <ErrandRow errand={errand} outlook={outlook} marksMissable={list === "behind"} />
        ),
      })),
    ),
  );
  return (
    <Screen title={t(list)}>
      <Loaded query={usePlaythrough(gameId)}>
        {() =>
          lines.length > 0 ? (
            <HeadedList lines={lines} />
          ) : (
            <Empty icon="task-alt" title={t(`none.${list}`)} message={t("none.hint")} />
          )
        }
      </Loaded>
    </Screen>
  );
}
