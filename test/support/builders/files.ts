import {readFileSync} from 'node:fs';

export function readManifestFixture(name) {
  return {
    name,
    mediaType: 'application/octet-stream',
    bytes: readFileSync(`test/fixtures/manifests/${name}`),
  };
}

export function readSampleImage(name) {
  return readFileSync(`dev/assets/${name}`);
}
