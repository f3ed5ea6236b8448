import { writeFileSync } from 'node:fs';
import germanPermissions from '../../src/locales/de/permissions.json';
import englishPermissions from '../../src/locales/en/permissions.json';
import { ProjectCopy } from './projectCopy';

const GOOGLE_SERVICES_JSON = '{"project_info":{"project_id":"einsatzblick-test"}}';

let project;

beforeAll(() => {
  project = new ProjectCopy({
    PUBLIC_URL: 'https://einsatzblick.example/',
    GOOGLE_MAPS_ANDROID_API_KEY: 'android-test-key',
    GOOGLE_MAPS_IOS_API_KEY: 'ios-test-key',
    GOOGLE_SERVICES_FILE: 'google-services.json',
  });
  writeFileSync(project.resolvePath('google-services.json'), GOOGLE_SERVICES_JSON);
  project.runPrebuild();
});

afterAll(() => project.removeDirectory());

test('the app receives the public origin without a trailing slash, and the map key flags', () => {
  expect(project.readPublicConfig().extra).toMatchObject({
    publicUrl: 'https://einsatzblick.example',
    hasGoogleMapsKey: { android: true, ios: true },
  });
});

describe('Android', () => {
  let manifest;

  beforeAll(async () => {
    manifest = await project.readAndroidManifest();
  });

  const listNames = (elements) => elements.map((element) => element.$['android:name']).sort();
  const listPermissions = (mergeRule) =>
    listNames(manifest.permissions.filter((element) => element.$['tools:node'] === mergeRule));
  const findIntentFilter = (scheme) =>
    manifest.application.activity[0]['intent-filter'].find(
      ({ data }) => data?.[0].$['android:scheme'] === scheme,
    );

  test('the application id is at.einsatzblick.app', () => {
    expect(project.readFile('android/app/build.gradle')).toContain(
      "applicationId 'at.einsatzblick.app'",
    );
  });

  test('the app declares only foreground location, network and vibration permissions', () => {
    expect(listPermissions(undefined)).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  test('libraries cannot add the overlay and storage permissions', () => {
    expect(listPermissions('remove')).toEqual([
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('backup is off', () => {
    expect(manifest.application.$['android:allowBackup']).toBe('false');
  });

  test('verified app links cover the shared paths and no API route', () => {
    const intentFilter = findIntentFilter('https');

    expect(intentFilter.$['android:autoVerify']).toBe('true');
    expect(listNames([...intentFilter.action, ...intentFilter.category])).toEqual([
      'android.intent.action.VIEW',
      'android.intent.category.BROWSABLE',
      'android.intent.category.DEFAULT',
    ]);
    expect(intentFilter.data.map(({ $ }) => $['android:host'] + $['android:pathPrefix'])).toEqual([
      'einsatzblick.example/incident/',
      'einsatzblick.example/state/',
      'einsatzblick.example/department/',
    ]);
  });

  test('the app has its own link scheme', () => {
    expect(findIntentFilter('einsatzblick')).toBeDefined();
  });

  test('the map key is set', () => {
    expect(manifest.metaData['com.google.android.geo.API_KEY']).toBe('android-test-key');
  });

  test('notifications use the incidents channel and the notification icon', () => {
    expect(manifest.metaData).toMatchObject({
      'com.google.firebase.messaging.default_notification_channel_id': 'incidents',
      'com.google.firebase.messaging.default_notification_icon': '@drawable/notification_icon',
    });
  });

  test('Firebase neither registers at launch nor collects analytics', () => {
    expect(manifest.metaData).toMatchObject({
      firebase_messaging_auto_init_enabled: 'false',
      firebase_analytics_collection_enabled: 'false',
    });
  });

  test('the Firebase configuration is copied into the project', () => {
    expect(project.readFile('android/app/google-services.json')).toBe(GOOGLE_SERVICES_JSON);
  });

  test('the appearance follows the device', () => {
    expect(project.readFile('android/app/src/main/res/values/strings.xml')).toMatch(
      /user_interface_style".*>automatic</,
    );
  });

  test('the adaptive icon has a monochrome layer', () => {
    expect(
      project.readFile('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml'),
    ).toContain('<monochrome');
  });
});

describe('iOS', () => {
  let infoPlist;
  let entitlements;

  beforeAll(() => {
    infoPlist = project.readPlist('Info.plist');
    entitlements = project.readPlist('Einsatzblick.entitlements');
  });

  test('the link schemes are the name and the bundle id of the app', () => {
    expect(infoPlist.CFBundleURLTypes).toEqual([
      { CFBundleURLSchemes: ['einsatzblick', 'at.einsatzblick.app'] },
    ]);
  });

  test('only foreground location and motion have a usage description, in German', () => {
    const descriptions = Object.entries(infoPlist).filter(([key]) => /UsageDescription$/.test(key));

    expect(Object.fromEntries(descriptions)).toEqual({
      NSLocationWhenInUseUsageDescription: expect.stringContaining('Standort'),
      NSMotionUsageDescription: expect.stringContaining('Bewegungsdaten'),
    });
  });

  test.each([
    ['de', germanPermissions],
    ['en', englishPermissions],
  ])('the usage descriptions are localized in %s', (language, permissions) => {
    const strings = project.readFile(
      `ios/Einsatzblick/Supporting/${language}.lproj/InfoPlist.strings`,
    );

    expect(strings.split('\n')).toEqual(
      Object.entries(permissions.ios).map(([key, text]) => `${key} = "${text}";`),
    );
  });

  test('the app has no background mode', () => {
    expect(infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test('plain HTTP to public hosts is refused', () => {
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('the entitlements are push and universal links', () => {
    expect(entitlements).toEqual({
      // Xcode replaces this value when it exports a distribution build.
      'aps-environment': 'development',
      'com.apple.developer.associated-domains': ['applinks:einsatzblick.example'],
    });
  });

  test('the map key is set and Google Maps is linked', () => {
    expect(infoPlist.GMSApiKey).toBe('ios-test-key');
    expect(project.readFile('ios/Podfile')).toContain('react-native-maps/Google');
  });

  test('the appearance follows the device', () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });
});
