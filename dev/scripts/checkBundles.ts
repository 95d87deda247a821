import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const DEVELOPMENT_SOURCE =
  /^\/(dev|test)\/|__tests__|^\/node_modules\/(sql\.js|react-native-web)\//;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

function readJson<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

// Fails if a phone bundle contains development code, and prints each bundle's size with its assets.
for (const [platform, { bundle, assets }] of Object.entries(
  readJson<ExportMetadata>('metadata.json').fileMetadata,
)) {
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.includes('/index.tsx'))
    throw new Error(`The source map of ${bundle} does not list /index.tsx.`);

  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}.`);

  const filePaths = [...new Set([bundle, ...assets.map((asset) => asset.path)])];
  const totalBytes = filePaths.reduce(
    (sum, filePath) => sum + statSync(path.join(OUTPUT_DIRECTORY, filePath)).size,
    0,
  );
  console.log(
    `${platform}: ${(totalBytes / 1e6).toFixed(2)} MB of Hermes bytecode and assets, no development code`,
  );
}
