import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {documentPicker} from './documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

beforeEach(() => {
  pick.mockResolvedValue([{uri: 'content://7', name: 'día.csv', type: null}]);
});

test('a picked document is returned as an uploadable local file', async () => {
  keepLocalCopy.mockResolvedValue([
    {status: 'success', localUri: 'file:///cache/document'},
  ]);

  expect(await documentPicker.pickDocument()).toEqual({
    uri: 'file:///cache/document',
    name: 'día.csv',
    mediaType: 'application/octet-stream',
  });
});

test('a failed copy becomes a rejection', async () => {
  keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'No space'}]);

  await expect(documentPicker.pickDocument()).rejects.toThrow('No space');
});

test('canceling the picker gives null', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await documentPicker.pickDocument()).toBeNull();
});
