/** Autolinking overrides for the React Native CLI. */
module.exports = {
  dependencies: {
    // iOS decodes barcodes with AVFoundation. This pod would add Google's
    // ML Kit, which uploads usage metrics and has no opt-out.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
