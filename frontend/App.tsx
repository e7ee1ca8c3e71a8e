import { QueryClientProvider } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { PreviewSlot } from "./src/components/preview/PreviewSlot";
import { BackgroundWork } from "./src/components/shell/BackgroundWork";
import { CrashBoundary } from "./src/components/shell/CrashBoundary";
import { GuestOffer } from "./src/components/shell/GuestOffer";
import { NoticeHost } from "./src/components/shell/NoticeHost";
import { Themed } from "./src/components/shell/Themed";
import { queryClient } from "./src/data/api/queryClient";
import { useDeviceState } from "./src/data/deviceState";
import "./src/i18n/i18n";
import { RootNavigator } from "./src/navigation/RootNavigator";
import { GestureRoot } from "./src/platform/GestureRoot";

export default function App(): ReactElement | null {
  if (!useDeviceState()) return null;
  return (
    <GestureRoot>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queryClient}>
          <Themed>
            <PreviewSlot />
            <CrashBoundary>
              <RootNavigator />
            </CrashBoundary>
            <NoticeHost />
            <GuestOffer />
            <BackgroundWork />
          </Themed>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
