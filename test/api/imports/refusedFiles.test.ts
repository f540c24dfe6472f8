import {CFB} from '@e965/xlsx';
import {expect, test} from 'vitest';
import {
  ADDRESS,
  buildCsv,
  buildJson,
  buildTextFile,
  readSampleImage,
} from '../../support/builders.ts';
import {buildWorkbook, parseFile} from '../../support/manifestParsing.ts';

const HEADER = 'Tracking,Address,Weight';
const FIRST_ROW = `A1,${ADDRESS},2`;
const SHEET_HEADER = HEADER.split(',');

function buildContainer(fileType, entries) {
  const container = CFB.utils.cfb_new();
  Object.entries(entries).forEach(([name, bytes]) =>
    CFB.utils.cfb_add(container, name, bytes),
  );
  return {
    name: 'orders.xlsx',
    bytes: CFB.write(container, {type: 'buffer', fileType}),
  };
}

const workbook = buildWorkbook({Orders: [SHEET_HEADER, ['A1', ADDRESS]]});

test.each([
  ['no bytes', 'file_empty', () => buildCsv()],
  ['only a header', 'file_empty', () => buildCsv(HEADER)],
  ['an empty list', 'file_empty', () => buildJson([])],
  [
    'truncated JSON',
    'file_invalid_json',
    () => buildTextFile('orders.json', ['[{"tracking": ']),
  ],
  [
    'a truncated workbook',
    'file_corrupt',
    () => ({...workbook, bytes: workbook.bytes.subarray(0, 900)}),
  ],
  [
    'plain text named as a workbook',
    'file_corrupt',
    () => buildTextFile('orders.xlsx', ['Not found']),
  ],
  [
    'an encrypted workbook',
    'file_password_protected',
    () =>
      buildContainer('cfb', {
        EncryptionInfo: Buffer.alloc(64),
        EncryptedPackage: Buffer.alloc(64),
      }),
  ],
  [
    'a Word document',
    'file_unsupported',
    () => buildContainer('zip', {'word/document.xml': Buffer.alloc(8)}),
  ],
  [
    'a photo',
    'file_unsupported',
    () => ({name: 'a.jpg', bytes: readSampleImage('doorstep.jpg')}),
  ],
  [
    'an archive of 33 MB',
    'workbook_too_large',
    () => buildContainer('zip', {'xl/sheet.xml': Buffer.alloc(33 * 2 ** 20)}),
  ],
  [
    'two million blank cells',
    'request_too_large',
    () =>
      buildContainer('zip', {
        'xl/sheet.xml': Buffer.from('<c/>'.repeat(2_000_000)),
      }),
  ],
  [
    'one long string in many cells',
    'workbook_too_large',
    () => buildWorkbook({Orders: Array(1200).fill(['x'.repeat(30_000)])}),
  ],
  [
    '301 columns',
    'too_many_columns',
    () => buildCsv(HEADER + ',Extra'.repeat(298), FIRST_ROW),
  ],
  [
    'over 20,000 boxes',
    'too_many_boxes_in_file',
    () =>
      buildCsv(
        'Tracking,Address,Boxes',
        ...Array(21).fill(`A1,${ADDRESS},999`),
      ),
  ],
])('refuses %s as %s', async (_name, code, buildFile) => {
  await expect(parseFile(buildFile())).rejects.toMatchObject({code});
});

test('does not count a title or a total toward the 5,000 rows', async () => {
  const {trackingCodes} = await parseFile(
    buildCsv('Orders', HEADER, ...Array(5000).fill(FIRST_ROW), 'Total,,10000'),
  );

  expect(trackingCodes).toHaveLength(5000);
});
