import type { Point } from "@ggr/domain/content/map";
import type { View } from "@ggr/domain/map/camera";
import { Clusters, type Pin } from "@ggr/domain/map/clusters";
import type { MarkerTable } from "@ggr/domain/map/markerTable";
import { foundWithin, type TickChange } from "../../data/progress/ticks";
import { Kept } from "./kept";
import { SCENE_MARGIN } from "./scene";
import type { MapContent } from "./types";

/** This many of a path's steps to each side of the current one are kept out of clusters. */
const STEPS_LIFTED = 60;

export interface Arrangement {
  pins: Pin[];
  /** The path's markers, which are drawn over its line. */
  onPath: Pin[];
  /** The selected marker and the path's current step, where they are on this floor. */
  selected: Pin[];
}

/** Decides which of a table's markers are drawn, alone or in clusters, and follows their ticks. */
export class MarkerField {
  private readonly found: Uint8Array;
  private readonly clusters = new Kept<Clusters>();
  private readonly steps = new Kept<number[]>();
  private hidesFound = false;
  private revision = 0;

  constructor(readonly table: MarkerTable) {
    this.found = new Uint8Array(table.count);
    this.readTicks();
  }

  /** Takes a change of progress, and says whether it touched this map. */
  tick(changes: readonly TickChange[] | "all"): boolean {
    if (changes === "all") {
      this.readTicks();
      return true;
    }
    let touched = false;
    for (const { id, found } of changes) {
      const marker = this.table.indexOf(id);
      const step = marker < 0 ? 0 : Number(found) - this.found[marker]!;
      if (step === 0) continue;
      touched = true;
      this.found[marker]! += step;
      // Only a count changes, unless the tick also hides the marker or brings it back.
      const pin = this.clusters.value?.pinOf(marker);
      if (this.hidesFound) this.revision++;
      else if (pin) pin.found += step;
    }
    return touched;
  }

  /** Where the path's steps are, with null for those on other floors. */
  stops({ path, floor }: MapContent): (Point | null)[] {
    return this.stepsOf(path)
      .filter((marker) => marker >= 0)
      .map((marker) => (this.table.floorId(marker) === floor.id ? this.table.point(marker) : null));
  }

  /** The current step's place among `stops`, which leave out markers that have vanished. */
  currentStop({ path }: MapContent): number {
    const before = this.stepsOf(path).slice(0, path?.current ?? 0);
    return before.filter((marker) => marker >= 0).length;
  }

  arrange(content: MapContent, view: View): Arrangement {
    const { table, found } = this;
    const { floor, hiddenCategories, selectedMarkerId, path } = content;
    const hidesFound = (this.hidesFound = content.foundMode === "hide");
    const here = (markers: number[]): number[] =>
      [...new Set(markers)].filter((marker) => marker >= 0 && table.floorId(marker) === floor.id);

    const steps = this.stepsOf(path);
    const current = path?.current ?? null;
    const chosen = selectedMarkerId ? table.indexOf(selectedMarkerId) : -1;
    const selected = here([steps[current ?? -1] ?? -1, chosen]);
    const first = Math.max(0, (current ?? 0) - STEPS_LIFTED);
    const onPath = here(steps.slice(first, first + 2 * STEPS_LIFTED)).filter(
      (marker) => !selected.includes(marker) && !(hidesFound && found[marker]),
    );

    const lifted = [...onPath, ...selected];
    const inputs = [view, floor.id, hiddenCategories, hidesFound, lifted.join(), this.revision];
    const clusters = this.clusters.from(inputs, () => {
      const categories = Uint8Array.from(table.categoryIds, (id) =>
        Number(!hiddenCategories.has(id)),
      );
      const selection = { table, categories, found, hidesFound, lifted };
      const place = table.floorIds.indexOf(floor.id);
      const previous = this.clusters.value?.pins;
      return new Clusters({ ...selection, floor: place }, view, SCENE_MARGIN, previous);
    });
    const alone = (marker: number): Pin => {
      const [x, y] = table.point(marker);
      return { x, y, total: 1, found: found[marker]!, marker };
    };
    return { pins: clusters.pins, onPath: onPath.map(alone), selected: selected.map(alone) };
  }

  markersOf(pin: Pin): number[] {
    return pin.total === 1 ? [pin.marker] : (this.clusters.value?.markersOf(pin) ?? []);
  }

  private stepsOf(path: MapContent["path"]): number[] {
    const ids = path?.markerIds;
    return this.steps.from([ids], () => ids?.map((id) => this.table.indexOf(id)) ?? []);
  }

  private readTicks(): void {
    this.found.fill(0);
    for (const id of foundWithin(this.table.mapId).keys()) {
      const marker = this.table.indexOf(id);
      if (marker >= 0) this.found[marker] = 1;
    }
    this.revision++;
  }
}
