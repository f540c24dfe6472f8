const {existsSync} = require('node:fs');

const hasIosFirebaseFile = existsSync(
  `${__dirname}/ios/GoogleService-Info.plist`,
);

module.exports = {
  dependencies: {
    // iOS scans with AVFoundation; the ML Kit pod does not build for current simulators.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
    // The build phase that uploads debug symbols fails without the Firebase file.
    '@react-native-firebase/crashlytics': hasIosFirebaseFile
      ? {}
      : {platforms: {ios: {scriptPhases: []}}},
  },
};
