import type { Camera } from "@ggr/domain/map/camera";
import { changedView, type MapView, restoreMapView } from "@ggr/domain/mapView/view";
import { useEffect, useState, useSyncExternalStore } from "react";
import { type StoredValue, storedValue } from "../storage/storedValue";

/** How one open map stands. Each change is also stored, for the next time that it opens. */
export class RememberedView {
  view: MapView;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly store: StoredValue<MapView>) {
    this.view = store.get();
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  readonly change = (changes: Partial<MapView>): void => {
    this.save(changes);
    for (const listener of this.listeners) listener();
  };

  /** Tells no listener, since a move must not cause a render. */
  readonly rememberCamera = (camera: Camera): void => this.save({ camera });

  private save(changes: Partial<MapView>): void {
    this.view = changedView(this.view, changes);
    void this.store.set(changedView(this.store.get(), changes));
  }
}

const stores = new Map<string, StoredValue<MapView>>();

function storeOf(mapId: string): StoredValue<MapView> {
  if (!stores.has(mapId)) stores.set(mapId, storedValue(`mapView/${mapId}`, restoreMapView));
  return stores.get(mapId)!;
}

/** Null until the device has been read. It is read once, so another tab cannot move this map. */
export function useRememberedView(mapId: string): RememberedView | null {
  const store = storeOf(mapId);
  const [remembered, setRemembered] = useState<RememberedView | null>(null);
  useEffect(() => void store.loaded.then(() => setRemembered(new RememberedView(store))), [store]);
  return remembered;
}

/** Renders again only when this part of the view changes. */
export function useViewPart<Part extends keyof MapView>(
  remembered: RememberedView,
  part: Part,
): MapView[Part] {
  return useSyncExternalStore(remembered.subscribe, () => remembered.view[part]);
}
