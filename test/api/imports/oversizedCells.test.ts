import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  ADDRESS,
  buildCsv,
  buildJson,
  uploadFile,
} from '../../support/builders.ts';
import {
  buildWorkbook,
  parseColumns,
  parseFile,
} from '../../support/manifestParsing.ts';

test('addresses of 144 segments are located by their ZIP', async ({
  company,
}) => {
  const address = `${'b,'.repeat(143)}West Virginia`;
  const rows = Array.from(
    {length: 750},
    (_, index) => `A${index},"${address}",00901`,
  );

  const batch = await uploadFile(
    company,
    buildCsv('Tracking,Address,ZIP', ...rows),
  );

  expect(batch.precisionCounts.area).toBe(750);
});

test('a latitude of a million digits and a letter is an error of its row', async () => {
  const {errors} = await parseColumns(
    'Latitude;Longitude',
    `${'1'.repeat(1_000_000)}x;-66.1`,
  );

  expect(errors).toEqual([[1, 'lat', 'not_a_number']]);
});

test('a note that exceeds the cell limit is an error, and is not saved in part', async () => {
  const {errors} = await parseColumns('Notes', 'x'.repeat(100_000));

  expect(errors).toEqual([[1, 'notes', 'too_long']]);
});

test('a workbook that repeats a long note in every row is refused', async () => {
  const rows = Array(400).fill(['A1', ADDRESS, 'x'.repeat(30_000)]);
  const file = buildWorkbook({
    Orders: [['Tracking', 'Address', 'Notes'], ...rows],
  });

  await expect(parseFile(file)).rejects.toMatchObject({
    code: 'too_much_text',
    details: {limit: 10},
  });
});

test('a long JSON key is not copied for each value under it', async () => {
  const values = Object.fromEntries(Array(20_000).fill(1).entries());
  const file = buildJson([{['k'.repeat(1_000_000)]: values}]);

  await expect(parseFile(file)).rejects.toMatchObject({
    code: 'too_many_columns',
  });
});

test('JSON with over 500,000 objects and lists is refused', async () => {
  const file = buildJson(Array(500_000).fill({}));

  await expect(parseFile(file)).rejects.toMatchObject({
    code: 'request_too_large',
  });
});
