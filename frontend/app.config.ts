import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withAndroidManifest } from "expo/config-plugins";
import { ANDROID_FIREBASE, hasFirebase, IOS_FIREBASE } from "./firebaseFiles";

const APP_ID = process.env.APP_ID ?? "app.gameguidereader";
const PAGE_COLOR = "#0e0e13";
const MARK = "./assets/mark.png";
/** Android refuses plain HTTP outside debug builds unless the app asks for it. */
const usesCleartextTraffic = process.env.EXPO_PUBLIC_API_URL?.startsWith("http:") ?? false;
/** The website's links open the app. Phones check that with the server, and only over HTTPS. */
const linkHost = /^https:\/\/([^/:]+)\/?$/.exec(process.env.EXPO_PUBLIC_API_URL ?? "")?.[1];
/** As in domain/src/site/addresses.ts, which this file cannot import. */
const LINK_ROOTS = ["/guides", "/maps", "/items", "/creatures", "/achievements"];
/** Google's iOS library is called back at its client's id, reversed. */
const iosUrlScheme = process.env.EXPO_PUBLIC_GOOGLE_IOS_ID?.split(".").reverse().join(".");
const googlePlugin: ExpoConfig["plugins"] = iosUrlScheme
  ? [["react-native-nitro-google-signin", { iosUrlScheme }]]
  : [];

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
  icon: "./assets/icon.png",
  orientation: "default",
  userInterfaceStyle: "automatic",
  backgroundColor: PAGE_COLOR,
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    usesAppleSignIn: true,
    ...(linkHost && { associatedDomains: [`applinks:${linkHost}`] }),
    infoPlist: { FirebaseSessionsEnabled: false },
    ...(hasFirebase && { googleServicesFile: IOS_FIREBASE }),
  },
  android: {
    package: APP_ID,
    ...(linkHost && {
      intentFilters: [
        {
          action: "VIEW",
          autoVerify: true,
          category: ["BROWSABLE", "DEFAULT"],
          data: LINK_ROOTS.map((pathPrefix) => ({ scheme: "https", host: linkHost, pathPrefix })),
        },
      ],
    }),
    // The template and the libraries ask for these, and nothing here uses them.
    blockedPermissions: [
      "ACCESS_WIFI_STATE",
      "SYSTEM_ALERT_WINDOW",
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
    ].map((name) => `android.permission.${name}`),
    adaptiveIcon: { foregroundImage: MARK, backgroundColor: PAGE_COLOR },
    ...(hasFirebase && { googleServicesFile: ANDROID_FIREBASE }),
  },
  web: { bundler: "metro", output: "single", favicon: "./assets/icon.png" },
  extra: { hasFirebase },
  plugins: [
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    "./plugins/withBackups",
    "./plugins/withRoomForProgress",
    ["expo-splash-screen", { image: MARK, imageWidth: 220, backgroundColor: PAGE_COLOR }],
    "expo-apple-authentication",
    ...googlePlugin,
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
    [
      "expo-build-properties",
      {
        android: { usesCleartextTraffic },
        // Built with Xcode 27, an app without a scene manifest ends at launch.
        ios: { enableSceneSupport: true, ...(hasFirebase && { useFrameworks: "dynamic" }) },
      },
    ],
    // Later plugins run first, and Firebase's looks for a line that scene support removes.
    ...(hasFirebase ? ["@react-native-firebase/app", "@react-native-firebase/crashlytics"] : []),
  ],
};

// Crashlytics would also send an event for every session; iOS has the same switch above.
export default withAndroidManifest(config, (android) => {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.modResults);
  AndroidConfig.Manifest.addMetaDataItemToMainApplication(
    application,
    "firebase_sessions_enabled",
    "false",
  );
  return android;
});
