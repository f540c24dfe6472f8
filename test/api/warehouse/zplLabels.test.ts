import {warehouseEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {createShipment} from '../../support/builders.ts';
import {extractPdfText} from '../../support/readPdf.ts';

async function renderZpl(company, {boxes}, dpi = 203) {
  const {items} = await company.dispatcher.request(
    warehouseEndpoints.renderZplLabels,
    {body: {boxIds: [boxes[0].id], dpi}},
  );
  return items[0].zpl;
}

function extractZplText(zpl) {
  return [...zpl.matchAll(/\^FH\^FD(.*?)\^FS/g)]
    .map(([, data]) => decodeURIComponent(data.replaceAll('_', '%')))
    .join(' ');
}

test('a ZPL label has the words of the PDF label', async ({company}) => {
  const shipment = await createShipment(company, {
    recipientName: 'José Muñoz',
    windowStart: '09:00',
    collectAmount: '25.50',
  });
  const pdfBytes = await company.dispatcher.request(
    warehouseEndpoints.renderLabels,
    {body: {boxIds: [shipment.boxes[0].id]}},
  );

  const zpl = await renderZpl(company, shipment);

  expect(extractZplText(zpl).match(/\S+/g)).toEqual(
    (await extractPdfText(pdfBytes)).match(/\S+/g),
  );
});

test('printer commands in a name stay text', async ({company}) => {
  const recipientName = '^XZ~JR _5E\\&';

  const zpl = await renderZpl(
    company,
    await createShipment(company, {recipientName}),
  );

  expect(zpl.match(/\^XA\^CI28|\^XZ|~/g)).toEqual(['^XA^CI28', '^XZ']);
  expect(extractZplText(zpl)).toContain(recipientName);
});

test('letters outside Latin-1 are transliterated', async ({company}) => {
  const shipment = await createShipment(company, {
    recipientName: 'Иван 王 Peña',
  });

  expect(extractZplText(await renderZpl(company, shipment))).toContain(
    'Ivan Wang Peña',
  );
});

test('another resolution is refused', async ({company}) => {
  await expect(
    renderZpl(company, await createShipment(company), 600),
  ).rejects.toThrow('invalid_request');
});
