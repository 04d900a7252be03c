// Exports the Android and iOS bundles, and fails if either holds a file that is not meant for phones.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

const PLATFORMS = ['android', 'ios'];
const OUTPUT = 'app/dist';
// Metro names each source from the workspace's root.
const ENTRY = '/app/index.ts';
const NOT_SHIPPED = /^\/(dev|e2e|bench|server)\//;

function sourcesOf(platform: string): string[] {
  const folder = join(OUTPUT, '_expo/static/js', platform);
  return readdirSync(folder)
    .filter(name => name.endsWith('.map'))
    .map(name => readFileSync(join(folder, name), 'utf8'))
    .flatMap(map => (JSON.parse(map) as { sources: string[] }).sources);
}

execFileSync(
  'npx',
  [
    ...['expo', 'export', '--source-maps'],
    ...PLATFORMS.flatMap(platform => ['--platform', platform]),
    // Hermes has no compiler for Linux on Arm.
    ...(process.arch === 'x64' ? [] : ['--no-bytecode']),
  ],
  {
    cwd: 'app',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  },
);

for (const platform of PLATFORMS) {
  const sources = sourcesOf(platform);
  const strays = sources.filter(source => NOT_SHIPPED.test(source));
  // If Metro ever names sources another way, the search below would find nothing.
  assert(sources.includes(ENTRY), `The ${platform} map lacks ${ENTRY}.`);
  assert(
    strays.length === 0,
    `The ${platform} bundle holds ${strays.join(', ')}.`,
  );
  console.log(`${platform}: ${sources.length} files, all meant for phones`);
}
rmSync(OUTPUT, { recursive: true });
