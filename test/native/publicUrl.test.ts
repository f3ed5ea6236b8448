import metroConfig from '../../metro.config';
import { assertPublicUrl } from '../../plugins/publicUrl';
import { ProjectCopy } from './projectCopy';

const EXPECTED_ERROR = 'A phone build requires PUBLIC_URL';

afterEach(() => {
  jest.restoreAllMocks();
});

test.each([
  undefined,
  '',
  'einsatzblick.example',
  'http://einsatzblick.example',
  'https://einsatzblick.example/app',
  'https://einsatzblick.example?source=app',
  'https://user:password@einsatzblick.example',
])('PUBLIC_URL %p is rejected', (publicUrl) => {
  jest.replaceProperty(process, 'env', { PUBLIC_URL: publicUrl });

  expect(assertPublicUrl).toThrow(EXPECTED_ERROR);
});

test.each([
  { platform: 'web', dev: false },
  { platform: 'ios', dev: true },
  { platform: 'android', dev: true },
])('a bundle for $platform with dev $dev needs no PUBLIC_URL', async (bundleOptions) => {
  jest.replaceProperty(process, 'env', {});

  const options = await metroConfig.transformer.getTransformOptions([], bundleOptions);

  expect(options).toHaveProperty('transform');
});

describe('without PUBLIC_URL', () => {
  let project;

  beforeEach(() => {
    project = new ProjectCopy({});
  });

  afterEach(() => project.removeDirectory());

  test.each(['android', 'ios'])('prebuild for %s fails', (platform) => {
    expect(() => project.runPrebuild(platform)).toThrow(EXPECTED_ERROR);
  });

  test('the export for a phone fails', () => {
    expect(() => project.runExpo('export --platform ios')).toThrow(EXPECTED_ERROR);
  });

  test('the bundle step of a native release build fails', () => {
    const commandLine =
      'export:embed --platform android --dev false --entry-file index.ts --bundle-output app.bundle';

    expect(() => project.runExpo(commandLine)).toThrow(EXPECTED_ERROR);
  });
});
