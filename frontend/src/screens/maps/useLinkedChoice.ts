import { gameOf } from "@ggr/domain/ids";
import { type NavigationProp, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { ChosenMarkers } from "../../components/map/session";
import { usePageMarkers } from "../../data/reader/pageMarkers";
import type { MapParams } from "./routes";
import { useSoughtMarkers } from "./useSoughtMarkers";

type Link = MapParams["Map"];

/** The markers that the address asks to see alone, if it names any. */
export function useLinkedChoice(link: Link): ChosenMarkers | undefined {
  const { t } = useTranslation("map");
  const navigation = useNavigation<NavigationProp<MapParams, "Map">>();
  const [liftedIn, setLiftedIn] = useState<Link | null>(null);
  const onPage = usePageMarkers(gameOf(link.id), link.page);
  const sought = useSoughtMarkers(link);
  const { ids, label } = link.page ? { ids: onPage, label: t("chosen.thisPage") } : sought;
  if (ids.length === 0) return undefined;
  return {
    label,
    ids,
    isOn: liftedIn !== link,
    setOn: (on) => setLiftedIn(on ? null : link),
    openMap: (id) => navigation.setParams({ id }),
  };
}
