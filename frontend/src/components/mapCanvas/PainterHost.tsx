import { Component, type ReactElement, type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useOnline } from "../../data/api/connection";
import { reportFault } from "../../platform/crashReports";
import { FloorPreview } from "./FloorPreview";
import { loadedPainter, loadPainter } from "./loadPainter";
import type { PainterProps } from "./MapPainter";
import { PainterWait } from "./PainterWait";

/** The painter starts to load by then, even if the floor's picture has not come. */
const PICTURE_FIRST_MS = 3000;
/** A shorter wait needs no words. */
const QUIET_MS = 400;

interface GuardProps {
  fallback: (retry: () => void) => ReactNode;
  children: ReactNode;
}

/** Keeps a failure of the graphics from taking the rest of the screen with it. */
class Guard extends Component<GuardProps, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override componentDidCatch(error: unknown): void {
    reportFault(error);
  }

  override render(): ReactNode {
    const { fallback, children } = this.props;
    return this.state.failed ? fallback(() => this.setState({ failed: false })) : children;
  }
}

/** The painter once its code has loaded, and the floor's picture until then. */
export function PainterHost({
  onShowList,
  ...props
}: PainterProps & { onShowList?: () => void }): ReactElement {
  const { t } = useTranslation("mapCanvas");
  const { stage, content, driver } = props;
  const template = content.floor.tileUrlTemplate;
  const online = useOnline();
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState<"quiet" | "slow" | "loaded" | "failed">("quiet");
  // On a slow connection, the painter's megabytes would hold the picture back.
  const [mayLoad, setMayLoad] = useState(!template);
  const Painter = loadedPainter();

  useEffect(() => {
    if (Painter) return;
    const timers = [
      setTimeout(() => setMayLoad(true), PICTURE_FIRST_MS),
      setTimeout(() => setOutcome((was) => (was === "quiet" ? "slow" : was)), QUIET_MS),
    ];
    return () => timers.forEach(clearTimeout);
  }, [Painter]);

  useEffect(() => {
    if (Painter || !mayLoad) return;
    setOutcome((was) => (was === "failed" ? "slow" : was));
    loadPainter().then(
      () => setOutcome("loaded"),
      () => setOutcome("failed"),
    );
  }, [Painter, mayLoad, attempt, online]);

  const standIn = (onRetry: () => void, fault?: string): ReactElement => (
    <>
      {template && (
        <FloorPreview
          key={template}
          floor={content.floor}
          template={template}
          frame={driver.frame}
          onSettled={() => setMayLoad(true)}
        />
      )}
      {(fault || outcome === "slow") && (
        <PainterWait fault={fault} onRetry={onRetry} onShowList={onShowList} stage={stage} />
      )}
    </>
  );
  if (!Painter) {
    return standIn(
      () => setAttempt(attempt + 1),
      outcome === "failed" ? t("cannotLoad") : undefined,
    );
  }
  return (
    <Guard fallback={(retry) => standIn(retry, t("cannotDraw"))}>
      <Painter {...props} />
    </Guard>
  );
}
