// Exports the production entry for both platforms, checks the bundles and prints their sizes.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { assertProductionSources } from './bundleSources.js';
import { runExpoTool } from './expoTools.js';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];

// The Hermes compiler has no build for Linux on Arm.
const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

function readOutputJson(filePath) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, filePath), 'utf8'));
}

function formatTotalSize(filePaths) {
  const byteCount = filePaths
    .map((filePath) => statSync(path.join(OUTPUT_DIRECTORY, filePath)).size)
    .reduce((sum, size) => sum + size, 0);
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

function exportBundles() {
  console.log(`Exporting the ${PLATFORMS.join(' and ')} bundles to ${OUTPUT_DIRECTORY}/`);
  const options = [
    `--source-maps --output-dir ${OUTPUT_DIRECTORY}`,
    ...PLATFORMS.map((platform) => `--platform ${platform}`),
    canCompileBytecode ? '' : '--no-bytecode',
  ];
  runExpoTool(`expo export ${options.join(' ')}`);

  const { fileMetadata } = readOutputJson('metadata.json');
  for (const platform of PLATFORMS) {
    const { bundle, assets } = fileMetadata[platform];
    const { sources } = readOutputJson(`${bundle}.map`);
    assertProductionSources(platform, sources);
    const assetPaths = [...new Set(assets.map((asset) => asset.path))];
    console.log(
      `${platform}: bundle ${formatTotalSize([bundle])} (${sources.length} modules), ` +
        `assets ${formatTotalSize(assetPaths)} (${assetPaths.length} files)`,
    );
  }
}

try {
  exportBundles();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
