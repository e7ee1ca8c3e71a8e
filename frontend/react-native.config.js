const { hasFirebase } = require("./firebaseFiles");

// Firebase's native build fails without its config files, so it is linked only with them.
const UNLINKED = { platforms: { ios: null, android: null } };

module.exports = {
  dependencies: hasFirebase
    ? {}
    : { "@react-native-firebase/app": UNLINKED, "@react-native-firebase/crashlytics": UNLINKED },
};
