import {getMediaUrl, mediaEndpoints} from '@tramo/domain';
import {handleEndpoint} from '../../platform/http/endpointHandler.ts';
import {readMediaFile} from './readMediaFile.ts';
import {storeMedia} from './storeMedia.ts';

export const mediaRouter = [
  handleEndpoint(mediaEndpoints.upload, async (context, {body, file}) => {
    await storeMedia(context, body.id, file.path);
    return {id: body.id, url: getMediaUrl(body.id)};
  }),

  handleEndpoint(mediaEndpoints.get, (context, {params}) =>
    readMediaFile(context, params.id),
  ),
];
