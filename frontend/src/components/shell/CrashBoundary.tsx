import i18next from "i18next";
import { Component, type ReactNode } from "react";
import { reportFault } from "../../platform/crashReports";
import { Button } from "../shared/Button";
import { Empty } from "../shared/States";

interface Props {
  children: ReactNode;
  /** Offers a way off a screen that keeps failing. */
  onBack?: () => void;
}

/** Keeps a fault in one screen from taking the app down, and reports it. */
export class CrashBoundary extends Component<Props, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: Error): void {
    reportFault(error);
  }

  override render(): ReactNode {
    const { children, onBack } = this.props;
    if (!this.state.crashed) return children;
    return (
      <Empty
        icon="error-outline"
        title={i18next.t("crashTitle")}
        message={i18next.t("crashMessage")}
      >
        <Button
          look="primary"
          label={i18next.t("retry")}
          onPress={() => this.setState({ crashed: false })}
        />
        {onBack && <Button label={i18next.t("back")} onPress={onBack} />}
      </Empty>
    );
  }
}
