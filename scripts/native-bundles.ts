import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

type NativePlatform = 'android' | 'ios';

interface ExportMetadata {
  fileMetadata: Record<NativePlatform, { bundle: string }>;
}

interface NativeBundle {
  sizeMegabytes: number;
  /** Paths from the repository root, with a leading slash. */
  modulePaths: string[];
}

export const ANDROID_BUNDLE_TARGET_MEGABYTES = 11;

const MOBILE_DIRECTORY = path.join(__dirname, '../mobile');
const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dist');
/** The Hermes compiler has no build for Linux on Arm, so there the bundles stay JavaScript. */
const BYTECODE_ARGUMENTS =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

function readOutputJson<Content>(fileName: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

/** Compiles the production entry to Hermes bytecode with source maps, in mobile/dist. */
export function exportNativeBundles(platforms: NativePlatform[]): void {
  const platformArguments = platforms.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      '--source-maps',
      ...BYTECODE_ARGUMENTS,
      ...platformArguments,
    ],
    {
      cwd: MOBILE_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1' },
      // Progress goes to stderr, which keeps the benchmark's JSON output valid.
      stdio: ['ignore', process.stderr, process.stderr],
    },
  );
}

export function readNativeBundle(platform: NativePlatform): NativeBundle {
  const { bundle } = readOutputJson<ExportMetadata>('metadata.json').fileMetadata[platform];
  return {
    sizeMegabytes: statSync(path.join(OUTPUT_DIRECTORY, bundle)).size / 1_000_000,
    modulePaths: readOutputJson<{ sources: string[] }>(`${bundle}.map`).sources,
  };
}

/** Throws if `modulePaths` holds code that must not be released. */
export function assertOnlyReleaseModules(modulePaths: string[]): void {
  // Guards the check itself against a change in the format of source map paths.
  if (!modulePaths.includes('/mobile/index.ts')) {
    throw new Error('modulePaths must include the production entry, /mobile/index.ts');
  }

  const forbiddenPaths = modulePaths.filter((modulePath) =>
    modulePath.includes('/node_modules/')
      ? /\/node_modules\/(react-native-web|sql\.js)\//.test(modulePath)
      : /\/(dev|test|e2e)\/|\.test\.tsx?$/.test(modulePath),
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(`The bundle contains development modules:\n${forbiddenPaths.join('\n')}`);
  }
}
