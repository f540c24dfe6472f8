import {existsSync} from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'chrome.exe',
];

/** Returns Playwright launch options for the Chromium in CHROMIUM_PATH or on PATH. */
export function getChromiumOptions(): {executablePath: string; args: string[]} {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.flatMap(name =>
      directories.map(directory => path.join(directory, name)),
    ).find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  }
  return {executablePath, args: ['--disable-gpu', '--disable-quic']};
}
