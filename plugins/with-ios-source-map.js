const { withXcodeProject } = require('expo/config-plugins');

/**
 * Makes release builds write a source map, as they do by default on Android. Hermes then leaves
 * the debug information out of the bytecode.
 */
module.exports = function withIosSourceMap(config) {
  return withXcodeProject(config, (modConfig) => {
    modConfig.modResults.addBuildProperty(
      'SOURCEMAP_FILE',
      '"$(DERIVED_FILE_DIR)/main.jsbundle.map"',
      'Release',
    );
    return modConfig;
  });
};
