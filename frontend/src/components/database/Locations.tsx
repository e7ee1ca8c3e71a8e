import { ownerOf } from "@ggr/domain/ids";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useLocations } from "../../data/database/database";
import { Button } from "../shared/Button";
import { ListRow } from "../shared/ListRow";
import { Section } from "../shared/Section";
import { Loaded } from "../shared/States";

const SHOWN_AT_FIRST = 10;
const SHOWN_PER_PRESS = 50;

/** Where an item or a creature is found. Each line opens the map at its marker. */
export function Locations({ entryId }: { entryId: string }): ReactElement {
  const { t } = useTranslation("database");
  const navigation = useNavigation();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  return (
    <Section title={t("locations")}>
      <Loaded query={useLocations(entryId)}>
        {({ items }) => (
          <>
            {items.slice(0, shown).map(({ markerId, title, floorName, mapName, locked }) => (
              <ListRow
                key={markerId}
                icon={locked ? "lock" : "place"}
                title={title}
                detail={[floorName, mapName, locked && t("lockedLocation")]
                  .filter(Boolean)
                  .join(" · ")}
                onPress={() =>
                  navigation.navigate("Map", { id: ownerOf(markerId), marker: markerId })
                }
              />
            ))}
            {items.length > shown && (
              <Button
                look="quiet"
                label={t("moreLocations", { total: items.length - shown })}
                onPress={() => setShown(shown + SHOWN_PER_PRESS)}
              />
            )}
          </>
        )}
      </Loaded>
    </Section>
  );
}
