const ANDROID_ONLY = {platforms: {ios: null}};

module.exports = {
  dependencies: {
    // iOS allows Bluetooth Classic only for accessories that Apple has licensed.
    'react-native-bluetooth-classic': ANDROID_ONLY,
    // On iOS this library needs a share extension, and Parchi has none.
    'react-native-receive-sharing-intent': ANDROID_ONLY,
  },
};
