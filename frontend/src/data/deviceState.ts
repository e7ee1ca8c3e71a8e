import { useEffect, useState } from "react";
import { reportFault } from "../platform/crashReports";
import { api } from "./api/client";
import { watchConnection } from "./api/connection";
import { downloads } from "./downloads/records";
import { prefetchGuides } from "./guides/sources";
import { stepSettings } from "./playthrough/stepSettings";
import { prefs } from "./prefs/prefs";
import { loadProgress } from "./progress/loadProgress";
import { loadSession } from "./session/session";

async function loadDeviceState(): Promise<void> {
  await Promise.all([prefs.loaded, stepSettings.loaded, downloads.loaded, loadSession()]);
  await Promise.all([prefetchGuides(), loadProgress()]);
}

/** True once what the device has stored is in memory. The first screen waits for nothing else. */
export function useDeviceState(): boolean {
  const [loaded, setLoaded] = useState(false);
  useEffect(() => {
    void loadDeviceState()
      .catch(reportFault)
      .then(() => setLoaded(true));
    return watchConnection(() => api("GET /api/health"));
  }, []);
  return loaded;
}
