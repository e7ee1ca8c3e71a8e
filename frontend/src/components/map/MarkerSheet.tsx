import type { MarkerDetail } from "@ggr/domain/api/maps";
import { gameOf } from "@ggr/domain/ids";
import { isCollectible } from "@ggr/domain/playthrough/collectibles";
import { useNavigation } from "@react-navigation/native";
import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { isLocked, useMarkerDetail } from "../../data/maps/maps";
import { useLive } from "../../data/mapView/useLiveMarkers";
import { Screenshot } from "../checklists/Screenshot";
import { PendingDetail } from "../community/PendingDetail";
import { Button } from "../shared/Button";
import type { IconName } from "../shared/Icon";
import { Sheet } from "../shared/Sheet";
import { Text } from "../shared/Text";
import { useVeiledTitles } from "../spoilers/useVeiledTitles";
import { describeMarker, joined } from "./describeMarker";
import { FoundButton } from "./FoundButton";
import { LockedExtra } from "./LockedExtra";
import { MarkerFault } from "./MarkerFault";
import { MarkerHeading } from "./MarkerHeading";
import { MissableWarning } from "./MissableWarning";
import type { MapSession } from "./session";

/** The page that is open beside the map. */
export interface PageBeside {
  id: string | undefined;
  onTick(): void;
}

interface Props {
  session: MapSession;
  id: string;
  stack?: string[];
  beside?: PageBeside;
  onHeight: (height: number) => void;
}

/** The name and the tick come from the marker table, so they work at once and offline. */
export function MarkerSheet({ session, id, stack, beside, onHeight }: Props): ReactElement {
  const { t } = useTranslation("map");
  const { map, markers, live, open, close } = session;
  const { data: detail, error } = useMarkerDetail(id);
  const marker = describeMarker(session, markers?.indexOf(id) ?? -1);
  const title = marker?.title || detail?.title || t("marker.untitled");
  const details = [
    { key: t("region"), value: marker?.regionName ?? "" },
    { key: t("marker.position"), value: marker?.position ?? "" },
    ...(detail?.details ?? []),
  ].filter(({ value }) => value);

  return (
    <Sheet
      seeThrough
      title={title}
      heading={
        <CountedHeading
          live={live}
          title={title}
          category={marker?.category}
          sharedId={detail?.status === "pending" ? undefined : id}
        />
      }
      onClose={close}
      onHeight={onHeight}
    >
      <MissableWarning markerId={id} />
      {marker && <FoundButton markerId={id} title={title} onToggle={beside?.onTick} />}
      {isLocked(error) && <LockedExtra gameId={map.gameId} />}
      {error && !detail && !isLocked(error) && <MarkerFault error={error} />}
      {!!detail?.description && <Text>{detail.description}</Text>}
      {details.length > 0 && <Details details={details} />}
      {detail && <MarkerLinks session={session} marker={detail} openPageId={beside?.id} />}
      {stack && (
        <Button
          icon="layers"
          label={t("marker.others", { count: stack.length - 1 })}
          onPress={() => open({ kind: "stack", ids: stack })}
        />
      )}
      {detail?.status === "pending" ? (
        <PendingDetail session={session} marker={detail} />
      ) : (
        detail?.imageUrl && <Screenshot url={detail.imageUrl} title={title} />
      )}
    </Sheet>
  );
}

/** It listens by itself, so that a tick does not draw the whole sheet again. */
function CountedHeading({
  live,
  ...heading
}: Pick<MapSession, "live"> & Omit<ComponentProps<typeof MarkerHeading>, "detail">): ReactElement {
  const { t } = useTranslation("map");
  const { category } = heading;
  useLive(live, () => live?.tickRevision);
  const tally = category && isCollectible(category) && live?.counts.ofCategory(category.id);
  const detail = joined(category?.name, tally && t("foundOf", { ...tally }));
  return <MarkerHeading {...heading} detail={detail} />;
}

function Details({ details }: Pick<MarkerDetail, "details">): ReactElement {
  return (
    <View role="list" style={styles.details}>
      {details.map(({ key, value }, place) => (
        <View key={place} role="listitem" style={styles.detail}>
          <Text color="muted" style={styles.key}>
            {key}
          </Text>
          <Text selectable style={styles.value}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

function MarkerLinks({
  session,
  marker,
  openPageId,
}: {
  session: MapSession;
  marker: MarkerDetail;
  openPageId: string | undefined;
}): ReactElement | null {
  const { t } = useTranslation("map", { keyPrefix: "marker" });
  const { navigate } = useNavigation();
  const { id, itemId } = marker;
  const titles = useVeiledTitles(gameOf(id));
  const pages = marker.pages.filter((page) => page.id !== openPageId);
  const holding = session.paths.filter(
    ({ kind, steps }) => kind === "checklist" && steps.some((step) => step.id === id),
  );
  // The checklist that the player is following is the one they expect to go back to.
  const main = holding.find((path) => path === session.followed?.path)?.id ?? marker.checklistId;
  if (!itemId && !main && pages.length === 0) return null;

  const link = (key: string, icon: IconName, label: string, onPress: () => void): ReactElement => (
    <Button key={key} icon={icon} label={label} onPress={onPress} style={styles.link} />
  );
  const checklist = (listId: string, label: string): ReactElement =>
    link(listId, "checklist", label, () => navigate("Checklist", { id: listId, marker: id }));
  return (
    <View style={styles.links}>
      {itemId && link("item", "inventory-2", t("item"), () => navigate("Item", { id: itemId }))}
      {main && checklist(main, t("checklist"))}
      {holding.map(
        ({ id: listId, name }) => listId !== main && checklist(listId, t("alsoOn", { name })),
      )}
      {pages.map((page) =>
        link(page.id, "menu-book", t("page", titles.page(page)), () =>
          navigate("Reader", { id: gameOf(id), pageId: page.id, peek: "1" }),
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  link: { flexGrow: 1, maxWidth: "100%", minHeight: 44 },
  details: { gap: 4 },
  detail: { flexDirection: "row", gap: 12 },
  key: { flex: 2 },
  value: { flex: 3 },
});
