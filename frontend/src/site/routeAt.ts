import { linking } from "../navigation/linking";
import type { SCREENS } from "../navigation/routes";

export interface Route {
  name: keyof typeof SCREENS;
  params: Partial<Record<string, string>>;
  /** The navigator's state with that screen alone: a link also opens the tabs under it. */
  state: { routes: { name: string }[] };
}

/** The screen that the app would open at this address. */
export function routeAt(address: string): Route {
  const top = linking.getStateFromPath?.(address, linking.config)?.routes.at(-1);
  const { name = "NotFound", params = {} } = top?.state?.routes.at(-1) ?? top ?? {};
  return { name, params, state: { routes: [top ?? { name }] } } as Route;
}
