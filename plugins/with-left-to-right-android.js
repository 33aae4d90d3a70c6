const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** The app is in English, and a mirrored layout would draw the map outside its viewport. */
module.exports = function withLeftToRightAndroid(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    return modConfig;
  });
};
