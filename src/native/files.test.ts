import {exists, mkdir, unlink, writeFile} from '@dr.pogodin/react-native-fs';
import {files} from './files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/José Luis/Documents',
  exists: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

const photoUri = files.getUri('documents', 'photo.jpg');

test('a URI is percent-encoded', () => {
  expect(photoUri).toBe('file:///Jos%C3%A9%20Luis/Documents/tramo/photo.jpg');
});

test('a file is written at its decoded path', async () => {
  await files.writeFile(photoUri, Uint8Array.of(1, 2, 3));

  expect(writeFile).toHaveBeenCalledWith(
    '/José Luis/Documents/tramo/photo.jpg',
    'AQID',
    'base64',
  );
});

test('the directory of a written file is excluded from backups', async () => {
  await files.writeFile(photoUri, Uint8Array.of(1));

  expect(mkdir).toHaveBeenCalledWith('/José Luis/Documents/tramo', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('deleting an absent file succeeds', async () => {
  exists.mockResolvedValue(false);
  unlink.mockRejectedValue(new Error('ENOENT'));

  await expect(files.deleteFile(photoUri)).resolves.toBeUndefined();
});
