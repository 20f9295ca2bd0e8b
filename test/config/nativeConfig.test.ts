import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PROJECT_ROOT = path.join(__dirname, '..', '..');

let config;
let infoPlist;
let androidManifest;
let androidStyles;
let gradleProperties;

beforeAll(() => {
  const output = execSync('npx expo config --type introspect --json', {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  });
  config = JSON.parse(output);
  const { ios, android } = config._internal.modResults;
  infoPlist = ios.infoPlist;
  androidManifest = android.manifest.manifest;
  androidStyles = android.styles.resources.style;
  gradleProperties = android.gradleProperties;
});

describe('both platforms', () => {
  test('use app.sixwit as the identifier', () => {
    expect(config.ios.bundleIdentifier).toBe('app.sixwit');
    expect(config.android.package).toBe('app.sixwit');
  });

  test('reference icon and splash images that exist', () => {
    const [, splash] = config.plugins.find((plugin) => plugin[0] === 'expo-splash-screen');
    const imagePaths = [
      config.icon,
      config.android.adaptiveIcon.foregroundImage,
      config.android.adaptiveIcon.monochromeImage,
      splash.image,
      splash.dark.image,
    ];

    const missingPaths = imagePaths.filter(
      (imagePath) => !existsSync(path.join(PROJECT_ROOT, imagePath)),
    );

    expect(missingPaths).toEqual([]);
  });
});

describe('iOS', () => {
  test('adopts the scene life cycle, without which iOS 27 stops the launch', () => {
    const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;

    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ]);
  });

  test('declares the launch screen that the iOS 27 SDK requires', () => {
    expect(infoPlist.UILaunchStoryboardName).toBe('SplashScreen');
  });

  test('declares no non-exempt encryption', () => {
    expect(infoPlist.ITSAppUsesNonExemptEncryption).toBe(false);
  });

  test('lets an iPad window resize', () => {
    expect(infoPlist.UIRequiresFullScreen).toBe(false);
  });

  test('follows the system color scheme', () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  test('locks iPhones to portrait', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationPortraitUpsideDown',
    ]);
  });

  test('supports iPads in all four orientations', () => {
    expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  });

  test('excludes AsyncStorage from backups', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('declares no tracking or data collection', () => {
    expect(config.ios.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test.each([
    ['DiskSpace', ['85F4.1', 'E174.1']],
    ['FileTimestamp', ['3B52.1', 'C617.1']],
    ['SystemBootTime', ['35F9.1']],
    ['UserDefaults', ['CA92.1']],
  ])('declares the required reasons for the %s API', (category, expectedReasons) => {
    expect(config.ios.privacyManifests.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: expectedReasons,
    });
  });
});

describe('Android', () => {
  test('wraps text by advance width, as React Native measures it', () => {
    const appTheme = androidStyles.find((style) => style.$.name === 'AppTheme');

    expect(appTheme.item).toContainEqual({
      $: { name: 'android:useBoundsForWidth', 'tools:targetApi': '35' },
      _: 'false',
    });
  });

  test('disables predictive back, under which BackHandler can miss events', () => {
    expect(androidManifest.application[0].$['android:enableOnBackInvokedCallback']).toBe('false');
  });

  test('runs R8 with optimization on release builds', () => {
    expect(gradleProperties).toContainEqual({
      type: 'property',
      key: 'android.enableMinifyInReleaseBuilds',
      value: 'true',
    });
    expect(config.plugins).toContain('./plugins/withR8Optimization.ts');
  });

  test('locks the main activity to portrait', () => {
    const [mainActivity] = androidManifest.application[0].activity;

    expect(mainActivity.$['android:screenOrientation']).toBe('portrait');
  });

  test('keeps the main activity when the region changes', () => {
    const [mainActivity] = androidManifest.application[0].activity;

    expect(mainActivity.$['android:configChanges'].split('|')).toContain('locale');
  });

  test('disables backup', () => {
    expect(androidManifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('excludes databases from device-to-device transfer', () => {
    const rules = readFileSync(
      path.join(PROJECT_ROOT, 'plugins/data_extraction_rules.xml'),
      'utf8',
    );

    expect(androidManifest.application[0].$['android:dataExtractionRules']).toBe(
      '@xml/data_extraction_rules',
    );
    expect(rules).toMatch(/<device-transfer>\s*<exclude domain="database" path="\." \/>/);
  });

  test('blocks every permission except INTERNET and VIBRATE', () => {
    const requestedPermissions = androidManifest['uses-permission']
      .filter((permission) => permission.$['tools:node'] !== 'remove')
      .map((permission) => permission.$['android:name']);

    expect(requestedPermissions.sort()).toEqual([
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  test('raises the AsyncStorage size limit to 256 MB', () => {
    expect(gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '256',
    });
  });
});
