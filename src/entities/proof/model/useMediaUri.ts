import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {getMediaId, mediaEndpoints} from '@tramo/domain';
import {createDataUri} from '@/shared/lib/createDataUri';
import {MEDIA_FORMATS, type MediaKind} from '@/shared/offline/queuedProof';
import {useServices} from '@/shared/services/AppServices';

/** Loads an image through the API client, since `Image` cannot refresh a token. */
export function useMediaUri(
  url: string,
  kind: MediaKind,
): UseQueryResult<string> {
  const {api} = useServices();
  return useQuery({
    queryKey: [url],
    queryFn: async () =>
      createDataUri(
        MEDIA_FORMATS[kind].mediaType,
        await api.request(mediaEndpoints.get, {params: {id: getMediaId(url)}}),
      ),
    // Media never changes, so not even an invalidation refetches it.
    staleTime: 'static',
  });
}
