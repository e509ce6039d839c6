import { execFileSync } from 'node:child_process';

/** Runs Expo's command line with no network use. */
export function runExpo(args: string[], cwd = '.'): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });
}
