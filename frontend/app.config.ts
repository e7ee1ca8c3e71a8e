import { existsSync } from "node:fs";
import type { ExpoConfig } from "expo/config";

const APP_ID = "app.gameguidereader";
const PAGE_COLOR = "#0e0e13";
const ANDROID_FIREBASE = "./google-services.json";
const IOS_FIREBASE = "./GoogleService-Info.plist";

/** Crashlytics is built in only when both of Firebase's files are here. */
const hasFirebase = existsSync(ANDROID_FIREBASE) && existsSync(IOS_FIREBASE);

const INTERFACE_FONTS = [
  {
    fontFamily: "Manrope",
    folder: "manrope",
    file: "Manrope",
    weights: { 400: "400Regular", 600: "600SemiBold", 700: "700Bold" },
  },
  {
    fontFamily: "Space Grotesk",
    folder: "space-grotesk",
    file: "SpaceGrotesk",
    weights: { 700: "700Bold" },
  },
].map(({ fontFamily, folder, file, weights }) => ({
  fontFamily,
  fontDefinitions: Object.entries(weights).map(([weight, name]) => ({
    path: `../node_modules/@expo-google-fonts/${folder}/${name}/${file}_${name}.ttf`,
    weight: Number(weight),
  })),
}));

const config: ExpoConfig = {
  name: "Game Guide Reader",
  slug: "game-guide-reader",
  version: "0.1.0",
  scheme: "gameguidereader",
  orientation: "default",
  userInterfaceStyle: "automatic",
  backgroundColor: PAGE_COLOR,
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    usesAppleSignIn: true,
    infoPlist: { FirebaseSessionsEnabled: false },
    ...(hasFirebase && { googleServicesFile: IOS_FIREBASE }),
  },
  android: { package: APP_ID, ...(hasFirebase && { googleServicesFile: ANDROID_FIREBASE }) },
  web: { bundler: "metro", output: "single" },
  extra: { hasFirebase },
  plugins: [
    "expo-secure-store",
    "expo-apple-authentication",
    [
      "expo-font",
      {
        android: { fonts: INTERFACE_FONTS },
        ios: {
          fonts: INTERFACE_FONTS.flatMap((font) => font.fontDefinitions.map(({ path }) => path)),
        },
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: "Choose a screenshot to add to a marker or an achievement.",
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ["expo-build-properties", { ios: hasFirebase ? { useFrameworks: "dynamic" } : {} }],
    ...(hasFirebase ? ["@react-native-firebase/app", "@react-native-firebase/crashlytics"] : []),
  ],
};

export default config;
