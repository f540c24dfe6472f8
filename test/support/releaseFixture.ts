import {readFileSync} from 'node:fs';

/** What version 1.0.0 stored in the middle of a day. Its files never change. */
export const RELEASE_DIRECTORY = 'test/fixtures/release-1.0.0';

export function readReleaseFixture(name) {
  return JSON.parse(readFileSync(`${RELEASE_DIRECTORY}/${name}.json`, 'utf8'));
}
