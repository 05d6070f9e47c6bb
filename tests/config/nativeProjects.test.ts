import { execFileSync } from 'node:child_process';
import { cpSync, globSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST = 'ios/Wufud/Info.plist';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'wufud-prebuild-'));

/** Returns a generated file without the whitespace between its tags. */
const readGeneratedFile = (filePath) =>
  readFileSync(path.join(projectDirectory, filePath), 'utf8').replace(/>\s+</g, '><');

beforeAll(() => {
  for (const entry of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(REPOSITORY_ROOT, entry), path.join(projectDirectory, entry), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

test.each([
  ['the Android identifier', 'android/app/build.gradle', /applicationId\W+app\.wufud\.field/],
  [
    'the iOS identifier',
    'ios/Wufud.xcodeproj/project.pbxproj',
    /PRODUCT_BUNDLE_IDENTIFIER\W+app\.wufud\.field/,
  ],
  ['no Android backup', ANDROID_MANIFEST, 'android:allowBackup="false"'],
  ['no database in a device transfer', ANDROID_MANIFEST, '@xml/secure_store_data_extraction_rules'],
  ['no cleartext traffic on iOS', INFO_PLIST, '<key>NSAllowsArbitraryLoads</key><false/>'],
  ['the automatic theme', INFO_PLIST, '<key>UIUserInterfaceStyle</key><string>Automatic</string>'],
  ['the raised storage limit', 'android/gradle.properties', 'AsyncStorage_db_size_in_MB=64'],
  [
    'a dark splash screen',
    'android/app/src/main/res/values-night/colors.xml',
    /splashscreen_background">#08151F/i,
  ],
])('the native projects have %s', (_description, filePath, expectedContent) => {
  expect(readGeneratedFile(filePath)).toMatch(expectedContent);
});

test('Android does not allow cleartext traffic', () => {
  expect(readGeneratedFile(ANDROID_MANIFEST)).not.toContain('usesCleartextTraffic="true"');
});

test.each([
  'RECORD_AUDIO',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
])('Android removes the %s permission', (permission) => {
  expect(readGeneratedFile(ANDROID_MANIFEST)).toMatch(
    new RegExp(`permission\\.${permission}"[^>]*tools:node="remove"`),
  );
});

test('iOS does not ask for the microphone', () => {
  expect(readGeneratedFile(INFO_PLIST)).not.toContain('NSMicrophoneUsageDescription');
});

test.each(['ar', 'en', 'id', 'ur'])('iOS has the camera and Face ID texts in %s', (language) => {
  const { ios } = JSON.parse(readGeneratedFile(`assets/locales/${language}.json`));
  const strings = readGeneratedFile(`ios/Wufud/Supporting/${language}.lproj/InfoPlist.strings`);
  expect(strings).toContain(ios.NSCameraUsageDescription);
  expect(strings).toContain(ios.NSFaceIDUsageDescription);
});

test.each([
  'android/**/ic_launcher_foreground.*',
  'android/**/splashscreen_logo.png',
  'ios/**/AppIcon.appiconset/*.png',
  'ios/**/SplashScreenLogo.imageset/*.png',
])('the icon or splash image %s is generated', (pattern) => {
  expect(globSync(pattern, { cwd: projectDirectory }).length).toBeGreaterThan(0);
});
