import {warehouseEndpoints} from '@tramo/domain';
import {renderPdf} from '@tramo/server/platform/documents/renderPdf.ts';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {createShipment} from '../../support/builders.ts';
import {extractPdfText} from '../../support/readPdf.ts';

test.for([
  ['王小明 Muñoz', 'WangXiaoMing Muñoz'],
  ['김민준', 'GimMinJun'],
  ['محمد', 'mhmd'],
  ['Иван Nguyễn', 'Иван Nguyễn'],
])(
  'a label prints the recipient %s as %s',
  async ([recipientName, expected], {company}) => {
    const {boxes} = await createShipment(company, {recipientName});

    const bytes = await company.dispatcher.request(
      warehouseEndpoints.renderLabels,
      {
        body: {boxIds: [boxes[0].id]},
      },
    );

    expect(await extractPdfText(bytes)).toContain(expected);
  },
);

test('a PDF transliterates its tables and its footer', async () => {
  const bytes = await renderPdf({
    content: {table: {body: [['北京']]}},
    footer: () => ({text: '서울'}),
  });

  expect(await extractPdfText(bytes)).toBe('BeiJing SeoUl');
});
