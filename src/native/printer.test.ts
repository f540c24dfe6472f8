import RNPrint from 'react-native-print';
import {printer} from './printer';

jest.mock('react-native-print', () => ({print: jest.fn()}));

const LABEL_FILE = {uri: 'file:///My%20cache/label.pdf', name: 'label.pdf'};

test('the print dialog receives a plain path', async () => {
  await printer.printPdf(LABEL_FILE);

  expect(RNPrint.print).toHaveBeenCalledWith({
    filePath: '/My cache/label.pdf',
    jobName: 'label.pdf',
  });
});

test.each([
  ['label.pdf', 'printed'],
  [undefined, 'canceled'],
])('the job name %p means %s', async (jobName, expectedOutcome) => {
  RNPrint.print.mockResolvedValue(jobName);

  expect(await printer.printPdf(LABEL_FILE)).toBe(expectedOutcome);
});
