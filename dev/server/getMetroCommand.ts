import {execFileSync} from 'node:child_process';
import {availableParallelism} from 'node:os';
import type {ConcurrentlyCommandInput} from 'concurrently';

const OFFLINE_EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

interface MetroOptions {
  port: number;
  apiUrl: string;
  /** Serves the local network instead of only loopback. */
  lan?: boolean;
}

/** The JavaScript of a debug build must see the key that its native build contains. */
function readGoogleMapsApiKey(): string {
  return execFileSync(
    process.execPath,
    ['scripts/printBuildSetting.cjs', 'googleMapsApiKey'],
    {encoding: 'utf8'},
  );
}

export function getMetroCommand({
  port,
  apiUrl,
  lan,
}: MetroOptions): ConcurrentlyCommandInput {
  return {
    name: 'metro',
    // By default Metro uses only one of two cores.
    command: `expo start dev --web --port ${port} --max-workers ${availableParallelism()} ${lan ? '--lan' : '--localhost'}`,
    env: {
      ...OFFLINE_EXPO_ENVIRONMENT,
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_PUBLIC_GOOGLE_MAPS_API_KEY: readGoogleMapsApiKey(),
    },
  };
}
