import {mkdir} from 'node:fs/promises';
import {createMediaStore} from '../platform/createMediaStore.ts';
import {describeError} from './cli/script.ts';

/** Creates the directory when it is absent, and rejects with its name when it accepts no file. */
export async function prepareMediaDirectory(
  mediaDirectory: string,
): Promise<void> {
  try {
    await mkdir(mediaDirectory, {recursive: true});
    await createMediaStore(mediaDirectory).assertDirectoryIsWritable();
  } catch (error) {
    throw new Error(
      `MEDIA_DIRECTORY: cannot write to ${mediaDirectory}: ${describeError(error)}`,
      {cause: error},
    );
  }
}
