import { RETURN_ADDRESS } from "@ggr/domain/accounts/browserReturn";
import { getStateFromPath, type LinkingOptions } from "@react-navigation/native";
import { createURL } from "expo-linking";
import { SERVER_ADDRESS } from "../platform/serverAddress";
import { STACK_SCREENS, type StackParams, TAB_SCREENS } from "./routes";
import type { ScreenEntry } from "./screenTable";

function paths(screens: (readonly [string, ScreenEntry])[]): Record<string, string> {
  return Object.fromEntries(screens.map(([name, { path }]) => [name, path]));
}

export const linking: LinkingOptions<StackParams> = {
  prefixes: [createURL("/"), SERVER_ADDRESS],
  // On Android a sign-in in the browser also comes back as a link, which is not a screen.
  filter: (url) => !url.startsWith(RETURN_ADDRESS.phone),
  config: {
    // A link opens its screen over the tabs, so that Back has somewhere to go.
    initialRouteName: "Home",
    screens: { Home: { screens: paths(TAB_SCREENS) }, ...paths(STACK_SCREENS) },
  },
  getStateFromPath: (path, config) =>
    getStateFromPath(/^\/?(\?.*)?$/.test(path) ? "/guides" : path, config),
};
