import { execSync } from 'node:child_process';

const { ios, android } = JSON.parse(
  execSync('npx expo config --type introspect --json', {
    env: { ...process.env, EXPO_OFFLINE: '1' },
    encoding: 'utf8',
  }),
)._internal.modResults;
const { manifest } = android.manifest;

function getAndroidPermissions(isBlocked) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

const usageTexts = Object.entries(ios.infoPlist).filter(([key]) =>
  key.endsWith('UsageDescription'),
);

test('Android asks only for what the app uses', () => {
  // Storage is for the camera on Android 9 and older. Development builds load code over INTERNET.
  expect(getAndroidPermissions(false)).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android blocks the permissions that libraries add but the app does not use', () => {
  expect(getAndroidPermissions(true)).toEqual([
    'ACTIVITY_RECOGNITION',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
  ]);
});

test('Android cloud backup is off', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS keeps the records out of backups', () => {
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
});

test('iOS declares only camera, location in use, motion and photos', () => {
  expect(usageTexts.map(([key]) => key).sort()).toEqual([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test.each(usageTexts)('%s is written for Leeside', (_, text) => {
  expect(text).toMatch(/^Leeside /);
});
