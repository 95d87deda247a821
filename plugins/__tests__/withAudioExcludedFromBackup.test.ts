import { XML } from 'expo/config-plugins';
import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import withAudioExcludedFromBackup from '@/plugins/withAudioExcludedFromBackup';

const EXCLUSIONS = {
  exclude: [
    { $: { domain: 'file', path: 'Audio' } },
    { $: { domain: 'file', path: 'recordings' } },
  ],
};

let platformProjectRoot;

beforeAll(async () => {
  platformProjectRoot = mkdtempSync(path.join(os.tmpdir(), 'tightset-android-'));
  const config = withAudioExcludedFromBackup({ name: 'Tightset', slug: 'tightset' });
  await config.mods.android.dangerous({ ...config, modRequest: { platformProjectRoot } });
});

afterAll(() => rmSync(platformProjectRoot, { recursive: true }));

function readRules(fileName) {
  return XML.readXMLAsync({
    path: path.join(platformProjectRoot, 'app/src/main/res/xml', fileName),
  });
}

test('excludes only the audio from the backup up to Android 11', async () => {
  expect(await readRules('backup_rules.xml')).toEqual({ 'full-backup-content': EXCLUSIONS });
});

test('excludes only the audio from the cloud backup from Android 12', async () => {
  expect(await readRules('data_extraction_rules.xml')).toEqual({
    'data-extraction-rules': { 'cloud-backup': [EXCLUSIONS] },
  });
});
