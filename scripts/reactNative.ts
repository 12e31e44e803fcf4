import {execFileSync} from 'node:child_process';

export const PLATFORMS = ['android', 'ios'] as const;

export type PlatformName = (typeof PLATFORMS)[number];

/** Runs a command of the React Native CLI and gives what it printed. */
export function reactNative(
  command: string,
  options: Record<string, string> = {},
): string {
  const flags = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    value,
  ]);
  return execFileSync('npx', ['react-native', command, ...flags], {
    encoding: 'utf8',
  });
}
