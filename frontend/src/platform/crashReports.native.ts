import Constants from "expo-constants";

type Crashlytics = typeof import("@react-native-firebase/crashlytics");

let record: (error: Error) => void = () => {};

/** Does nothing in a build made without Firebase's config files. */
export function startCrashReports(): void {
  if (!Constants.expoConfig?.extra?.hasFirebase) return;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- it throws without its native half
  const sdk = require("@react-native-firebase/crashlytics") as Crashlytics;
  // Getting the instance installs the handlers that report crashes.
  const crashlytics = sdk.getCrashlytics();
  record = (error) => sdk.recordError(crashlytics, error);
}

/** Reports a fault that the app survived. Only the error goes out: no account, no content. */
export function reportFault(error: unknown): void {
  record(error instanceof Error ? error : new Error(String(error)));
}
