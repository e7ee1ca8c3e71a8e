import { useNavigation } from "@react-navigation/native";
import { useEffect, useReducer, useRef } from "react";

/** The value as it was when its screen was last in view. */
export function useWhileInView<Value>(value: Value): Value {
  const navigation = useNavigation();
  const [, renderAgain] = useReducer((count: number) => count + 1, 0);
  const held = useRef(value);
  if (navigation.isFocused()) held.current = value;
  const isBehind = held.current !== value;
  useEffect(
    () => (isBehind ? navigation.addListener("focus", renderAgain) : undefined),
    [navigation, isBehind],
  );
  return held.current;
}
