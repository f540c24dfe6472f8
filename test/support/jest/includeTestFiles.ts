import {readdirSync} from 'node:fs';
import path from 'node:path';

/**
 * Runs the test files of `directory` as parts of the calling one, each under its name. Jest loads and compiles the app
 * anew for each file that it runs, which takes longer than a few screen tests do.
 */
export function includeTestFiles(directory) {
  for (const fileName of readdirSync(directory)) {
    describe(path.basename(fileName, '.test.tsx'), () => {
      jest.requireActual(path.join(directory, fileName));
    });
  }
}
