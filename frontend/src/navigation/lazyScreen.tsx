import { type ComponentType, type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../components/shared/Screen";
import { Failure, Loading } from "../components/shared/States";
import { useGoBack } from "../components/shared/useGoBack";
import { CrashBoundary } from "../components/shell/CrashBoundary";
import { ApiError } from "../data/api/client";
import { useOnline } from "../data/api/connection";
import { allProgressLoaded } from "../data/progress/loadProgress";
import type { ScreenEntry } from "./screenTable";
import { useTakeOver } from "./useTakeOver";

const loaded = new Map<ScreenEntry, ComponentType>();

export async function preload(entry: ScreenEntry): Promise<void> {
  const [screen, { default: TokenProvider }] = await Promise.all([
    entry.load(),
    import("../theme/TokenProvider"),
    import("../i18n/allWords"),
    allProgressLoaded(),
  ]);
  const Content = screen.default as ComponentType;
  if (loaded.has(entry)) return;
  loaded.set(entry, (props) => (
    <TokenProvider>
      <Content {...props} />
    </TokenProvider>
  ));
}

/** For a screen that is in the first bundle, so that it draws without a spinner. */
export function preloaded(entry: ScreenEntry, component: ComponentType): void {
  loaded.set(entry, component);
}

/**
 * Loads a screen's code when it is first shown. `React.lazy` would remember a failed load for
 * good, and would hold a loaded screen back behind its fallback for 300 ms.
 */
export function lazyScreen(entry: ScreenEntry): ComponentType {
  return function LazyScreen(props): ReactElement {
    const { t } = useTranslation();
    const goBack = useGoBack();
    const online = useOnline();
    const [attempt, setAttempt] = useState(0);
    const [outcome, setOutcome] = useState<"waiting" | "loaded" | "failed">("waiting");
    const Content = loaded.get(entry);
    useTakeOver(!!Content || outcome === "failed");

    useEffect(() => {
      if (Content) return;
      preload(entry).then(
        () => setOutcome("loaded"),
        () => setOutcome("failed"),
      );
    }, [Content, attempt, online]);

    if (Content) {
      return (
        <CrashBoundary onBack={goBack}>
          <Content {...props} />
        </CrashBoundary>
      );
    }
    return (
      <Screen title={t("appName")}>
        {outcome === "failed" ? (
          <Failure error={new ApiError("offline", "")} onRetry={() => setAttempt(attempt + 1)} />
        ) : (
          <Loading />
        )}
      </Screen>
    );
  };
}
