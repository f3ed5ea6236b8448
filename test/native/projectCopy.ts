import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const COPIED_PATHS = [
  'app.config.ts',
  'assets/brand',
  'index.ts',
  'metro.config.js',
  'package.json',
  'plugins',
  'src/locales',
];

/** A temporary copy of the build configuration, whose only variables are those of its `.env`. */
export class ProjectCopy {
  directory = mkdtempSync(path.join(tmpdir(), 'einsatzblick-'));

  constructor(variables) {
    for (const relativePath of COPIED_PATHS) {
      const sourcePath = path.join(PROJECT_DIRECTORY, relativePath);
      cpSync(sourcePath, this.resolvePath(relativePath), { recursive: true });
    }
    symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), this.resolvePath('node_modules'));
    const lines = Object.entries(variables).map(([name, value]) => `${name}=${value}\n`);
    writeFileSync(this.resolvePath('.env'), lines.join(''));
  }

  resolvePath(relativePath) {
    return path.join(this.directory, relativePath);
  }

  readFile(relativePath) {
    return readFileSync(this.resolvePath(relativePath), 'utf8');
  }

  runExpo(commandLine) {
    const { status, stdout, stderr } = spawnSync(
      this.resolvePath('node_modules/.bin/expo'),
      commandLine.split(' '),
      {
        cwd: this.directory,
        env: {
          HOME: process.env.HOME,
          PATH: process.env.PATH,
          CI: '1',
          EXPO_OFFLINE: '1',
          EXPO_NO_TELEMETRY: '1',
        },
        encoding: 'utf8',
      },
    );
    if (status !== 0) throw new Error(`Expo exited with status ${status}:\n${stdout}${stderr}`);
    return stdout;
  }

  readPublicConfig() {
    return JSON.parse(this.runExpo('config --type public --json'));
  }

  runPrebuild(platform = 'all') {
    this.runExpo(
      `prebuild --no-install --platform ${platform} --template ./node_modules/expo/template.tgz`,
    );
  }

  async readAndroidManifest() {
    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
      this.resolvePath('android/app/src/main/AndroidManifest.xml'),
    );
    const [application] = manifest.application;
    const metaData = Object.fromEntries(
      application['meta-data'].map(({ $: attributes }) => [
        attributes['android:name'],
        attributes['android:value'] ?? attributes['android:resource'],
      ]),
    );
    return { permissions: manifest['uses-permission'], application, metaData };
  }

  readPlist(fileName) {
    return plist.parse(this.readFile(`ios/Einsatzblick/${fileName}`));
  }

  removeDirectory() {
    rmSync(this.directory, { recursive: true });
  }
}
