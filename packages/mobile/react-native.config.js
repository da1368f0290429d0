module.exports = {
  dependencies: {
    // Its ML Kit is reported to break simulator builds, and iOS reads QR codes itself.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
