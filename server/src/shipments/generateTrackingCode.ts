import {randomInt} from 'node:crypto';

/** No vowels, so that a code spells no word, and no 0 or 1, which are misread as letters. */
const ALPHABET = '23456789BCDFGHJKMNPQRSTVWXYZ';
/** 48 bits: among a million shipments, one new code in 300 million is refused as in use. */
const RANDOM_CHARACTER_COUNT = 10;

/** Returns a random code such as `TR7K4M9QX2BD`. */
export function generateTrackingCode(): string {
  const characters = Array.from({length: RANDOM_CHARACTER_COUNT}, () =>
    ALPHABET.charAt(randomInt(ALPHABET.length)),
  );
  return `TR${characters.join('')}`;
}
