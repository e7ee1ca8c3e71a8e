import { PREVIEW_PATH, type PreviewState } from "@ggr/domain/preview";
import { useEffect, useState } from "react";
import { http } from "../api/client";
import { queryClient } from "../api/queryClient";

const RETRY_MS = 1000;

/** Follows the previewed folder, and has every screen read again when it has changed. */
export function usePreviewState(): PreviewState | undefined {
  const [state, setState] = useState<PreviewState>();
  useEffect(() => {
    const stop = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const follow = (after: string): void => {
      const config = { signal: stop.signal };
      http.get<PreviewState>(`${PREVIEW_PATH}?after=${after}`, config).then(
        ({ data }) => {
          if (data.edition !== after) {
            setState(data);
            void queryClient.invalidateQueries();
          }
          follow(data.edition);
        },
        () => {
          if (!stop.signal.aborted) timer = setTimeout(() => follow(after), RETRY_MS);
        },
      );
    };
    follow("");
    return () => {
      stop.abort();
      clearTimeout(timer);
    };
  }, []);
  return state;
}
