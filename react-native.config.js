module.exports = {
  dependencies: {
    // iOS scans with AVFoundation; the ML Kit pod does not build for current simulators.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
  },
};
