import { execFileSync } from 'node:child_process';
import path from 'node:path';

import devConfig from '../../dev/app.config';
import packageJson from '../../package.json';
import withR8Optimization from '../../plugins/withR8Optimization';

function readTemplateFile(filePath) {
  const archivePath = path.join(path.dirname(require.resolve('expo/package.json')), 'template.tgz');
  return execFileSync('tar', ['-xzOf', archivePath, `package/${filePath}`], { encoding: 'utf8' });
}

test('the dev server has the identifiers that its i and a keys open', () => {
  expect(devConfig.ios.bundleIdentifier).toBe('app.sixwit');
  expect(devConfig.android.package).toBe('app.sixwit');
});

test('expo install keeps the Reanimated version that does not revert finished animations', () => {
  expect(packageJson.dependencies['react-native-reanimated']).toBe('4.5.5');
  expect(packageJson.expo.install.exclude).toContain('react-native-reanimated');
});

// Introspection omits build.gradle, so this applies the mod to the template that prebuild unpacks.
test('an Android release build uses the optimizing R8 rules', async () => {
  const config = withR8Optimization({ name: 'Sixwit', slug: 'sixwit' });

  const { modResults } = await config.mods.android.appBuildGradle({
    ...config,
    modRequest: {},
    modResults: { contents: readTemplateFile('android/app/build.gradle') },
  });

  expect(modResults.contents).toContain('getDefaultProguardFile("proguard-android-optimize.txt")');
});
