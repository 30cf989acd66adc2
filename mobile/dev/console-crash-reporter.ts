import type { CrashReporter } from '../src/platform/crash-reporter/crash-reporter';

export const consoleCrashReporter: CrashReporter = {
  reportError: (error) => console.error(error),
};
