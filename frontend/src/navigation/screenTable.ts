import type { ComponentType } from "react";

export interface ScreenEntry {
  /** Its web address and deep link; other params travel in the query string. */
  path: string;
  /** `warmUp` starts what its first opening would wait for, when that opening is likely. */
  load: () => Promise<{ default: ComponentType<never>; warmUp?: () => void }>;
}

/** An area's screens, by route name. Params are strings, so that every screen has an address. */
export type ScreenTable<Params> = Record<keyof Params, ScreenEntry>;

/** What a screen's component is given. It navigates with `useNavigation()`. */
export interface RouteProps<Name extends keyof ReactNavigation.RootParamList> {
  route: { params: ReactNavigation.RootParamList[Name] };
}
