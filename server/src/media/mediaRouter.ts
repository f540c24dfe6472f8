import {getMediaUrl, mediaEndpoints} from '@tramo/domain';
import {handleEndpoint} from '../http/endpointHandler.ts';
import {getMedia} from './mediaQueries.ts';
import {storeMedia} from './storeMedia.ts';

export const mediaRouter = [
  handleEndpoint(mediaEndpoints.upload, async (context, {body, file}) => {
    await storeMedia(context, body.id, file.bytes);
    return {id: body.id, url: getMediaUrl(body.id)};
  }),

  handleEndpoint(mediaEndpoints.get, async (context, {params}) => {
    const {user, companyId, dependencies} = context;
    const {id, mediaType, sha256} = await getMedia(
      context,
      params.id,
      user.role === 'driver' ? user.id : undefined,
    );
    return {
      name: id,
      mediaType,
      bytes: await dependencies.mediaStore.readMedia(companyId, sha256),
    };
  }),
];
