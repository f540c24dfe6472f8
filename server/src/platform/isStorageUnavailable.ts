const UNAVAILABLE_CODE =
  /^E(NOSPC|DQUOT|FBIG|ROFS|ACCES|PERM|NOENT|NOTDIR|IO|STALE|MFILE|NFILE)$/;

/** Returns true for an error of a directory that is full, read-only, absent or failing. */
export function isStorageUnavailable({
  code = '',
}: Error & {code?: string}): boolean {
  return UNAVAILABLE_CODE.test(code);
}
