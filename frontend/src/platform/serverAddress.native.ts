import Constants from "expo-constants";

/** A development client looks for the API on the computer that serves its JavaScript. */
const developmentHost = Constants.expoConfig?.hostUri?.split(":")[0] ?? "localhost";

export const SERVER_ADDRESS: string = (
  process.env.EXPO_PUBLIC_API_URL ?? `http://${developmentHost}:8000`
).replace(/\/$/, "");
