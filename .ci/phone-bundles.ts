// Exports the Android and iOS bundles, and checks their size, their fonts and what went into them.
import assert from 'node:assert/strict';
import { readFileSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { runExpoTool } from './expo';

const PLATFORMS = ['android', 'ios'] as const;
const OUTPUT = 'app/dist';
// Metro names each source from the workspace's root.
const ENTRY = '/app/index.ts';
const NOT_SHIPPED = /^\/(dev|e2e|bench|server)\//;
const FONTS = [
  'Inter_400Regular',
  'Inter_500Medium',
  'Inter_600SemiBold',
  'Inter_700Bold',
  'Feather',
];
const LIMIT_MB = 6;
// Hermes has no compiler for Linux on Arm.
const IS_BYTECODE = process.arch === 'x64';

interface Metadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

const readJson = <T>(path: string) =>
  JSON.parse(readFileSync(join(OUTPUT, path), 'utf8')) as T;

runExpoTool(
  [
    ...['expo', 'export', '--source-maps'],
    ...PLATFORMS.flatMap(platform => ['--platform', platform]),
    ...(IS_BYTECODE ? [] : ['--no-bytecode']),
  ],
  'app',
);

const { fileMetadata } = readJson<Metadata>('metadata.json');
for (const platform of PLATFORMS) {
  const { bundle } = fileMetadata[platform];
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  const strays = sources.filter(source => NOT_SHIPPED.test(source));
  // If Metro ever names sources another way, the search above would find nothing.
  assert(sources.includes(ENTRY), `The ${platform} map lacks ${ENTRY}.`);
  assert(
    strays.length === 0,
    `The ${platform} bundle holds ${strays.join(', ')}.`,
  );

  const fonts = sources.flatMap(
    source => /(\w+)\.ttf$/.exec(source)?.[1] ?? [],
  );
  assert.deepEqual(new Set(fonts), new Set(FONTS));

  const sizeMb = statSync(join(OUTPUT, bundle)).size / 1e6;
  const size = `${sizeMb.toFixed(2)} MB of ${IS_BYTECODE ? 'Hermes bytecode' : 'JavaScript'}`;
  assert(sizeMb < LIMIT_MB, `The ${platform} bundle is ${size}.`);
  console.log(`${platform}: ${size}, from ${sources.length} files`);
}
rmSync(OUTPUT, { recursive: true });
