import type { MarkerDetail } from "@ggr/domain/api/maps";
import { gameOf } from "@ggr/domain/ids";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { isGone, isOffline } from "../../data/api/client";
import { isLocked, useMarkerDetail } from "../../data/maps/maps";
import { useProgressVersion } from "../../data/progress/useProgress";
import { Screenshot } from "../checklists/Screenshot";
import { PendingDetail } from "../community/PendingDetail";
import { Button } from "../shared/Button";
import type { IconName } from "../shared/Icon";
import { Sheet } from "../shared/Sheet";
import { Row } from "../shared/Stack";
import { Text } from "../shared/Text";
import { FoundButton } from "./FoundButton";
import { LockedExtra } from "./LockedExtra";
import { MarkerHeading } from "./MarkerHeading";
import { describeMarker, type MapSession } from "./session";

interface Props {
  session: MapSession;
  id: string;
  stack?: string[];
  onHeight: (height: number) => void;
}

/** The name and the tick come from the marker table, so they work at once and offline. */
export function MarkerSheet({ session, id, stack, onHeight }: Props): ReactElement {
  const { t } = useTranslation("map");
  const { map, markers, counts, open, close } = session;
  const { data: detail, error } = useMarkerDetail(id);
  useProgressVersion();
  const marker = describeMarker(session, markers?.indexOf(id) ?? -1);
  const title = marker?.title || detail?.title || t("marker.untitled");
  const category = marker?.category;
  const tally = category && counts?.ofCategory(category.id);
  const summary = tally ? `${category.name} · ${t("foundOf", { ...tally })}` : "";

  function explain(fault: Error): string {
    if (isOffline(fault)) return t("marker.offline");
    return isGone(fault) ? t("marker.gone") : fault.message;
  }

  return (
    <Sheet
      seeThrough
      title={title}
      heading={<MarkerHeading title={title} detail={summary} category={category} />}
      onClose={close}
      onHeight={onHeight}
    >
      {marker && <FoundButton markerId={id} title={title} />}
      {isLocked(error) && <LockedExtra gameId={map.gameId} />}
      {error && !detail && !isLocked(error) && <Text color="muted">{explain(error)}</Text>}
      {!!detail?.description && <Text>{detail.description}</Text>}
      {detail && <MarkerLinks marker={detail} />}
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

function MarkerLinks({ marker }: { marker: MarkerDetail }): ReactElement | null {
  const { t } = useTranslation("map", { keyPrefix: "marker" });
  const { navigate } = useNavigation();
  const { id, itemId, checklistId, pages } = marker;
  if (!itemId && !checklistId && pages.length === 0) return null;

  const link = (key: string, icon: IconName, label: string, onPress: () => void): ReactElement => (
    <Button key={key} icon={icon} label={label} onPress={onPress} style={styles.link} />
  );
  return (
    <Row flexWrap="wrap" gap={8}>
      {itemId && link("item", "inventory-2", t("item"), () => navigate("Item", { id: itemId }))}
      {checklistId &&
        link("checklist", "checklist", t("checklist"), () =>
          navigate("Checklist", { id: checklistId, marker: id }, { pop: true }),
        )}
      {pages.map((page) =>
        link(page.id, "menu-book", t("page", page), () =>
          navigate("Reader", { id: gameOf(id), pageId: page.id, peek: "1" }),
        ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ link: { flexGrow: 1, maxWidth: "100%", minHeight: 44 } });
