import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const CHROMIUM_ARGUMENTS = ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'];

export function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const candidatePaths = configuredPath
    ? [configuredPath]
    : EXECUTABLE_NAMES.flatMap((name) =>
        directories.map((directory) => path.join(directory, name)),
      );

  const executablePath = candidatePaths.find((candidatePath) => existsSync(candidatePath));
  if (executablePath === undefined) {
    throw new Error(
      `Chromium was not found ${configuredPath ? `at ${configuredPath}` : 'on PATH'}. Install it, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return executablePath;
}
