import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { dependencies } from '../package.json';

const { android, ios } = JSON.parse(
  execSync('npx expo config --type introspect --json', { encoding: 'utf8' }),
)._internal.modResults;
const { application, 'uses-permission': permissionElements } = android.manifest.manifest;

// Gradle merges each library's manifest into the app's.
function readLibraryPermissions(packageName) {
  const path = `node_modules/${packageName}/android/src/main/AndroidManifest.xml`;
  const manifest = existsSync(path) ? readFileSync(path, 'utf8') : '';
  return manifest.match(/(?<=<uses-permission\s+android:name=")[^"]+/g) ?? [];
}

it('requests exactly these Android permissions', () => {
  const permissions = new Set(Object.keys(dependencies).flatMap(readLibraryPermissions));
  for (const { $: attributes } of permissionElements) {
    const operation = attributes['tools:node'] === 'remove' ? 'delete' : 'add';
    permissions[operation](attributes['android:name']);
  }

  expect([...permissions].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.READ_CALENDAR',
    'android.permission.READ_CONTACTS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.RECORD_AUDIO',
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.permission.USE_EXACT_ALARM',
    'android.permission.VIBRATE',
    'android.permission.WRITE_CALENDAR',
  ]);
});

it('declares exactly these iOS usage descriptions', () => {
  const entries = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  const calendarText = "Sayso copies your events to this phone's calendar if you turn that on.";

  expect(Object.fromEntries(entries)).toEqual({
    NSCalendarsFullAccessUsageDescription: calendarText,
    NSCalendarsUsageDescription: calendarText,
    NSContactsUsageDescription:
      'Sayso looks up the person you ask to call. Your contacts never leave this phone.',
    // expo-dev-client removes this key from release builds.
    NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    NSMicrophoneUsageDescription: 'Sayso listens while you use Talk Mode or dictate a message.',
    NSSpeechRecognitionUsageDescription: 'Sayso turns what you say into a message.',
  });
});

it('turns Android backup off', () => {
  expect(application[0].$['android:allowBackup']).toBe('false');
});

it.each(['firebase_analytics_collection_enabled', 'firebase_messaging_auto_init_enabled'])(
  'sets %s to false',
  (flag) => {
    expect(application[0]['meta-data']).toContainEqual({
      $: { 'android:name': flag, 'android:value': 'false' },
    });
  },
);

it("raises Android's AsyncStorage limit above the size of 50 full apps", () => {
  const property = android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');

  expect(Number(property.value)).toBeGreaterThan(65);
});

it('runs no iOS background mode', () => {
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
});
