import {setTimeout} from 'node:timers/promises';

const RETRY_DELAY_MS = 250;

/** Retries until Metro listens. Its timer does not keep the process alive. */
async function fetchPage(url: string): Promise<string> {
  try {
    return await (await fetch(url)).text();
  } catch {
    await setTimeout(RETRY_DELAY_MS, undefined, {ref: false});
    return fetchPage(url);
  }
}

/** Requests the preview's scripts, which Metro builds only on their first request. */
export async function buildPreviewBundle(previewUrl: string): Promise<void> {
  const page = await fetchPage(previewUrl);
  const paths = page.match(/(?<=<script src=")[^"]+/g) ?? [];
  // Metro prints the error of a failed build.
  await Promise.allSettled(
    paths.map(path => fetch(new URL(path, previewUrl), {method: 'HEAD'})),
  );
}
