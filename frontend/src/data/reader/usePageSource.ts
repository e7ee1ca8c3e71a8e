import { useMemo } from "react";
import { pageSource, type PageSource } from "./pageSource";

export function usePageSource(guideId: string): PageSource {
  return useMemo(() => pageSource(guideId), [guideId]);
}
