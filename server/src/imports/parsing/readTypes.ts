import {
  foldText,
  formatCell,
  MAX_TYPE_WORD_COUNT,
  MAX_TYPE_WORD_LENGTH,
  type ImportAnswers,
  type ImportLayout,
} from '@tramo/domain';
import type {ColumnCells} from './readColumns.ts';
import {parseFlag, parseType} from './valueWords.ts';

function readTypeWord({type, pickupFlag}: ColumnCells): string {
  const isPickup =
    pickupFlag === '' ? undefined : parseFlag(formatCell(pickupFlag));
  if (type !== '' || isPickup === undefined) {
    return formatCell(type) || formatCell(pickupFlag);
  }
  return isPickup ? 'pickup' : 'delivery';
}

/** Returns each row's type, with the client's own words replaced as `typeWords` says, and lists those words. */
export function readTypes(
  rows: ColumnCells[],
  typeWords: ImportAnswers['typeWords'] = {},
): {types: string[]} & Pick<ImportLayout, 'ownTypeWords'> {
  const typesByWord = new Map(
    Object.entries(typeWords).map(([word, type]) => [foldText(word), type]),
  );
  const rowWords = rows.map(readTypeWord);
  const wordsByKey = new Map(
    [...new Set(rowWords)].map(word => [foldText(word), word]),
  );
  return {
    types: rowWords.map(word => typesByWord.get(foldText(word)) ?? word),
    ownTypeWords: [...wordsByKey]
      .filter(
        ([, word]) =>
          word && word.length <= MAX_TYPE_WORD_LENGTH && !parseType(word),
      )
      .slice(0, MAX_TYPE_WORD_COUNT)
      .map(([key, word]) => ({word, type: typesByWord.get(key) ?? null})),
  };
}
