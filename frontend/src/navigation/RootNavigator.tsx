import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import {
  createNavigationContainerRef,
  DarkTheme,
  NavigationContainer,
  type Theme,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ReactElement, useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { VerdictNotices } from "../components/community/VerdictNotices";
import { TabStrip } from "../components/shell/TabStrip";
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

preloaded(SCREENS.Guides!, GuidesScreen);

const tabScreens = TAB_SCREENS.map(([name, entry]) => (
  <Tabs.Screen key={name} name={name} component={lazyScreen(entry)} />
));
const stackScreens = STACK_SCREENS.map(([name, entry]) => (
  <Stack.Screen key={name} name={name} component={lazyScreen(entry)} />
));

export const navigator = createNavigationContainerRef<StackParams>();

function Home(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={OPTIONS}
      backBehavior="history"
      tabBar={(props) => <TabStrip {...props} />}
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

export function RootNavigator(): ReactElement {
  const { t } = useTranslation();
  useWarmUp();
  useEffect(() => signInWanted.on(() => navigator.isReady() && navigator.navigate("SignIn")), []);
  const formatter = (options?: { title?: string }): string =>
    [options?.title, t("appName")].filter(Boolean).join(" · ");
  return (
    <NavigationContainer
      ref={navigator}
      linking={linking}
      theme={useNavigatorTheme()}
      documentTitle={{ formatter }}
    >
      <Stack.Navigator screenOptions={OPTIONS}>
        <Stack.Screen name="Home" component={Home} />
        {stackScreens}
      </Stack.Navigator>
      <VerdictNotices onOpen={() => navigator.navigate("Submissions")} />
    </NavigationContainer>
  );
}
