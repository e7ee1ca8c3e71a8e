import type { Point } from "@ggr/domain/content/map";
import { useNavigation } from "@react-navigation/native";
import { useCallback, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { randomId } from "../../data/randomId";
import { notesShown, useNotes } from "../../data/community/notes";
import { usePendingMarkers } from "../../data/community/submissions";
import { useMarkerDetail } from "../../data/maps/maps";
import { showNotice } from "../../data/notices";
import { useUserId } from "../../data/session/session";
import type { MapSession } from "../map/session";
import type { MapTap, OverlayPin } from "../mapCanvas/types";

interface PlayerLayers {
  pins: OverlayPin[];
  /** False when the tap is not for these layers. */
  takeTap(tap: MapTap): boolean;
  startNote(point: Point): void;
  startMarker(): void;
}

/** What a member has on a map that nobody else sees: notes, pending markers and a pin being placed. */
export function usePlayerLayers({
  map,
  floor,
  markers,
  panel,
  canvas,
  open,
}: MapSession): PlayerLayers {
  const { t } = useTranslation(["community", "common"]);
  const navigation = useNavigation();
  const userId = useUserId();
  const notes = useNotes(map.id).data?.items;
  const shown = notesShown.useValue();
  const pending = usePendingMarkers(map.id);
  // A reviewer opens a pending marker that is not their own.
  const opened = useMarkerDetail(panel?.kind === "marker" ? panel.id : null).data;
  const reviewed = opened?.status === "pending" && opened.authorId !== userId ? opened : null;
  const placed = panel?.kind === "placing" ? panel.point : null;

  const pins = useMemo(
    (): OverlayPin[] => [
      ...(shown ? (notes ?? []) : []).map((note) => ({ ...note, kind: "note" as const })),
      ...(pending ?? [])
        .concat(reviewed ?? [])
        .map((marker) => ({ ...marker, kind: "pending" as const })),
      ...(placed
        ? [{ id: "", kind: "draft" as const, floorId: floor.id, x: placed[0], y: placed[1] }]
        : []),
    ],
    [shown, notes, pending, reviewed, placed, floor.id],
  );

  const place = useCallback(
    ([x, y]: Point) => open({ kind: "placing", point: [onFloor(x), onFloor(y)] }),
    [open],
  );

  return {
    pins,
    takeTap(tap) {
      if (placed) {
        if ("point" in tap) place(tap.point);
        if (tap.kind === "marker" && markers) place(markers.point(markers.indexOf(tap.id)));
        return true;
      }
      if (tap.kind !== "pin") return false;
      const { id, kind, x, y } = tap.pin;
      open(kind === "note" ? { kind, id, point: [x, y] } : { kind: "marker", id });
      return true;
    },
    startNote(point) {
      open({ kind: "note", id: randomId(), point });
      if (userId) return;
      // A thumb rests on a map by accident too, so a guest is asked and not taken away.
      const signIn = {
        label: t("common:settings.signIn"),
        run: () => navigation.navigate("SignIn"),
      };
      showNotice({ message: t("note.needsAccount"), action: signIn });
    },
    startMarker: useCallback(() => place(canvas.current?.centre() ?? [0.5, 0.5]), [place, canvas]),
  };
}

function onFloor(share: number): number {
  return Math.min(1, Math.max(0, share));
}
