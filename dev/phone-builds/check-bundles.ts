import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { fonts } from '../../src/theme/tokens';
import { APP_PROJECT, runExpo } from './run-expo';

const OUTPUT_DIRECTORY = path.join(APP_PROJECT, 'dist');
const EXPECTED_FONTS = [...Object.values(fonts), 'MaterialCommunityIcons'].sort();

/** Matches the source map paths that may be shipped. Metro's virtual modules start with a null character. */
const SHIPPED_SOURCE = /^(\0|\/index\.ts$|\/(app|assets|core|node_modules|src)[/?])/;
const TEST_SOURCE = /^\/(core|src)\/(.*\/)?(test\/|[^/]*\.test\.)/;

/** The Hermes compiler has no build for Linux on Arm. */
const BYTECODE_ARGS = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

const readJson = <Value>(filePath: string) => JSON.parse(readFileSync(filePath, 'utf8')) as Value;

export const findUnshippableSources = (sources: string[]) =>
  sources.filter((source) => !SHIPPED_SOURCE.test(source) || TEST_SOURCE.test(source));

/** An icon set is a font too. */
const listFonts = (sources: string[]) =>
  sources.filter((source) => /\.(otf|ttf)$/.test(source)).map((source) => path.parse(source).name);

/** Exports the release bundles to dist/ and checks what they contain. */
export function checkBundles(): void {
  console.log('Exporting the Android and iOS bundles');
  runExpo(APP_PROJECT, ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...BYTECODE_ARGS]);
  const { fileMetadata } = readJson<{ fileMetadata: Record<'android' | 'ios', { bundle: string }> }>(
    path.join(OUTPUT_DIRECTORY, 'metadata.json'),
  );

  for (const platform of ['android', 'ios'] as const) {
    const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
    const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
    assert.deepEqual(
      { platform, unshippableSources: findUnshippableSources(sources), fonts: listFonts(sources).sort() },
      { platform, unshippableSources: [], fonts: EXPECTED_FONTS },
    );
    const sizeMb = (statSync(bundlePath).size / 1e6).toFixed(1);
    console.log(`ok: ${platform} bundle, ${sources.length} modules, ${sizeMb} MB`);
  }
}
