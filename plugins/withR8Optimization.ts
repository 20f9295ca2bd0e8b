import { type ConfigPlugin, withAppBuildGradle } from 'expo/config-plugins';

/** Google Play requires optimized DEX code, and the template's rules file has `-dontoptimize`. */
const withR8Optimization: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (modConfig) => {
    modConfig.modResults.contents = modConfig.modResults.contents.replace(
      'proguard-android.txt',
      'proguard-android-optimize.txt',
    );
    return modConfig;
  });

export default withR8Optimization;
