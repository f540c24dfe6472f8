import {execFile} from 'node:child_process';

export type Platform = 'android' | 'ios';

export const OUTPUT_DIRECTORY = 'build/native-checks';

/** Resolves with the standard output. A failure's message includes both output streams. */
export function runTool(
  command: string,
  commandArguments: string[],
  environment: Record<string, string> = {},
): Promise<string> {
  return new Promise((resolve, reject) => {
    execFile(
      command,
      commandArguments,
      {env: {...process.env, ...environment}},
      (error, stdout) =>
        error ? reject(new Error(error.message + stdout)) : resolve(stdout),
    );
  });
}
