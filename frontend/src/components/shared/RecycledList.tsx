import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type Ref, useImperativeHandle, useRef } from "react";
import { Keyboard, Platform, StyleSheet, View } from "react-native";
import { cellMark, sortCells } from "../../platform/readingOrder";

/** A changed list shows its new first rows, instead of holding the old ones in place. */
const NO_ANCHORING = { disabled: true };
/** On the web "on-drag" goes by any scroll, also the one back to the top while the player types. */
const DISMISS_BY_TOUCH = {
  keyboardDismissMode: "none",
  onTouchMove: () => Keyboard.dismiss(),
} as const;

interface Props<Row> extends Omit<FlashListProps<Row>, "onCommitLayoutEffect"> {
  ref?: Ref<FlashListRef<Row>>;
}

/** A FlashList whose rows the Tab key and screen readers meet in the order they are drawn. */
export function RecycledList<Row>({ ref, renderItem, ...rest }: Props<Row>): ReactElement {
  const list = useRef<FlashListRef<Row>>(null);
  useImperativeHandle(ref, () => list.current!);
  return (
    <FlashList
      ref={list}
      renderItem={(cell) => (
        <View {...cellMark(cell.index)} style={styles.cell}>
          {renderItem?.(cell)}
        </View>
      )}
      maintainVisibleContentPosition={NO_ANCHORING}
      // The scroll view's ref is detached until the commit has ended.
      onCommitLayoutEffect={() =>
        queueMicrotask(() => sortCells(list.current?.getNativeScrollRef()?.getScrollableNode()))
      }
      {...rest}
      {...(Platform.OS === "web" && rest.keyboardDismissMode === "on-drag" && DISMISS_BY_TOUCH)}
    />
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1 } });
