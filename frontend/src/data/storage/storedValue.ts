import { observable } from "@legendapp/state";
import { useSelector } from "@legendapp/state/react";
import { deviceStorage, onStoredElsewhere, parseStored, trySave } from "./deviceStorage";

export interface StoredValue<Value> {
  /** Resolves once the stored value has replaced the default. */
  loaded: Promise<void>;
  get(): Value;
  set(value: Value): Promise<void>;
  onChange(listener: (value: Value) => void): () => void;
  /** The value, as a hook. */
  useValue(): Value;
}

/**
 * A small value that outlives the app. `restore` turns whatever is stored into a good value: it
 * gets undefined when nothing is, and must expect damage.
 */
export function storedValue<Value>(
  key: string,
  restore: (stored: unknown) => Value,
): StoredValue<Value> {
  let current = restore(undefined);
  let touched = false;
  const version$ = observable(0);
  const adopt = (value: Value): void => {
    current = value;
    version$.set((version) => version + 1);
  };

  onStoredElsewhere((changed, text) => {
    if (changed === key) adopt(restore(parseStored(text)));
  });

  return {
    loaded: deviceStorage.read(key).then(
      (text) => {
        if (!touched) adopt(restore(parseStored(text)));
      },
      () => {},
    ),
    get: () => current,
    async set(value) {
      touched = true;
      adopt(value);
      await trySave(key, () => deviceStorage.write(key, JSON.stringify(current)));
    },
    onChange: (listener) => version$.onChange(() => listener(current)),
    useValue() {
      useSelector(version$);
      return current;
    },
  };
}
