import { useMemo } from "react";
import { useCopySource } from "../downloads/copySource";
import { type PageSource, serverSource } from "./pageSource";

export function usePageSource(guideId: string): PageSource {
  const server = useMemo(() => serverSource(guideId), [guideId]);
  return useCopySource(guideId, server);
}
