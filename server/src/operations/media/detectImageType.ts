import {DomainError} from '@tramo/domain';
import {fileTypeFromFile} from 'file-type';

/** Returns the media type of JPEG or PNG content, and refuses any other. */
export async function detectImageType(filePath: string): Promise<string> {
  const mediaType = (await fileTypeFromFile(filePath))?.mime;
  if (mediaType !== 'image/jpeg' && mediaType !== 'image/png') {
    throw new DomainError(
      'unsupported_media_type',
      `file must be JPEG or PNG: detected mediaType=${mediaType}`,
      {fields: ['file']},
    );
  }
  return mediaType;
}
