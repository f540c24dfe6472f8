export function combineCleanups(cleanups: (() => void)[]): () => void {
  return () => cleanups.forEach(runCleanup => runCleanup());
}
