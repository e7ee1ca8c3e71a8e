import { type ReactNode, type Ref, useImperativeHandle, useState } from "react";
import { dismissTickNotice } from "../../data/progress/ticks";
import { EntryGlance } from "./EntryGlance";
import { MarkerGlance } from "./MarkerGlance";

/** A marker, an item or a creature that a page links to. */
export interface Named {
  kind: "marker" | "item";
  id: string;
  /** What the link says. */
  words: string;
}

export interface GlanceHandle {
  open(named: Named): void;
}

/** The sheet over a page. It holds what is open itself, so that the reader is not drawn again. */
export function Glance({ ref, onTick }: { ref: Ref<GlanceHandle>; onTick(): void }): ReactNode {
  const [named, setNamed] = useState<Named | null>(null);
  useImperativeHandle(ref, () => ({
    open(next) {
      dismissTickNotice();
      setNamed(next);
    },
  }));
  if (!named) return null;
  const Content = named.kind === "marker" ? MarkerGlance : EntryGlance;
  return <Content key={named.id} {...named} onTick={onTick} onClose={() => setNamed(null)} />;
}
