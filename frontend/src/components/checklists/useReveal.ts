import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useCallback, useRef } from "react";
import type { View } from "react-native";

const MARGIN = 12;
const MOST_PASSES = 5;

export interface Reveal<Card> {
  list: RefObject<FlashListRef<Card> | null>;
  /** The view that the list fills. */
  frame: RefObject<View | null>;
  /** The row to bring into view. */
  row: RefObject<View | null>;
  reveal: (cardIndex: number) => Promise<void>;
}

/** Scrolls to the top of a card, and further if the wanted row of it is still below the fold. */
export function useReveal<Card>(): Reveal<Card> {
  const list = useRef<FlashListRef<Card>>(null);
  const frame = useRef<View>(null);
  const row = useRef<View>(null);
  const reveal = useCallback(async (index: number) => {
    // Cards not yet drawn have guessed heights, which change as others are measured on the way.
    for (let pass = 0; pass < MOST_PASSES; pass++) {
      const before = list.current?.getLayout(index)?.y;
      await list.current?.scrollToIndex({ index, animated: false });
      if (list.current?.getLayout(index)?.y === before) break;
    }
    frame.current?.measureInWindow((_x, frameTop, _width, frameHeight) =>
      row.current?.measureInWindow((_x, top, _width, height) => {
        const hidden = Math.min(top + height + MARGIN - frameHeight, top) - frameTop;
        const offset = (list.current?.getAbsoluteLastScrollOffset() ?? 0) + hidden;
        if (hidden > 0) list.current?.scrollToOffset({ offset, animated: false });
      }),
    );
  }, []);
  return { list, frame, row, reveal };
}
