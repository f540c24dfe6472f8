import type {Endpoint} from '@tramo/domain';
import type {LocalFile} from '../device/files';
import type {AppServices} from '../services/AppServices';
import type {RequestInput} from './createTransport';

export type FileEndpoint = Endpoint & {responseMediaType: string};

/** Saves a file response in the cache directory, to view, print or share. The PDF viewer needs an ASCII name. */
export async function downloadFile<E extends FileEndpoint>(
  {api, device}: Pick<AppServices, 'api' | 'device'>,
  endpoint: E,
  input: RequestInput<E>,
  fileName: string,
): Promise<LocalFile> {
  const name = fileName.replace(/[^\w.-]+/g, '-');
  const uri = device.files.getUri('cache', name);
  await device.files.writeFile(uri, await api.request(endpoint, input));
  return {uri, name, mediaType: endpoint.responseMediaType};
}
