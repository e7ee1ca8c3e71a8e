import { type NavigationProp, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";
import { afterThePage } from "../../data/reader/afterThePage";
import { type Reading, useReading, arrivalAt } from "../../data/reader/useReading";
import type { ReaderParams } from "./routes";

type Params = ReaderParams["Reader"];

/** A sitting whose address follows the open page, and which follows a link to another. */
export function useAddressedReading(params: Params): Reading {
  const navigation = useNavigation<NavigationProp<ReaderParams, "Reader">>();
  const opening = { pageId: params.pageId, peek: !!params.peek, top: !!params.top };
  const reading = useReading(params.id, opening);
  const { id: pageId, title } = reading.entry ?? {};
  const peek = reading.visit.mode === "peeking" ? "1" : undefined;
  /** Page ids that we have put in the address and not yet seen there, oldest first. */
  const written = useRef([params.pageId]);

  const followAddress = useEffectEvent(() => {
    const own = written.current.indexOf(params.pageId);
    written.current = written.current.slice(own < 0 ? Infinity : own + 1);
    if (own >= 0) return;
    const visit = arrivalAt(params.id, opening);
    if (visit.pageId && visit.pageId !== pageId) {
      reading.move({ ...visit, type: "jump", pageId: visit.pageId });
    }
  });
  useEffect(() => followAddress(), [params.pageId]);

  const writeAddress = useEffectEvent(() => {
    // On iPhones a swipe from anywhere would leave the reader instead of turning back a page.
    navigation.setOptions({ title, fullScreenGestureEnabled: false });
    if (!pageId || (params.pageId === pageId && params.peek === peek && !params.top)) return;
    if (params.pageId !== pageId) written.current.push(pageId);
    navigation.setParams({ pageId, peek, top: undefined });
  });
  useEffect(() => afterThePage(() => writeAddress()), [pageId, peek, title]);
  return reading;
}
