import type { Camera } from "@ggr/domain/map/camera";
import { type MapView, restoreMapView } from "@ggr/domain/mapView/view";
import { useEffect, useMemo, useRef, useState } from "react";
import { type StoredValue, storedValue } from "../storage/storedValue";

type Changes = Partial<MapView> | ((view: MapView) => Partial<MapView>);

export interface RememberedView {
  /** Its camera stays the one that the map opened with, since a move must not cause a render. */
  view: MapView;
  change(changes: Changes): void;
  rememberCamera(camera: Camera): void;
}

const stores = new Map<string, StoredValue<MapView>>();

function storeOf(mapId: string): StoredValue<MapView> {
  if (!stores.has(mapId)) stores.set(mapId, storedValue(`mapView/${mapId}`, restoreMapView));
  return stores.get(mapId)!;
}

/** Null until the device has been read. It is read once, so another tab cannot move this map. */
export function useRememberedView(mapId: string): RememberedView | null {
  const store = storeOf(mapId);
  const [view, setView] = useState<MapView | null>(null);
  const latest = useRef<MapView>(null);
  useEffect(() => void store.loaded.then(() => setView((latest.current = store.get()))), [store]);

  const actions = useMemo(() => {
    const save = (changes: Partial<MapView>): void =>
      void store.set({ ...store.get(), ...changes });
    return {
      change(asked: Changes): void {
        if (!latest.current) return;
        const changes = typeof asked === "function" ? asked(latest.current) : asked;
        setView((latest.current = { ...latest.current, ...changes }));
        save(changes);
      },
      rememberCamera: (camera: Camera) => save({ camera }),
    };
  }, [store]);
  return view && { view, ...actions };
}
