const assert = require('node:assert/strict');
const { describe, it } = require('node:test');
const { runExpo } = require('./runExpo');

const INTROSPECT_ARGUMENTS = ['config', '--type', 'introspect', '--json'];

describe('native configuration', () => {
  const { android, ios } = JSON.parse(runExpo(INTROSPECT_ARGUMENTS))._internal.modResults;

  it('requests only foreground location on iOS', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    assert.deepEqual(usageKeys, ['NSLocationWhenInUseUsageDescription']);
  });

  it('declares only location, network and vibration in the Android app manifest', () => {
    const permissions = android.manifest.manifest['uses-permission']
      .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
      .map(({ $: attributes }) => attributes['android:name']);

    assert.deepEqual(permissions.sort(), [
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  it('raises the AsyncStorage size limit on Android', () => {
    const property = android.gradleProperties.find(
      ({ key }) => key === 'AsyncStorage_db_size_in_MB',
    );

    assert.equal(property.value, '100');
  });

  it('keeps the layout left-to-right, as the board geometry requires', () => {
    const setting = android.strings.resources.string.find(
      ({ $: attributes }) => attributes.name === 'ExpoLocalization_supportsRTL',
    );

    assert.equal(setting._, 'false');
  });

  it('rejects a release build without an API URL', () => {
    assert.throws(() => runExpo(['export'], { apiUrl: '' }), /EXPO_PUBLIC_API_URL must be/);
  });
});
