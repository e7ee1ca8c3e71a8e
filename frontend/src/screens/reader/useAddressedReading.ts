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
  const opening: Opening = { pageId: params.pageId, peek: !!params.peek, step: params.step };
  const reading = useReading(params.id, opening);
  const { sitting, visit } = reading;
  const { id: pageId, title } = reading.entry ?? {};
  const peek = visit.lookingUp ? "1" : undefined;
  const { step } = visit.target;
  /** Addresses that we have written and not yet seen, oldest first. */
  const address = `${params.pageId} ${params.step}`;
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
    const next = `${pageId} ${sought}`;
    if (!pageId || (next === address && params.peek === peek)) return;
    if (next !== address) written.current.push(next);
    navigation.setParams({ pageId, peek, step: sought });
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
