import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {beforeAll, describe, expect, test} from 'vitest';
import {prepareZXingModule, readBarcodes} from 'zxing-wasm/reader';
import {rasterizePdf} from '../../../../test/support/readPdf.ts';
import {POINTS_PER_INCH} from './labelLayout.ts';
import {renderLabels} from './renderLabels.ts';
import {renderZplLabels} from './renderZplLabels.ts';

const require = createRequire(import.meta.url);
// An import would make Vite transform this 9 MB bundle.
const {zplToBase64MultipleAsync} = require('zpl-renderer-js');

const PRINTER_DPI = 203;
const SETTINGS = {locale: 'es', country: 'US', unitSystem: 'imperial'};

const CODES_BY_WIDTH = [
  'A1',
  'ABCDEFGHIJKLMNOPQRSTUVWXYZABCDE',
  '1234567890'.repeat(6),
];
/** Adds codes that need escaping or a change of code set, which no resolution affects. */
const ALL_CODES = [
  ...CODES_BY_WIDTH,
  'CA-204817-2',
  'A>8_7E~HS^XZ',
  '1z 5R8 939 03 5756 7127',
  '4201002334249200190132607600833457',
  '^FNC1^065(a)\\"%',
];

beforeAll(() => {
  const wasmPath = require.resolve('zxing-wasm/reader/zxing_reader.wasm');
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

async function rasterizePdfLabels(labels) {
  return rasterizePdf(
    await renderLabels({...SETTINGS, labels}),
    PRINTER_DPI / POINTS_PER_INCH,
  );
}

async function rasterizeZplLabels(labels, dpi) {
  const zpl = renderZplLabels({...SETTINGS, labels, dpi})
    .map(label => label.zpl)
    .join('');
  const [widthMm, heightMm, dotsPerMm] = [101.6, 152.4, Math.round(dpi / 25.4)];
  const images = await zplToBase64MultipleAsync(
    zpl,
    widthMm,
    heightMm,
    dotsPerMm,
  );
  return images.map(base64 => Buffer.from(base64, 'base64'));
}

describe.each([
  ['PDF at 203 dpi', rasterizePdfLabels, ALL_CODES],
  ['ZPL at 203 dpi', labels => rasterizeZplLabels(labels, 203), ALL_CODES],
  ['ZPL at 300 dpi', labels => rasterizeZplLabels(labels, 300), CODES_BY_WIDTH],
])('%s', (_name, rasterizeLabels, codes) => {
  /** Returns each page's codes by format. */
  async function decodeLabels(labels) {
    const decodedPages = [];
    for (const page of await rasterizeLabels(labels)) {
      const barcodes = await readBarcodes(page, {
        formats: ['Code128', 'QRCode'],
        tryInvert: false,
      });
      decodedPages.push(
        Object.fromEntries(barcodes.map(({format, text}) => [format, text])),
      );
    }
    return decodedPages;
  }

  test.each(codes)('both barcodes of %s decode', async barcode => {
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

  test('the longest texts leave one readable page per box', async () => {
    const labels = ['Ñandú José Muñoz ', 'W', 'a\n'].map((text, index) =>
      buildLabel(`AB-${index + 1}`, {
        zoneName: ''.padEnd(120, text),
        clientName: ''.padEnd(120, text),
        recipientName: ''.padEnd(200, text),
        addressText: ''.padEnd(300, text),
        boxCount: 999,
      }),
    );

    expect(await decodeLabels(labels)).toEqual([
      {Code128: 'AB-1', QRCode: 'AB-1'},
      {Code128: 'AB-2', QRCode: 'AB-2'},
      {Code128: 'AB-3', QRCode: 'AB-3'},
    ]);
  });
});
