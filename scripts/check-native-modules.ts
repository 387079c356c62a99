/** Checks everything about the Android build that needs no Android SDK. It compiles nothing. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';
import { z } from 'zod';

import { EXPO_CLI_PATH, EXPO_ENV, ROOT_DIRECTORY } from './project-paths';

const MODULE_CLASSES = {
  'bluetooth-printer': 'np.salpat.bluetoothprinter.BluetoothPrinterModule',
  'sunmi-printer': 'np.salpat.sunmiprinter.SunmiPrinterModule',
  'storage-flush': 'np.salpat.storageflush.StorageFlushModule',
};
const BLUETOOTH_PERMISSIONS = {
  WAKE_LOCK: {},
  BLUETOOTH_CONNECT: {},
  BLUETOOTH_SCAN: { 'android:usesPermissionFlags': 'neverForLocation' },
  BLUETOOTH: { 'android:maxSdkVersion': '30' },
  BLUETOOTH_ADMIN: { 'android:maxSdkVersion': '30' },
  ACCESS_COARSE_LOCATION: { 'android:maxSdkVersion': '30' },
  ACCESS_FINE_LOCATION: { 'android:maxSdkVersion': '30' },
};
const BLOCKED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
];
const PREBUILD_INPUTS = ['package.json', 'app.config.js', 'assets', 'modules'];

const autolinkingSchema = z.object({
  modules: z.array(
    z.object({
      packageName: z.string(),
      projects: z
        .array(z.object({ modules: z.array(z.object({ classifier: z.string() })) }))
        .default([]),
    }),
  ),
});
const expoConfigSchema = z.object({
  slug: z.string(),
  scheme: z.string(),
  android: z.object({ package: z.string() }),
});

type Manifest = AndroidConfig.Manifest.AndroidManifest;

function runCommand(command: string, args: string[], directory: string): string {
  const env = { ...EXPO_ENV, CI: '1' };
  return execFileSync(command, args, { cwd: directory, env, encoding: 'utf8' });
}

function readManifest(projectDirectory: string): Promise<Manifest> {
  const manifestPath = path.join(projectDirectory, 'src/main/AndroidManifest.xml');
  return AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
}

function getPermissionAttributes({ manifest }: Manifest): Record<string, object> {
  return Object.fromEntries(
    (manifest['uses-permission'] ?? []).map(({ $: { 'android:name': name, ...attributes } }) => [
      name.replace('android.permission.', ''),
      attributes,
    ]),
  );
}

function checkAutolinking(): void {
  const command = path.join(ROOT_DIRECTORY, 'node_modules/.bin/expo-modules-autolinking');
  const output = runCommand(
    command,
    ['resolve', '--platform', 'android', '--json'],
    ROOT_DIRECTORY,
  );
  const { modules } = autolinkingSchema.parse(JSON.parse(output));

  for (const [moduleName, className] of Object.entries(MODULE_CLASSES)) {
    const linkedClasses = modules
      .find(({ packageName }) => packageName === moduleName)
      ?.projects.flatMap((project) => project.modules.map(({ classifier }) => classifier));
    assert.deepEqual(linkedClasses, [className], `Autolinking misses module=${moduleName}`);

    const sourceDirectory = path.join(
      ROOT_DIRECTORY,
      'modules',
      moduleName,
      'android/src/main/java',
    );
    const sourcePath = path.join(sourceDirectory, `${className.replaceAll('.', '/')}.kt`);
    assert.ok(existsSync(sourcePath), `No Kotlin source for class=${className}`);
  }
  assert.ok(
    modules.some(({ packageName }) => packageName === 'expo-dev-client'),
    'Autolinking misses expo-dev-client, which the development build needs',
  );
}

/** Gradle merges these manifests into the app's, so prebuild's output does not show them. */
async function checkModuleManifests(): Promise<void> {
  const bluetooth = await readManifest(
    path.join(ROOT_DIRECTORY, 'modules/bluetooth-printer/android'),
  );
  assert.deepEqual(getPermissionAttributes(bluetooth), BLUETOOTH_PERMISSIONS);

  const sunmi = await readManifest(path.join(ROOT_DIRECTORY, 'modules/sunmi-printer/android'));
  const queriedPackages = sunmi.manifest.queries.flatMap((query) => query.package ?? []);
  assert.deepEqual(
    queriedPackages.map(({ $ }) => $['android:name']),
    ['woyou.aidlservice.jiuiv5'],
  );
}

function checkAppManifest(manifest: Manifest): void {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  assert.equal(application.$['android:allowBackup'], 'false', 'android:allowBackup must be false');

  const permissions = getPermissionAttributes(manifest);
  for (const name of BLOCKED_PERMISSIONS) {
    assert.deepEqual(
      permissions[name],
      { 'tools:node': 'remove' },
      `Not blocked: permission=${name}`,
    );
  }
  for (const name of Object.keys(BLUETOOTH_PERMISSIONS)) {
    assert.equal(permissions[name], undefined, `The app manifest overrides permission=${name}`);
  }
}

/** The development build is compiled from the repository root and loads JavaScript from `dev/`. */
function checkDevelopmentRoot(manifest: Manifest, appDirectory: string): void {
  const output = runCommand(EXPO_CLI_PATH, ['config', '--json', 'dev'], ROOT_DIRECTORY);
  const { slug, scheme, android } = expoConfigSchema.parse(JSON.parse(output));

  for (const expectedScheme of [scheme, `exp+${slug}`]) {
    assert.ok(
      AndroidConfig.Scheme.hasScheme(expectedScheme, manifest),
      `The app manifest lacks scheme=${expectedScheme}, which dev/ opens`,
    );
  }
  assert.ok(
    readFileSync(path.join(appDirectory, 'build.gradle'), 'utf8').includes(
      `applicationId '${android.package}'`,
    ),
    `The app's applicationId differs from dev/'s package=${android.package}`,
  );
}

async function checkPrebuild(): Promise<void> {
  const copyDirectory = mkdtempSync(path.join(tmpdir(), 'salpat-prebuild-'));
  try {
    for (const name of PREBUILD_INPUTS) {
      cpSync(path.join(ROOT_DIRECTORY, name), path.join(copyDirectory, name), { recursive: true });
    }
    symlinkSync(
      path.join(ROOT_DIRECTORY, 'node_modules'),
      path.join(copyDirectory, 'node_modules'),
    );
    runCommand(EXPO_CLI_PATH, ['prebuild', '--platform', 'android', '--no-install'], copyDirectory);

    const appDirectory = path.join(copyDirectory, 'android/app');
    const manifest = await readManifest(appDirectory);
    checkAppManifest(manifest);
    checkDevelopmentRoot(manifest, appDirectory);
  } finally {
    rmSync(copyDirectory, { recursive: true, force: true });
  }
}

async function checkNativeModules(): Promise<void> {
  checkAutolinking();
  await checkModuleManifests();
  await checkPrebuild();
  console.log('Autolinking and the Android manifests are correct.');
}

checkNativeModules().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
