import { Component, type ReactElement, type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ApiError } from "../../data/api/client";
import { useOnline } from "../../data/api/connection";
import { reportFault } from "../../platform/crashReports";
import { Failure, Loading } from "../shared/States";
import { loadedPainter, loadPainter } from "./loadPainter";
import type { PainterProps } from "./MapPainter";

/** Keeps a failure of the graphics from taking the rest of the screen with it. */
class Guard extends Component<{ message: string; children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override componentDidCatch(error: unknown): void {
    reportFault(error);
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    const retry = (): void => this.setState({ failed: false });
    return <Failure error={new Error(this.props.message)} onRetry={retry} />;
  }
}

/** The painter, once its code has loaded. */
export function PainterHost(props: PainterProps): ReactElement {
  const { t } = useTranslation("mapCanvas");
  const online = useOnline();
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState<"waiting" | "loaded" | "failed">("waiting");
  const Painter = loadedPainter();

  useEffect(() => {
    if (Painter) return;
    loadPainter().then(
      () => setOutcome("loaded"),
      () => setOutcome("failed"),
    );
  }, [Painter, attempt, online]);

  if (Painter) {
    return (
      <Guard message={t("cannotDraw")}>
        <Painter {...props} />
      </Guard>
    );
  }
  if (outcome !== "failed") return <Loading />;
  return <Failure error={new ApiError("offline", "")} onRetry={() => setAttempt(attempt + 1)} />;
}
