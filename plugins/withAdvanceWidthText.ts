import { AndroidConfig, type ConfigPlugin, withAndroidStyles } from 'expo/config-plugins';

/**
 * React Native measures text by advance width, but from Android 15 a TextView wraps by glyph
 * bounds. A content-sized label with an overhanging glyph, such as Y, would lose its last word.
 */
const withAdvanceWidthText: ConfigPlugin = (config) =>
  withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'android:useBoundsForWidth',
      value: 'false',
      targetApi: '35',
    });
    return modConfig;
  });

export default withAdvanceWidthText;
