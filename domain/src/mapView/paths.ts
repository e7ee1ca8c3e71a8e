import type { ChecklistSummary } from "../api/checklists";
import type { Route } from "../content/map";
import { childId, ownerOf } from "../ids";
import type { MarkerTable } from "../map/markerTable";
import { checklistRowsOf } from "../progress/tickIds";
import type { Following } from "./view";

export interface PathStep {
  /** What its tick is stored under. */
  id: string;
  /** On this map, on another, among the extras that the player lacks, or without a marker. */
  where: "here" | "elsewhere" | "locked" | "nowhere";
  /** A route's words for it. */
  text?: string;
}

/** A route or a whole checklist: something to follow step by step. */
export interface MapPath extends Pick<Following, "kind" | "id"> {
  name: string;
  steps: PathStep[];
}

type IsFound = (id: string) => boolean;

/** Those with a step on this map. */
export function pathsOn(
  table: MarkerTable,
  routes: readonly Route[],
  checklists: readonly ChecklistSummary[],
): MapPath[] {
  const ofRoute = ({ id, name, steps: open, lockedSteps = [] }: Route): MapPath => {
    const steps = open.map(({ markerId, text }): PathStep => ({
      id: markerId,
      where: "here",
      text,
    }));
    // The server does not name a locked step's marker.
    for (const number of lockedSteps) {
      steps.splice(number - 1, 0, { id: childId(id, `${number}`), where: "locked" });
    }
    const known = steps.filter((step) => step.where === "locked" || table.indexOf(step.id) >= 0);
    return { kind: "route", id, name, steps: known };
  };
  const ofChecklist = ({
    id,
    guideId,
    name,
    locationIds,
    lockedIds,
  }: ChecklistSummary): MapPath => {
    const locked = new Set(lockedIds);
    const whereIs = (tickId: string): PathStep["where"] => {
      if (locked.has(tickId)) return "locked";
      if (table.indexOf(tickId) >= 0) return "here";
      return [table.mapId, checklistRowsOf(guideId)].includes(ownerOf(tickId))
        ? "nowhere"
        : "elsewhere";
    };
    const steps = locationIds.map((tickId) => ({ id: tickId, where: whereIs(tickId) }));
    return { kind: "checklist", id, name, steps };
  };
  return [...routes.map(ofRoute), ...checklists.map(ofChecklist)].filter(({ steps }) =>
    steps.some(({ id }) => ownerOf(id) === table.mapId),
  );
}

export function followingAt({ kind, id, steps }: MapPath, step: number): Following {
  return { kind, id, step, stepId: steps[step]!.id };
}

/** The step that was current, wherever an edit has moved it. If it is gone, the one in its place. */
export function currentStep({ steps }: MapPath, { step, stepId }: Following): number {
  const places = [...steps.keys()];
  // Release 0.1.0 stored only a number, and counted only the steps on the map.
  const [found] =
    stepId === undefined
      ? places.filter((place) => steps[place]!.where === "here").slice(step)
      : places
          .filter((place) => steps[place]!.id === stepId)
          .sort((a, b) => Math.abs(a - step) - Math.abs(b - step));
  return found ?? Math.min(step, steps.length - 1);
}

/** The nearest step in that direction that is not passed over, or null when there is none. */
export function stepFrom(
  steps: readonly PathStep[],
  step: number,
  direction: 1 | -1,
  passOver: (step: PathStep) => boolean,
): number | null {
  for (let next = step + direction; next >= 0 && next < steps.length; next += direction) {
    if (!passOver(steps[next]!)) return next;
  }
  return null;
}

/** Where a player takes up a path: at the first step still to find, on this map if there is one. */
export function firstOpenStep(steps: readonly PathStep[], isFound: IsFound): number {
  return (
    stepFrom(steps, -1, 1, ({ id, where }) => where !== "here" || isFound(id)) ??
    stepFrom(steps, -1, 1, ({ id, where }) => where === "locked" || isFound(id)) ??
    stepFrom(steps, -1, 1, ({ where }) => where !== "here") ??
    0
  );
}

/** The first step still to find on another map, once this map has none. */
export function stepOnward(steps: readonly PathStep[], isFound: IsFound): number | null {
  if (steps.some(({ id, where }) => where === "here" && !isFound(id))) return null;
  return stepFrom(steps, -1, 1, ({ id, where }) => where !== "elsewhere" || isFound(id));
}

/** The ids that count towards finishing a path, each once. */
export function countedIds({ steps }: MapPath): string[] {
  return [...new Set(steps.filter(({ where }) => where !== "locked").map(({ id }) => id))];
}
