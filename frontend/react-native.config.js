const { hasFirebase } = require("./firebaseFiles");

// Firebase's native build fails without its config files, so it is linked only with them.
const UNLINKED = { platforms: { ios: null, android: null } };

module.exports = {
  dependencies: {
    ...(!hasFirebase && {
      "@react-native-firebase/app": UNLINKED,
      "@react-native-firebase/crashlytics": UNLINKED,
    }),
    // Without a client of its own, an iPhone signs in to Google through the browser.
    ...(!process.env.EXPO_PUBLIC_GOOGLE_IOS_ID && {
      "react-native-nitro-google-signin": { platforms: { ios: null } },
    }),
  },
};
