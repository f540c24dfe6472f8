import {exists, moveFile, unlink} from '@dr.pogodin/react-native-fs';
import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {documentPicker} from './documentPicker';
import {files} from './files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

beforeEach(() => {
  pick.mockResolvedValue([{uri: 'content://7', name: 'día.csv', type: null}]);
  keepLocalCopy.mockResolvedValue([
    {status: 'success', localUri: 'file:///cache/1/document'},
  ]);
});

test('a picked document is returned as an uploadable local file', async () => {
  expect(await documentPicker.pickDocument()).toEqual({
    uri: expect.stringMatching(/^file:/),
    name: 'día.csv',
    mediaType: 'application/octet-stream',
  });
});

test("clearing the cache deletes a picked document's copy", async () => {
  exists.mockResolvedValue(true);
  await documentPicker.pickDocument();

  await files.clearCache();

  const [deletedDirectory] = unlink.mock.lastCall;
  expect(moveFile).toHaveBeenLastCalledWith(
    '/cache/1/document',
    expect.stringMatching(`^${deletedDirectory}/`),
  );
});

test('a failed copy becomes a rejection', async () => {
  keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'No space'}]);

  await expect(documentPicker.pickDocument()).rejects.toThrow('No space');
});

test('canceling the picker gives null', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await documentPicker.pickDocument()).toBeNull();
});
