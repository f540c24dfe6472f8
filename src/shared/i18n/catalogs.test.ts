import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {createI18n} from './createI18n';
import {en} from './locales/en';
import {es} from './locales/es';

const SOURCE_DIRECTORY = path.join(__dirname, '../..');
const ENGLISH_DIRECTORY = path.join(__dirname, 'locales/en');

/** Returns a `[key, text]` pair for each text of `catalog`. */
function listEntries(catalog, prefix = '') {
  return Object.entries(catalog).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : listEntries(value, `${prefix}${name}.`),
  );
}

function getPlaceholdersByKey(catalog) {
  return Object.fromEntries(
    listEntries(catalog).map(([key, text]) => [
      key,
      new Set(text.match(/{{.+?}}/g)),
    ]),
  );
}

/** Returns a pattern that matches each key in the source. In a template, `${…}` stands for one segment. */
function buildUsedKeyPattern() {
  const source = readdirSync(SOURCE_DIRECTORY, {recursive: true})
    .filter(fileName => /(?<!\.test)\.tsx?$/.test(fileName))
    .map(fileName =>
      readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'),
    )
    .join('\n');
  const keyPatterns = source
    .match(/(?<=['`])\w+(\.(\w+|\${[^}]+}))+(?=['`])/g)
    .map(key => key.replace(/\${[^}]+}/g, '\\w+'));
  return new RegExp(`^(${keyPatterns.join('|')})(_one|_other)?$`);
}

test('every key is used', () => {
  const usedKeyPattern = buildUsedKeyPattern();
  const keys = listEntries(en).map(([key]) => key);

  expect(keys.filter(key => !usedKeyPattern.test(key))).toEqual([]);
});

test('merging the catalog files drops and overwrites no text', () => {
  const entries = readdirSync(ENGLISH_DIRECTORY)
    .filter(fileName => fileName !== 'index.ts')
    .flatMap(fileName =>
      Object.values(jest.requireActual(path.join(ENGLISH_DIRECTORY, fileName))),
    )
    .flatMap(catalog => listEntries(catalog));

  expect(listEntries(en).sort()).toEqual(entries.sort());
});

test('each Spanish text has the placeholders of its English text', () => {
  expect(getPlaceholdersByKey(es)).toEqual(getPlaceholdersByKey(en));
});

test('every count, total and limit is formatted as a number', () => {
  const unformattedEntries = listEntries(en).filter(([, text]) =>
    /{{\w*(count|total|limit)}}/i.test(text),
  );

  expect(unformattedEntries).toEqual([]);
});

test.each([
  ['en', 'US', '15,000\u00a0shipments'],
  ['es', 'US', '15,000\u00a0envíos'],
  ['es', 'ES', '15.000\u00a0envíos'],
])('a count in %s follows the country %s', (language, country, expected) => {
  const {t} = createI18n(language, () => ({country}));

  expect(t('counts.shipments', {count: 15_000})).toBe(expected);
});
