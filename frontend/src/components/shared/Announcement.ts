import { NavigationContext } from "@react-navigation/native";
import { Children, isValidElement, type ReactNode, use, useEffect } from "react";
import { announce } from "../../platform/announce";

/** A count that changes with each keystroke is said once, when it has settled. */
const SETTLE_MS = 500;

function wordsOf(node: ReactNode): string {
  return Children.toArray(node)
    .map((child) =>
      isValidElement<{ children?: ReactNode }>(child) ? wordsOf(child.props.children) : child,
    )
    .join("");
}

/** What `aria-live` does in a browser, for phones. A screen under another says nothing. */
export function Announcement({ of, urgent }: { of: ReactNode; urgent: boolean }): null {
  const screen = use(NavigationContext);
  const words = wordsOf(of);
  useEffect(() => {
    const say = (): void => {
      if (words && (screen?.isFocused() ?? true)) announce(words, urgent);
    };
    const timer = setTimeout(say, urgent ? 0 : SETTLE_MS);
    return () => clearTimeout(timer);
  }, [words, urgent, screen]);
  return null;
}
