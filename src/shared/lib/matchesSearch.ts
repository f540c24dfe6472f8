import {foldText} from '@tramo/domain';

function normalizeText(text: string): string {
  return foldText(text).replace(/_/g, ' ');
}

/** Ignores accents and letter case, and reads an underscore as a space. */
export function matchesSearch(
  texts: (string | undefined)[],
  searchText: string,
): boolean {
  return normalizeText(texts.join(' ')).includes(
    normalizeText(searchText.trim()),
  );
}
