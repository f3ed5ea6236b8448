import { ProjectCopy } from './projectCopy';

let project;

beforeAll(() => {
  project = new ProjectCopy({
    PUBLIC_URL: 'https://einsatzblick.example',
    GOOGLE_MAPS_ANDROID_API_KEY: '',
    GOOGLE_MAPS_IOS_API_KEY: '',
    GOOGLE_SERVICES_FILE: '',
    ANDROID_PACKAGE: 'org.example.android',
    IOS_BUNDLE_ID: 'org.example.ios',
    APPLE_TEAM_ID: 'ABCDE12345',
  });
  project.runPrebuild();
});

afterAll(() => project.removeDirectory());

test('empty map keys are reported to the app as absent', () => {
  expect(project.readPublicConfig().extra.hasGoogleMapsKey).toEqual({ android: false, ios: false });
});

test('Android gets no placeholder for an empty map key', async () => {
  const { metaData } = await project.readAndroidManifest();

  expect(metaData['com.google.android.geo.API_KEY']).toBeUndefined();
});

test('iOS does not link Google Maps without a map key', () => {
  expect(project.readFile('ios/Podfile')).not.toContain('react-native-maps/Google');
});

test("the identifiers come from the same variables as the server's", () => {
  const xcodeProject = project.readFile('ios/Einsatzblick.xcodeproj/project.pbxproj');

  expect(xcodeProject).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?org\.example\.ios/);
  expect(xcodeProject).toMatch(/DEVELOPMENT_TEAM = "?ABCDE12345/);
  expect(project.readFile('android/app/build.gradle')).toContain(
    "applicationId 'org.example.android'",
  );
});
