import {
  dateSchema,
  getCodeCandidates,
  IMPORT_FIELDS,
  latLngSchema,
  listCitySplits,
  listStreetLines,
  parseCoordinates,
  parseDecimal,
  parseNumberText,
  splitAddressText,
  sumBy,
} from '@tramo/domain';
import {HEADER_NAMES} from '@tramo/server/imports/mapping/headerNames.ts';
import {matchHeader} from '@tramo/server/imports/mapping/matchHeader.ts';
import {parseAmounts} from '@tramo/server/imports/parsing/parseAmounts.ts';
import {parseDate} from '@tramo/server/imports/parsing/parseDate.ts';
import {parseWindow} from '@tramo/server/imports/parsing/parseWindow.ts';
import fc from 'fast-check';
import Papa from 'papaparse';
import {describe, expect, test} from 'vitest';
import {ADDRESS, buildCsv} from '../../support/builders.ts';
import {parseFile} from '../../support/manifestParsing.ts';

function assertProperty(arbitrary, assertValue, numRuns = 300) {
  return fc.assert(
    fc.asyncProperty(arbitrary, async value => {
      await assertValue(value);
    }),
    {seed: 1, numRuns},
  );
}

/** Generates text from `tokens`, which are separated by `|`, digits and arbitrary characters. */
function generateText(tokens, maxLength = 8) {
  const token = fc.oneof(
    {weight: 6, arbitrary: fc.constantFrom(...tokens.split('|'))},
    {weight: 3, arbitrary: fc.nat(99).map(String)},
    {weight: 1, arbitrary: fc.string({unit: 'binary', maxLength: 1})},
  );
  return fc.array(token, {maxLength, size: 'max'}).map(parts => parts.join(''));
}

describe('addresses', () => {
  const addressText = generateText(
    'b,|,| |Calle |Urb |#|St|, West Virginia',
    150,
  );

  test('any text has a bounded number of city splits', () =>
    assertProperty(addressText, text =>
      expect(listCitySplits(splitAddressText(text)).length).toBeLessThan(100),
    ));

  test('any text has at most 8 street lines', () =>
    assertProperty(addressText, text =>
      expect(
        listStreetLines(splitAddressText(text)).length,
      ).toBeLessThanOrEqual(8),
    ));

  test('the house number is found before or after the street', () =>
    assertProperty(
      fc.tuple(
        fc.integer({min: 1, max: 9999}),
        fc.constantFrom('N Calle Luna', 'Calle Luna N', 'Calle Luna #N, Apt 2'),
      ),
      ([numberValue, template]) => {
        const [line] = listStreetLines(
          splitAddressText(template.replace('N', numberValue)),
        );

        expect(line).toMatchObject({
          houseNumber: {numberValue},
          street: {baseName: 'luna'},
        });
      },
    ));
});

describe('numbers', () => {
  const numberText = generateText(`.|,| |-|e|000|${'9'.repeat(400)}`, 4);
  const formattedAmount = fc
    .tuple(fc.nat(), fc.constantFrom('en-US', 'de-DE'))
    .map(([cents, locale]) => ({
      amount: cents / 100,
      text: (cents / 100).toLocaleString(locale, {minimumFractionDigits: 2}),
    }));

  test('any text is refused or is a finite number', () =>
    assertProperty(numberText, text =>
      expect(Number(parseNumberText(text, '.') ?? 0)).toSatisfy(
        Number.isFinite,
      ),
    ));

  test('a decimal is never infinite', () =>
    assertProperty(numberText, text =>
      expect(Math.abs(parseDecimal(text))).not.toBe(Infinity),
    ));

  test('a number reads back with either decimal separator', () =>
    assertProperty(formattedAmount, ({amount, text}) =>
      expect(Number(parseNumberText(text))).toBe(amount),
    ));

  test('an amount reads back after its currency symbol', () =>
    assertProperty(formattedAmount, ({amount, text}) =>
      expect(
        parseAmounts([`$ ${text}`], {country: 'US', currency: 'USD'}),
      ).toEqual([amount]),
    ));
});

describe('headers', () => {
  const knownHeader = fc.constantFrom(
    ...Object.values(HEADER_NAMES).flatMap(names =>
      names.split(',').map(name => name.trim()),
    ),
  );

  test('letter case, separators and a required mark do not change the meaning', () =>
    assertProperty(
      fc.tuple(knownHeader, fc.constantFrom('_', '-', '  ')),
      ([header, separator]) =>
        expect(
          matchHeader(`${header.toUpperCase().replace(/\s+/g, separator)} *`),
        ).toEqual(matchHeader(header)),
    ));

  test('any text has a bounded number of meanings', () =>
    assertProperty(generateText('ship|to|address|name|(|)| ', 30), header =>
      expect(matchHeader(header).length).toBeLessThan(100),
    ));
});

describe('codes', () => {
  test("a scanner's prefix, spaces and letter case leave the code a candidate", () =>
    assertProperty(fc.stringMatching(/^[A-Z0-9-]{1,40}$/), code =>
      expect(getCodeCandidates(`]C1 ${code.toLowerCase()}\r\n`)).toContain(
        code,
      ),
    ));

  test('no candidate of any text is blank or has a space', () =>
    assertProperty(
      generateText('420|00901|https://|/|?|=|&| |{|"id":|(00)', 30),
      code =>
        expect(
          getCodeCandidates(code).filter(candidate => !/^\S+$/.test(candidate)),
        ).toEqual([]),
    ));
});

describe('coordinates', () => {
  test('a point reads back from a pair or a link', () =>
    assertProperty(
      fc.record({
        lat: fc.integer({min: -9e6, max: 9e6}).map(value => value / 1e5),
        lng: fc.integer({min: -18e6, max: 18e6}).map(value => value / 1e5),
        prefix: fc.constantFrom('', 'geo:', 'https://maps.example/?q='),
      }),
      ({lat, lng, prefix}) =>
        expect(
          parseCoordinates(`${prefix}${lat.toFixed(5)},${lng.toFixed(5)}`),
        ).toEqual({lat, lng}),
    ));

  test('any text is refused or is a point on Earth', () =>
    assertProperty(generateText(".|, |-|°|'|N|W|180"), text =>
      expect(
        latLngSchema.nullable().safeParse(parseCoordinates(text)).success,
      ).toBe(true),
    ));
});

describe('dates and windows', () => {
  test('a date reads back in the given order', () =>
    assertProperty(
      fc.date({
        min: new Date('2000-01-01'),
        max: new Date('2099-12-31'),
        noInvalidDate: true,
      }),
      date => {
        const [year, month, day] = date.toISOString().split(/[-T]/);

        expect([
          parseDate(`${day}/${month}/${year}`, 'dmy'),
          parseDate(`${month}/${day}/${year}`, 'mdy'),
        ]).toEqual(Array(2).fill(`${year}-${month}-${day}`));
      },
    ));

  test('any text becomes a valid date or stays as it is', () =>
    assertProperty(generateText('/|-|2027|feb| '), text =>
      expect(parseDate(text, 'dmy')).toSatisfy(
        date => date === text || dateSchema.safeParse(date).success,
      ),
    ));

  test('any text becomes valid times or stays as it is', () =>
    assertProperty(generateText(':|-|am|pm| a |hasta |30'), text =>
      expect(Object.values(parseWindow(text, ''))).toSatisfy(bounds =>
        bounds.every(
          bound => bound === text || /^(([01]\d|2[0-3]):[0-5]\d)?$/.test(bound),
        ),
      ),
    ));
});

describe('files', () => {
  test('a row with any cell is a shipment or has an error', () =>
    assertProperty(
      fc.tuple(
        fc.constantFrom(
          ...IMPORT_FIELDS.filter(
            field => !['trackingCode', 'addressText'].includes(field),
          ),
        ),
        generateText('"|,|\n|e999|-|.|#|kg|$'),
      ),
      async ([field, text]) => {
        const {shipments, errors} = await parseFile(
          buildCsv(
            Papa.unparse([
              ['Tracking', 'Address', field],
              ['A1', ADDRESS, text],
            ]),
          ),
        );

        expect(shipments).toHaveLength(errors.length > 0 ? 0 : 1);
      },
      100,
    ));

  test("the weights of an order's item lines add up", () =>
    assertProperty(
      fc.uniqueArray(fc.integer({min: 1, max: 99}), {minLength: 2}),
      async weights => {
        const {shipments} = await parseFile(
          buildCsv(
            'Tracking,Address,Lineitem name,Weight lb',
            ...weights.map(weight => `A1,${ADDRESS},Lamp,${weight}`),
          ),
        );

        expect(shipments).toMatchObject([{weightLb: sumBy(weights, Number)}]);
      },
      30,
    ));
});
