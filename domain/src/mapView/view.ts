import type { Camera } from "../map/camera";

export const FOUND_MODES = ["show", "fade", "hide"] as const;
export type FoundMode = (typeof FOUND_MODES)[number];

/** The route or checklist being followed. */
export interface Following {
  kind: "route" | "checklist";
  id: string;
  /** From 0. */
  step: number;
  /** The id of what that step ticks, which outlasts an edit. Release 0.1.0 stored none. */
  stepId?: string;
}

/** How a player last had a map. Ids that a later publish removed are ignored, not dropped. */
export interface MapView {
  floorId: string | null;
  /** It counts only while the player is on its floor. */
  regionId: string | null;
  camera: Camera | null;
  /** The hidden ones are listed, so that a newly published category shows. */
  hiddenCategoryIds: string[];
  /** Those that the player switched on, which matters where the editor hides one at first. */
  shownCategoryIds: string[];
  foundMode: FoundMode;
  following: Following | null;
  skipFound: boolean;
}

/** Each part falls back on its own, so one damaged value spoils no other. */
export function restoreMapView(stored: unknown): MapView {
  const saved = Object(stored) as Record<keyof MapView, unknown>;
  return {
    floorId: typeof saved.floorId === "string" ? saved.floorId : null,
    regionId: typeof saved.regionId === "string" ? saved.regionId : null,
    camera: restoreCamera(saved.camera),
    hiddenCategoryIds: restoreIds(saved.hiddenCategoryIds),
    shownCategoryIds: restoreIds(saved.shownCategoryIds),
    foundMode: FOUND_MODES.find((mode) => mode === saved.foundMode) ?? "fade",
    following: restoreFollowing(saved.following),
    skipFound: saved.skipFound === true,
  };
}

/** The view after a change. Going to another floor leaves the region behind. */
export function changedView(view: MapView, changes: Partial<MapView>): MapView {
  const leaves = changes.floorId !== undefined && changes.floorId !== view.floorId;
  return { ...view, ...(leaves && { regionId: null }), ...changes };
}

function restoreIds(stored: unknown): string[] {
  return Array.isArray(stored) ? stored.filter((id) => typeof id === "string") : [];
}

function restoreCamera(stored: unknown): Camera | null {
  const { x, y, zoom, bearing, pitch } = Object(stored) as Camera;
  const camera = { x, y, zoom, bearing, pitch };
  return Object.values(camera).every(Number.isFinite) ? camera : null;
}

function restoreFollowing(stored: unknown): Following | null {
  const { kind, id, step, stepId } = Object(stored) as Following;
  const whole = ["route", "checklist"].includes(kind) && typeof id === "string";
  if (!whole || !Number.isInteger(step) || step < 0) return null;
  return typeof stepId === "string" ? { kind, id, step, stepId } : { kind, id, step };
}
