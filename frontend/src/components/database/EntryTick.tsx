import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useTickId } from "../../data/playthrough/goals";
import { setFound, useFound } from "../../data/progress/ticks";
import { Text } from "../shared/Text";
import { Tick } from "../shared/Tick";

interface Props {
  entry: { id: string; name: string };
  kind: "item" | "creature";
  /** Among other entries it is named with its own. On a line there is room only for the box. */
  place?: "line" | "tile";
  onToggle?: () => void;
}

/** Whether the player owns an item or has caught a creature. */
export function EntryTick({ entry: { id, name }, kind, place, onToggle }: Props): ReactElement {
  const { t } = useTranslation("database");
  const tickId = useTickId(id);
  const state = t(`ticked.${kind}`);
  return (
    <Tick
      label={place ? t("tickedEntry", { name, state }) : state}
      subject={id}
      checked={useFound(tickId)}
      onChange={(ticked) => {
        setFound(tickId, ticked, name);
        onToggle?.();
      }}
    >
      {place !== "line" && <Text type={place ? "caption" : "strong"}>{state}</Text>}
    </Tick>
  );
}
