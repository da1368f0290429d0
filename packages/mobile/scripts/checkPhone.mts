// `npm run check:phone`: all that can be proved about the phone builds with no
// phone SDK.

import { execFile, execFileSync } from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const APP = path.resolve(import.meta.dirname, '..');
const MODULES = path.resolve(APP, '../../node_modules');
const HERMES_BUILDS: Partial<Record<string, string>> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
};
const UNLINKED = ['ios react-native-vision-camera-barcode-scanner'];
const DEV_ONLY =
  /packages\/\w+\/dev\/|__tests__|node_modules\/(leaflet|react-dom|react-native-web)\//;

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

interface LinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, unknown> }>;
}

const run = promisify(execFile);

function reactNative(...args: string[]): string {
  return execFileSync(
    process.execPath,
    [path.join(MODULES, 'react-native/cli.js'), ...args],
    {
      cwd: APP,
      encoding: 'utf8',
      env: { ...process.env, SERVER_HOST: 'softpedal.example' },
    }
  );
}

function requireNone(problem: string, found: string[]): void {
  if (found.length > 0) throw new Error(`${problem}: ${found.join(', ')}`);
}

function hasNativeCode(library: string): boolean {
  const folder = path.join(MODULES, library);
  return (
    existsSync(path.join(folder, 'android')) &&
    readdirSync(folder).some(file => file.endsWith('.podspec'))
  );
}

function checkAutolinking(
  platform: Platform,
  { dependencies }: LinkingConfig
): void {
  const manifest = JSON.parse(
    readFileSync(path.join(APP, 'package.json'), 'utf8')
  );
  const native = Object.keys(manifest.dependencies).filter(
    library =>
      hasNativeCode(library) && !UNLINKED.includes(`${platform} ${library}`)
  );
  requireNone(
    `Not linked on ${platform}`,
    native.filter(library => !dependencies[library]?.platforms[platform])
  );
  console.log(`${platform}: ${native.length} native libraries are linked`);
}

function checkCodegen(platform: Platform, folder: string): void {
  reactNative('codegen', '--platform', platform, '--outputPath', folder);
  console.log(`${platform}: codegen ran`);
}

function checkBundle(platform: Platform, bundle: string): void {
  const map = `${bundle}.map`;
  reactNative(
    'bundle',
    '--platform',
    platform,
    '--entry-file',
    'index.js',
    '--dev',
    'false',
    '--minify',
    'false',
    '--bundle-output',
    bundle,
    '--assets-dest',
    `${bundle}.assets`,
    '--sourcemap-output',
    map
  );
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(map, 'utf8')
  );
  requireNone(
    'In the release bundle',
    sources.filter(source => DEV_ONLY.test(source))
  );
  console.log(
    `${platform}: the release bundle has ${sources.length} modules, none from dev/`
  );
}

async function checkBytecode(
  platform: Platform,
  bundle: string
): Promise<void> {
  const compiler = path.join(
    MODULES,
    'hermes-compiler/hermesc',
    HERMES_BUILDS[process.platform] ?? '',
    'hermesc'
  );
  const bytecode = `${bundle}.hbc`;
  await run(compiler, ['-emit-binary', '-O', '-w', '-out', bytecode, bundle]);
  console.log(
    `${platform}: Hermes compiled it to ${(statSync(bytecode).size / 1e6).toFixed(1)} MB`
  );
}

async function runBundles(folder: string): Promise<void> {
  const jest = path.join(MODULES, 'jest/bin/jest.js');
  const { stderr: report } = await run(
    process.execPath,
    [jest, '--config', 'dev/native/jest.config.js'],
    { cwd: APP, env: { ...process.env, BUNDLE_DIR: folder } }
  );
  console.log(report);
}

// In a folder of your own the bundles stay, for running dev/native's tests again.
const keptFolder = process.env.BUNDLE_DIR;
const folder = path.resolve(
  keptFolder ?? mkdtempSync(path.join(tmpdir(), 'softpedal-'))
);
const bundleOf = (platform: Platform): string =>
  path.join(folder, `${platform}.bundle`);

try {
  const config: LinkingConfig = JSON.parse(reactNative('config'));
  for (const platform of PLATFORMS) {
    checkAutolinking(platform, config);
    checkCodegen(platform, folder);
    checkBundle(platform, bundleOf(platform));
  }
  await Promise.all([
    ...PLATFORMS.map(platform => checkBytecode(platform, bundleOf(platform))),
    runBundles(folder),
  ]);
} finally {
  if (!keptFolder) rmSync(folder, { recursive: true });
}
