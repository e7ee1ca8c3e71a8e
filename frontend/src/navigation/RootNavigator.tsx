import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import {
  createNavigationContainerRef,
  DarkTheme,
  type InitialState,
  NavigationContainer,
  type Theme,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ReactElement, useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { VerdictNotices } from "../components/community/VerdictNotices";
import { BehindFrost, type BlurTarget } from "../components/shared/Frosted";
import { TabStrip } from "../components/shell/TabStrip";
import { UnderTabStrip } from "../components/shell/UnderTabStrip";
import { signInWanted } from "../data/session/session";
import GuidesScreen from "../screens/guides/GuidesScreen";
import { PALETTES } from "../theme/palettes";
import { usePalette } from "../theme/usePalette";
import { lazyScreen, preloaded } from "./lazyScreen";
import { linking } from "./linking";
import { SCREENS, STACK_SCREENS, type StackParams, TAB_SCREENS } from "./routes";
import { useWarmUp } from "./useWarmUp";

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();
const OPTIONS = { headerShown: false };
/** From iOS 26 a swipe anywhere goes back, and would take a pan of the map or a turn of a page. */
const STACK_OPTIONS = { ...OPTIONS, fullScreenGestureEnabled: false };

preloaded(SCREENS.Guides!, GuidesScreen);

const tabScreens = TAB_SCREENS.map(([name, entry]) => (
  <Tabs.Screen key={name} name={name} component={lazyScreen(entry)} />
));
const stackScreens = STACK_SCREENS.map(([name, entry]) => (
  <Stack.Screen key={name} name={name} component={lazyScreen(entry)} />
));

export const navigator = createNavigationContainerRef<StackParams>();

function Home(): ReactElement {
  const [shownTab, setShownTab] = useState<BlurTarget>();
  return (
    <Tabs.Navigator
      screenOptions={OPTIONS}
      backBehavior="history"
      screenLayout={({ children }) => (
        <UnderTabStrip onShown={setShownTab}>{children}</UnderTabStrip>
      )}
      tabBar={(props) => (
        <BehindFrost value={shownTab}>
          <TabStrip {...props} />
        </BehindFrost>
      )}
    >
      {tabScreens}
    </Tabs.Navigator>
  );
}

function useNavigatorTheme(): Theme {
  const palette = usePalette();
  return useMemo(() => {
    const { cyanText: primary, page: background, surface: card, text, border } = palette;
    const colors = { ...DarkTheme.colors, primary, background, card, text, border };
    return { ...DarkTheme, dark: palette === PALETTES.dark, colors };
  }, [palette]);
}

/** `only` is for the server, which draws one screen and follows no address. */
export function RootNavigator({ only }: { only?: InitialState }): ReactElement {
  const { t } = useTranslation();
  useWarmUp();
  useEffect(() => signInWanted.on(() => navigator.isReady() && navigator.navigate("SignIn")), []);
  const formatter = (options?: { title?: string }): string =>
    [options?.title, t("appName")].filter(Boolean).join(" · ");
  return (
    <NavigationContainer
      ref={navigator}
      {...(only ? { initialState: only } : { linking })}
      theme={useNavigatorTheme()}
      documentTitle={{ formatter }}
    >
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Home" component={Home} />
        {stackScreens}
      </Stack.Navigator>
      <VerdictNotices onOpen={() => navigator.navigate("Submissions")} />
    </NavigationContainer>
  );
}
