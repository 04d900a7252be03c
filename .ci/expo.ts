import { execFileSync } from 'node:child_process';

/** Runs one of Expo's commands, off the network, and gives what it printed. */
export const runExpoTool = (
  command: string[],
  cwd: string,
  settings: Record<string, string> = {},
) =>
  execFileSync('npx', ['--no', '--', ...command], {
    cwd,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...settings,
    },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
