import debounce from "lodash.debounce";
import { useEffect, useMemo, useState } from "react";

/** The value once it has stopped changing, for searches that call the server. */
export function useDebounced<Value>(value: Value, waitMs = 60): Value {
  const [settled, setSettled] = useState(value);
  const settle = useMemo(() => debounce(setSettled, waitMs), [waitMs]);
  useEffect(() => {
    settle(value);
    return settle.cancel;
  }, [value, settle]);
  return settled;
}
