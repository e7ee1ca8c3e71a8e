import type { Camera } from "../map/camera";

export const FOUND_MODES = ["show", "fade", "hide"] as const;
export type FoundMode = (typeof FOUND_MODES)[number];

/** The route or checklist being followed. */
export interface Following {
  kind: "route" | "checklist";
  id: string;
  /** From 0. */
  step: number;
}

/** How a player last had a map. Ids that a later publish removed are ignored, not dropped. */
export interface MapView {
  floorId: string | null;
  camera: Camera | null;
  /** The hidden ones are listed, so that a newly published category shows. */
  hiddenCategoryIds: string[];
  foundMode: FoundMode;
  following: Following | null;
  skipFound: boolean;
}

/** Each part falls back on its own, so one damaged value spoils no other. */
export function restoreMapView(stored: unknown): MapView {
  const saved = Object(stored) as Record<keyof MapView, unknown>;
  const hidden = Array.isArray(saved.hiddenCategoryIds) ? saved.hiddenCategoryIds : [];
  return {
    floorId: typeof saved.floorId === "string" ? saved.floorId : null,
    camera: restoreCamera(saved.camera),
    hiddenCategoryIds: hidden.filter((id) => typeof id === "string"),
    foundMode: FOUND_MODES.find((mode) => mode === saved.foundMode) ?? "fade",
    following: restoreFollowing(saved.following),
    skipFound: saved.skipFound === true,
  };
}

function restoreCamera(stored: unknown): Camera | null {
  const { x, y, zoom, bearing, pitch } = Object(stored) as Camera;
  const camera = { x, y, zoom, bearing, pitch };
  return Object.values(camera).every(Number.isFinite) ? camera : null;
}

function restoreFollowing(stored: unknown): Following | null {
  const { kind, id, step } = Object(stored) as Following;
  const whole = ["route", "checklist"].includes(kind) && typeof id === "string";
  return whole && Number.isInteger(step) && step >= 0 ? { kind, id, step } : null;
}
