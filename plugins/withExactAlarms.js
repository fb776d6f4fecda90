const { withAndroidManifest } = require('expo/config-plugins');

// Without these, Android 12 and later deliver an alert up to an hour late. USE_EXACT_ALARM exists
// from API 33, where SCHEDULE_EXACT_ALARM may start denied.
const PERMISSION_ATTRIBUTES = [
  { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
  { 'android:name': 'android.permission.USE_EXACT_ALARM' },
];

module.exports = function withExactAlarms(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => !permission.$['android:name'].endsWith('_EXACT_ALARM'),
    );

    manifest['uses-permission'] = [
      ...otherPermissions,
      ...PERMISSION_ATTRIBUTES.map((attributes) => ({ $: attributes })),
    ];
    return modConfig;
  });
};
