import { gameOf, ownerOf } from "@ggr/domain/ids";
import { placesOf, regionAt } from "@ggr/domain/mapView/places";
import { sumOf } from "@ggr/domain/playthrough/goals";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { isGone, isServerFault } from "../../data/api/client";
import { isLocked } from "../../data/maps/maps";
import { type PlacedMarker, usePlacedMarker } from "../../data/maps/placedMarker";
import { useGoals, useGroupTallies } from "../../data/playthrough/goals";
import { Screenshot } from "../checklists/Screenshot";
import { floorNameOn, joined, positionOn } from "../map/describeMarker";
import { FoundButton } from "../map/FoundButton";
import { LockedExtra } from "../map/LockedExtra";
import { MarkerFault } from "../map/MarkerFault";
import { MarkerHeading } from "../map/MarkerHeading";
import { MissableWarning } from "../map/MissableWarning";
import { FaultStrip } from "../shared/FaultStrip";
import { Sheet } from "../shared/Sheet";
import { Text } from "../shared/Text";
import { Ground } from "./Ground";

/** A longer description goes below Found, which must not need a scroll. */
const LONGEST_ABOVE = 160;

export interface GlanceProps {
  id: string;
  /** The link's, which stand in until the name has come. */
  words: string;
  onTick(): void;
  onClose(): void;
}

/** Where a marker is and whether it is found, over the page that names it. */
export function MarkerGlance({ id, words, onTick, onClose }: GlanceProps): ReactElement {
  const { t } = useTranslation("map");
  const navigation = useNavigation();
  const { marker, detail } = usePlacedMarker(id);
  const { data, error } = detail;
  const title = marker?.title || data?.title || words || t("marker.untitled");
  const summary = useSummary(gameOf(id), marker);
  const description = !!data?.description && <Text>{data.description}</Text>;
  const isShort = (data?.description.length ?? 0) <= LONGEST_ABOVE;

  function openMap(): void {
    onClose();
    navigation.navigate("Map", { id: ownerOf(id), marker: id });
  }

  function body(): ReactElement {
    if (isLocked(error)) return <LockedExtra gameId={gameOf(id)} />;
    if (error && isGone(error)) return <MarkerFault error={error} />;
    return (
      <>
        {(marker || !error) && <Ground marker={marker} onOpenMap={openMap} />}
        <FaultStrip queries={[detail]} />
        <MissableWarning markerId={id} />
        {error && !data && !isServerFault(error) && <MarkerFault error={error} />}
        {isShort && description}
        {/* A tick needs only the id, so no failure stands in its way. */}
        {(data ?? error) && <FoundButton markerId={id} title={title} onToggle={onTick} />}
        {!isShort && description}
        {data?.imageUrl && <Screenshot url={data.imageUrl} title={title} />}
      </>
    );
  }

  return (
    <Sheet
      title={title}
      heading={
        <MarkerHeading
          title={title}
          detail={summary}
          category={marker?.category}
          sharedId={marker?.id}
        />
      }
      onClose={onClose}
    >
      {body()}
    </Sheet>
  );
}

/** Its kind, how many of those are found on its map, and where on that it is. */
function useSummary(gameId: string, marker: PlacedMarker | undefined): string {
  const { t } = useTranslation("map");
  const goals = useGoals(gameId).data;
  const tallies = useGroupTallies(gameId, goals);
  if (!marker) return "";
  const { map, floor, point, category } = marker;
  const { done: found, total } = sumOf(
    (tallies ?? []).filter(({ group }) => {
      const kind = goals?.kinds[group.kind];
      const isOwn = kind?.type === "category" && kind.category.name === category?.name;
      return isOwn && group.ownerId === map.id;
    }),
  );
  return joined(
    category?.name,
    total > 0 && t("foundOf", { found, total }),
    floorNameOn(map, floor.id),
    regionAt(placesOf(map, undefined), floor.id, point),
    floor.tileUrlTemplate === null && positionOn(floor, point),
  );
}
