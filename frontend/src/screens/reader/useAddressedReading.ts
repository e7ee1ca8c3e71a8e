import { anchorAt } from "@ggr/domain/site/addresses";
import type { Opening } from "@ggr/domain/reader/journey";
import { type NavigationProp, useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useEffectEvent, useRef } from "react";
import { afterThePage } from "../../data/reader/afterThePage";
import { type Reading, useReading } from "../../data/reader/useReading";
import type { ReaderParams } from "./routes";

type Params = ReaderParams["Reader"];

/** A sitting whose address follows the open page, and which follows a link to another. */
export function useAddressedReading(params: Params): Reading {
  const navigation = useNavigation<NavigationProp<ReaderParams, "Reader">>();
  const anchor = params.at === undefined ? undefined : anchorAt(params.at);
  const opening: Opening = {
    pageId: params.pageId,
    peek: !!params.peek,
    find: params.find,
    step: params.step,
    anchor,
  };
  const reading = useReading(params.id, opening);
  const { sitting, visit } = reading;
  const { id: pageId, title } = reading.entry ?? {};
  const peek = visit.lookingUp ? "1" : undefined;
  const { step } = visit.target;
  /** Addresses that we have written and not yet seen, oldest first. */
  const address = `${params.pageId} ${params.step} ${params.at}`;
  const written = useRef([address]);

  const followAddress = useEffectEvent(() => {
    const own = written.current.indexOf(address);
    written.current = written.current.slice(own < 0 ? Infinity : own + 1);
    if (own < 0) sitting.reopen(opening);
  });
  useEffect(() => followAddress(), [address]);

  const writeAddress = useEffectEvent(() => {
    navigation.setOptions({ title });
    // Once the player reads on, a reload is no longer a look at the step.
    const sought = peek && step;
    const at = peek && visit.target.anchor === anchor ? params.at : undefined;
    const next = `${pageId} ${sought} ${at}`;
    if (!pageId || (next === address && params.peek === peek)) return;
    if (next !== address) written.current.push(next);
    navigation.setParams({ pageId, peek, step: sought, at, find: undefined });
  });
  useEffect(() => afterThePage(() => writeAddress()), [pageId, peek, step, title, visit.serial]);

  useFocusEffect(
    useCallback(() => {
      sitting.comeBack();
      return () => sitting.flush();
    }, [sitting]),
  );
  return reading;
}
