import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {pdf} from 'pdf-to-img';
import {beforeAll, expect, test} from 'vitest';
import {prepareZXingModule, readBarcodes} from 'zxing-wasm/reader';
import {renderLabels} from './renderLabels.ts';

const PRINTER_DPI = 203;
const POINTS_PER_INCH = 72;

beforeAll(() => {
  const wasmPath = createRequire(import.meta.url).resolve(
    'zxing-wasm/reader/zxing_reader.wasm',
  );
  prepareZXingModule({overrides: {wasmBinary: readFileSync(wasmPath)}});
});

function buildLabel(barcode, shipmentFields = {}) {
  return {
    box: {barcode, number: 2},
    shipment: {
      type: 'delivery',
      trackingCode: barcode.slice(0, 40),
      zoneName: 'Santurce',
      clientName: 'Casa Almendro',
      recipientName: 'Carmen Delgado',
      addressText: '1857 Calle Loíza, San Juan',
      postalCode: '00911',
      boxCount: 3,
      weightLb: 21.5,
      ...shipmentFields,
    },
  };
}

/** Rasterizes the labels as a thermal printer does, and returns each page's codes by format. */
async function decodeLabels(labels) {
  const pages = await pdf(
    await renderLabels({
      locale: 'es',
      country: 'US',
      unitSystem: 'imperial',
      labels,
    }),
    {
      scale: PRINTER_DPI / POINTS_PER_INCH,
    },
  );
  const decodedPages = [];
  for await (const page of pages) {
    const barcodes = await readBarcodes(page);
    decodedPages.push(
      Object.fromEntries(barcodes.map(({format, text}) => [format, text])),
    );
  }
  return decodedPages;
}

test.each([
  'A1',
  'CA-204817-2',
  '1z 5R8 939 03 5756 7127',
  '4201002334249200190132607600833457',
  'ABCDEFGHIJKLMNOPQRSTUVWXYZABCDE',
  '1234567890'.repeat(6),
  '^FNC1^065(a)\\"%',
])('both barcodes of %s decode at 203 dpi', async barcode => {
  expect(await decodeLabels([buildLabel(barcode)])).toEqual([
    {Code128: barcode, QRCode: barcode},
  ]);
});

test('a code that is too wide for Code 128 has the QR code alone', async () => {
  const barcode = 'Wx'.repeat(30);

  expect(await decodeLabels([buildLabel(barcode)])).toEqual([
    {QRCode: barcode},
  ]);
});

test.each([
  ['accented words', 'Ñandú José Muñoz '],
  ['one wide word', 'W'],
  ['line breaks', 'a\n'],
])(
  'the longest texts of %s leave one readable page per box',
  async (_name, text) => {
    const shipmentFields = {
      zoneName: ''.padEnd(120, text),
      clientName: ''.padEnd(120, text),
      recipientName: ''.padEnd(200, text),
      addressText: ''.padEnd(300, text),
      boxCount: 999,
    };

    const pages = await decodeLabels([
      buildLabel('AB-1', shipmentFields),
      buildLabel('AB-2', shipmentFields),
    ]);

    expect(pages).toEqual([
      {Code128: 'AB-1', QRCode: 'AB-1'},
      {Code128: 'AB-2', QRCode: 'AB-2'},
    ]);
  },
);
