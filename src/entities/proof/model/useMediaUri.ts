import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {getMediaId, mediaEndpoints} from '@tramo/domain';
import {createDataUri} from '@/shared/lib/createDataUri';
import {MEDIA_FORMATS, type MediaKind} from '@/shared/offline/queuedProof';
import {useServices} from '@/shared/services/AppServices';

/** Loads an image through the API client, since `Image` cannot refresh a token. One that awaits its upload is read from its file. */
export function useMediaUri(
  url: string,
  kind: MediaKind,
): UseQueryResult<string> {
  const {api, device, offline} = useServices();

  function readBytes(): Promise<Uint8Array> {
    const id = getMediaId(url);
    const queuedMedia = offline.proofQueue.store
      .getState()
      .items.map(item => (item.type === 'proof' ? item[kind] : null))
      .find(media => media?.id === id);
    return queuedMedia
      ? device.files.readFile(
          device.files.getUri('documents', queuedMedia.fileName),
        )
      : api.request(mediaEndpoints.get, {params: {id}});
  }

  return useQuery({
    queryKey: [url],
    queryFn: async () =>
      createDataUri(MEDIA_FORMATS[kind].mediaType, await readBytes()),
    // Media never changes, so not even an invalidation refetches it.
    staleTime: 'static',
  });
}
