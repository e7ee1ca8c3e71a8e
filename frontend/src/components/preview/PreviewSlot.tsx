import { useSelector } from "@legendapp/state/react";
import { lazy, type ReactElement, Suspense } from "react";
import { previewing$ } from "../../data/preview/previewing";

const PreviewBar = lazy(() => import("./PreviewBar"));

/** Empty, and loads nothing, unless the server is an editor's preview. */
export function PreviewSlot(): ReactElement {
  return <Suspense>{useSelector(previewing$) && <PreviewBar />}</Suspense>;
}
