import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useTickId } from "../../data/playthrough/goals";
import { setFound, useFound } from "../../data/progress/ticks";
import { Text } from "../shared/Text";
import { Tick } from "../shared/Tick";

interface Props {
  entry: { id: string; name: string };
  kind: "item" | "creature";
  /** In a list the box stands alone, and is named with the entry. */
  inList?: boolean;
}

/** Whether the player owns an item or has caught a creature. */
export function EntryTick({ entry: { id, name }, kind, inList }: Props): ReactElement {
  const { t } = useTranslation("database");
  const tickId = useTickId(id);
  const state = t(`ticked.${kind}`);
  return (
    <Tick
      label={inList ? t("tickedEntry", { name, state }) : state}
      subject={id}
      checked={useFound(tickId)}
      onChange={(ticked) => setFound(tickId, ticked, name)}
    >
      {!inList && <Text type="strong">{state}</Text>}
    </Tick>
  );
}
