import {listSpellings} from '@tramo/domain';
import type {SearchPattern, SearchRank} from './searchQueries.ts';
import {foldSearchText} from './searchText.ts';

const MAX_SEARCH_WORD_COUNT = 8;
const PHONE_NUMBER = /^\+?(\d{10,13})$/;
const NATIONAL_NUMBER_LENGTH = 10;
const COUNTRY_CODE_LENGTHS = [1, 2, 3];

/** The predicate of the index `shipment_search_two_letter_names`, which only a statement that repeats it can use. */
const TWO_LETTER_NAME_PATTERN: SearchPattern = {
  column: 'name',
  operator: 'LIKE',
  value: '% __ %',
};

function matchFragment(
  column: SearchPattern['column'],
  fragment: string,
): SearchPattern {
  const value = `%${fragment.replace(/[\\%_]/g, '\\$&')}%`;
  return {column, operator: 'LIKE', value};
}

/** The index holds trigrams, so a fragment of two characters is matched together with the character before it. */
function matchCodeFragment(fragment: string): SearchPattern {
  return /^[a-z\d]{2}$/.test(fragment)
    ? {column: 'codes', operator: '~', value: `[ -~]${fragment}`}
    : matchFragment('codes', fragment);
}

function matchNameWords(words: string[]): SearchRank {
  const patterns = words.map(word => matchFragment('name', ` ${word} `));
  return words.some(word => /^\w{2}$/.test(word))
    ? [...patterns, TWO_LETTER_NAME_PATTERN]
    : patterns;
}

/** Matches `fragment` anywhere, or one of `words` as a whole. With any `words`, all must be alphanumeric. */
function matchText(fragment: string, words: string[]): SearchPattern {
  if (words.length === 0) {
    return matchFragment('text', fragment);
  }
  const value = `${fragment}|\\m(${words.join('|')})\\M`;
  return {column: 'text', operator: '~', value};
}

/** Either the search or the shipment's phone can have a country code that the other lacks. */
function matchPhoneNumber(digits: string): SearchPattern {
  return matchText(
    digits.slice(-NATIONAL_NUMBER_LENGTH),
    COUNTRY_CODE_LENGTHS.map(length => digits.slice(length)),
  );
}

/** Returns the ways in which a shipment can match `search`, best first: by code, by name, then by any text. */
export function buildSearchRanks(search: string): SearchRank[] {
  const foldedSearch = foldSearchText(search);
  const searchWords = foldedSearch
    .split(/[\s,#/]+/)
    .filter(Boolean)
    .slice(0, MAX_SEARCH_WORD_COUNT);
  if (searchWords.length === 0) {
    return [];
  }

  const code = foldedSearch.replace(/\s/g, '');
  const phoneDigits = PHONE_NUMBER.exec(code)?.[1];
  return [
    [matchFragment('codes', ` ${code} `)],
    [matchCodeFragment(code)],
    matchNameWords(searchWords),
    searchWords.map(word => matchFragment('name', word)),
    phoneDigits
      ? [matchPhoneNumber(phoneDigits)]
      : searchWords.map(word => matchText(word, listSpellings(word))),
  ];
}
