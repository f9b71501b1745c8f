module.exports = {
  dependencies: {
    // ML Kit is a static binary, which CocoaPods cannot link with the dynamic frameworks that Firebase needs.
    // iOS scans with its own detector instead.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
