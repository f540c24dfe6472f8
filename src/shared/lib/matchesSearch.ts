import {foldText} from '@tramo/domain';

/** Ignores accents and letter case. */
export function matchesSearch(
  texts: (string | undefined)[],
  searchText: string,
): boolean {
  return foldText(texts.join(' ')).includes(foldText(searchText.trim()));
}
