import type { DatabaseEntry, EntryLocation } from "@ggr/domain/api/database";
import { groupsOf, numberLabel } from "@ggr/domain/database/entryFinder";
import { gameOf, ownerOf } from "@ggr/domain/ids";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useEntry, useLocations } from "../../data/database/database";
import { usePlacedMarker } from "../../data/maps/placedMarker";
import { isFound } from "../../data/progress/ticks";
import { Artwork } from "../database/Artwork";
import { EntryTick } from "../database/EntryTick";
import { StatTable } from "../database/StatTable";
import { joined } from "../map/describeMarker";
import { Button } from "../shared/Button";
import { Sheet } from "../shared/Sheet";
import { Column, Row } from "../shared/Stack";
import { Loaded } from "../shared/States";
import { Text } from "../shared/Text";
import { useVeiledTitles } from "../spoilers/useVeiledTitles";
import { Ground } from "./Ground";
import type { GlanceProps } from "./MarkerGlance";

/** The full entry has the rest. */
const MOST_STATS = 4;

/** An item or a creature, and where the next one is to be had, over the page that names it. */
export function EntryGlance({ id, words, onTick, onClose }: GlanceProps): ReactElement {
  const { t } = useTranslation("database");
  const navigation = useNavigation();
  const query = useEntry(id);

  function openEntry(): void {
    onClose();
    navigation.navigate("Item", { id });
  }

  return (
    <Sheet
      title={query.data?.name ?? (words || t("title"))}
      heading={query.data && <Heading entry={query.data} />}
      onClose={onClose}
    >
      <Loaded query={query}>
        {(entry) => (
          <>
            {entry.markerIds.length > 0 && <NextPlace entryId={id} onLeave={onClose} />}
            <Row justifyContent="space-between" flexWrap="wrap" marginLeft={-10}>
              <EntryTick entry={entry} kind={entry.kind} onToggle={onTick} />
              <Button icon="article" label={t("glance.open")} onPress={openEntry} />
            </Row>
            {entry.description !== "" && <Text>{entry.description}</Text>}
            {entry.stats.length > 0 && <StatTable stats={entry.stats.slice(0, MOST_STATS)} />}
          </>
        )}
      </Loaded>
    </Sheet>
  );
}

function Heading({ entry }: { entry: DatabaseEntry }): ReactElement {
  return (
    <Row gap={12}>
      <Artwork entry={entry} size={48} />
      <Column flex={1}>
        <Text type="title" heading={2} numberOfLines={3}>
          {entry.name}
        </Text>
        <Text type="caption" color="muted">
          {joined(numberLabel(entry), ...groupsOf(entry))}
        </Text>
      </Column>
    </Row>
  );
}

/** The first place that is left to find. It stays when that is ticked, under the player's eyes. */
function NextPlace({ entryId, onLeave }: { entryId: string; onLeave(): void }): ReactNode {
  const { t } = useTranslation("database");
  const locations = useLocations(entryId).data?.items;
  const titles = useVeiledTitles(gameOf(entryId));
  const next = useMemo(() => {
    const open = locations?.filter(({ locked }) => !locked) ?? [];
    return open.find(({ markerId }) => !isFound(markerId)) ?? open[0];
  }, [locations]);
  if (!locations?.length) return null;
  const count = locations.length;
  return (
    <Column gap={6}>
      {next && <PlaceGround location={next} onLeave={onLeave} />}
      <Text type="caption" color="muted">
        {next
          ? joined(
              titles.hidesMarker(next.markerId) ? titles.standIn : next.title,
              next.floorName,
              next.mapName,
              count > 1 && t("glance.oneOf", { count }),
            )
          : t("glance.allLocked")}
      </Text>
    </Column>
  );
}

function PlaceGround({
  location: { markerId },
  onLeave,
}: {
  location: EntryLocation;
  onLeave(): void;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <Ground
      marker={usePlacedMarker(markerId).marker}
      onOpenMap={() => {
        onLeave();
        navigation.navigate("Map", { id: ownerOf(markerId), marker: markerId });
      }}
    />
  );
}
