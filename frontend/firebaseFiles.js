const { existsSync } = require("node:fs");
const { join } = require("node:path");

const ANDROID_FIREBASE = "./google-services.json";
const IOS_FIREBASE = "./GoogleService-Info.plist";

/** Crashlytics is built in only when both of Firebase's files are here. */
const hasFirebase = [ANDROID_FIREBASE, IOS_FIREBASE].every((file) =>
  existsSync(join(__dirname, file)),
);

module.exports = { ANDROID_FIREBASE, IOS_FIREBASE, hasFirebase };
