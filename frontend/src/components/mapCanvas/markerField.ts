import type { Point } from "@ggr/domain/content/map";
import type { View } from "@ggr/domain/map/camera";
import { Clusters, type Pin } from "@ggr/domain/map/clusters";
import {
  type CategoryTraits,
  detailIn,
  layered,
  levelsAmong,
  traitsOf,
} from "@ggr/domain/map/layering";
import type { MarkerTable } from "@ggr/domain/map/markerTable";
import type { LiveMarkers } from "@ggr/domain/mapView/liveMarkers";
import type { Hindrance } from "@ggr/domain/mapView/visibility";
import { Kept } from "./kept";
import { SCENE_MARGIN } from "./scene";
import type { MapContent } from "./types";

/** This many of a path's steps to each side of the current one are kept out of clusters. */
const STEPS_LIFTED = 60;
const OFF_THE_PATH: (Hindrance | null)[] = ["found", "veiled"];

/** A marker that is drawn apart from the rest, with its number if it is a step of the path. */
export type LiftedPin = Pin & { step?: number };

export interface Arrangement {
  pins: Pin[];
  landmarks: Pin[];
  /** The path's markers, which are drawn over its line. */
  onPath: LiftedPin[];
  /** The selected marker and the path's current step, where they are on this floor. */
  selected: LiftedPin[];
}

/** Decides how the visible markers are drawn: alone, in clusters, or only from nearer. */
export class MarkerField {
  readonly table: MarkerTable;
  private readonly traits = new Kept<CategoryTraits>();
  private readonly levels = new Kept<number[]>();
  private readonly layers = new Kept<ReturnType<typeof layered>>();
  private readonly clusters = { ordinary: new Kept<Clusters>(), landmarks: new Kept<Clusters>() };
  private readonly steps = new Kept<number[]>();

  constructor(private readonly markers: LiveMarkers) {
    this.table = markers.table;
  }

  /** Where the path's steps are, with null for those on another floor, and the veiled but the current. */
  stops({ path, floor }: MapContent): (Point | null)[] {
    const hindranceOf = this.markers.rule();
    return this.stepsOf(path).map((marker, step) =>
      this.isOn(floor.id, marker) && (step === path?.current || hindranceOf(marker) !== "veiled")
        ? this.table.point(marker)
        : null,
    );
  }

  arrange(content: MapContent, view: View): Arrangement {
    const { table, markers } = this;
    const { categories } = content.map;
    const traits = this.traits.from([categories], () => traitsOf(table, categories));
    const { onPath, selected } = this.lift(content, traits);
    const lifted = [...onPath, ...selected].map(({ marker }) => marker);

    const shown = markers.shown();
    const levels = this.levels.from([shown, traits], () => levelsAmong(table, shown, traits));
    // Markers that were asked for by name are drawn from any distance.
    const detail = markers.filter.only ? Infinity : detailIn(view, levels);
    const layers = this.layers.from([shown, traits, detail, lifted.join()], () =>
      layered(table, shown, traits, detail, lifted),
    );
    const pinsOf = (layer: keyof typeof layers): Pin[] => {
      const kept = this.clusters[layer];
      const { collectible } = traits;
      const selection = {
        table,
        markers: layers[layer],
        found: markers.counts.ticked,
        collectible,
      };
      if (selection.markers.length === 0) return [];
      return kept.from(
        [layers, view, markers.tickRevision],
        () => new Clusters(selection, view, SCENE_MARGIN, kept.value?.pins),
      ).pins;
    };
    return { pins: pinsOf("ordinary"), landmarks: pinsOf("landmarks"), onPath, selected };
  }

  markersOf({ total, category, marker }: Pin): number[] {
    if (total === 1) return [marker];
    const isLandmark = this.traits.value?.landmark[category];
    return this.clusters[isLandmark ? "landmarks" : "ordinary"].value?.markersWith(marker) ?? [];
  }

  /** These show even in a category that is filtered out, since the player has asked for them. */
  private lift(
    { floor, selectedMarkerId, path }: MapContent,
    { collectible }: CategoryTraits,
  ): Pick<Arrangement, "onPath" | "selected"> {
    const { table, markers } = this;
    const steps = this.stepsOf(path);
    const current = path?.current ?? 0;
    const first = Math.max(0, current - STEPS_LIFTED);
    const near = [...steps.keys()].slice(first, first + 2 * STEPS_LIFTED);
    // The nearest step comes last, so it is on top, and numbers a marker that is visited twice.
    near.sort((a, b) => Math.abs(b - current) - Math.abs(a - current));
    const numbers = new Map(near.map((step) => [steps[step]!, step + 1]));
    const chosen = new Set([steps[current] ?? -1, table.indexOf(selectedMarkerId ?? "")]);

    const pinsOf = (some: Iterable<number>): LiftedPin[] =>
      [...some]
        .filter((marker) => this.isOn(floor.id, marker))
        .map((marker) => {
          const [x, y] = table.point(marker);
          const found = markers.counts.ticked[marker]!;
          const category = table.category[marker]!;
          const left = found ? 0 : collectible[category]!;
          return { x, y, total: 1, found, left, category, marker, step: numbers.get(marker) };
        });
    const hindranceOf = markers.rule();
    return {
      onPath: pinsOf(numbers.keys()).filter(
        ({ marker }) => !chosen.has(marker) && !OFF_THE_PATH.includes(hindranceOf(marker)),
      ),
      selected: pinsOf(chosen),
    };
  }

  private isOn(floorId: string, marker: number): boolean {
    return marker >= 0 && this.table.floorId(marker) === floorId;
  }

  private stepsOf(path: MapContent["path"]): number[] {
    const steps = path?.steps;
    return this.steps.from([steps], () => steps?.map(({ id }) => this.table.indexOf(id)) ?? []);
  }
}
