import {execFile} from 'node:child_process';
import {inject} from 'vitest';

/** Runs a script of package.json against the test database. */
export function runNpmScript(name, scriptArguments, environment = {}) {
  const env = {
    ...process.env,
    DATABASE_URL: inject('databaseUrl'),
    ...environment,
  };
  return new Promise(resolve => {
    execFile(
      'npm',
      ['run', '--silent', name, '--', ...scriptArguments],
      {env},
      (error, stdout, stderr) =>
        resolve({exitCode: error?.code ?? 0, stdout, stderr}),
    );
  });
}
