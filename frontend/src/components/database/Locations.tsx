import type { EntryLocation } from "@ggr/domain/api/database";
import { gameOf, ownerOf } from "@ggr/domain/ids";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useLocations } from "../../data/database/database";
import { Button } from "../shared/Button";
import { ListRow } from "../shared/ListRow";
import { Section } from "../shared/Section";
import { Loaded } from "../shared/States";
import { useVeiledTitles } from "../spoilers/useVeiledTitles";

const SHOWN_AT_FIRST = 10;
const SHOWN_PER_PRESS = 50;

/** The id and name of each map that has any, unless each has only one. */
function mapsOf(locations: EntryLocation[]): [id: string, name: string][] {
  const open = locations.filter(({ locked }) => !locked);
  const maps = new Map(open.map(({ markerId, mapName }) => [ownerOf(markerId), mapName]));
  return open.length > maps.size ? [...maps] : [];
}

/** Where an item or a creature is found. Each line opens the map at its marker. */
export function Locations({ entryId, name }: { entryId: string; name: string }): ReactElement {
  const { t } = useTranslation(["database", "search"]);
  const titles = useVeiledTitles(gameOf(entryId));
  const navigation = useNavigation();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  return (
    <Section title={t("locations")}>
      <Loaded query={useLocations(entryId)}>
        {({ items }) => (
          <>
            {mapsOf(items).map(([id, map], _, maps) => (
              <Button
                key={id}
                icon="map"
                label={maps.length > 1 ? t("search:showAllOn", { map }) : t("search:showAll")}
                onPress={() => navigation.navigate("Map", { id, item: entryId, named: name })}
              />
            ))}
            {items.slice(0, shown).map(({ markerId, title, floorName, mapName, locked }) => (
              <ListRow
                key={markerId}
                icon={locked ? "lock" : "place"}
                title={titles.hidesMarker(markerId) ? titles.standIn : title}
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
