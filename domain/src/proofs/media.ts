import {z} from 'zod';
import type {EndpointGroup} from '../common/endpoint.ts';
import {idParamsSchema, idSchema} from '../common/schemas.ts';

const MEDIA_URL_PREFIX = '/media/';
const MAX_MEDIA_BYTES = 5 * 1024 * 1024;

export const mediaUrlSchema = z
  .string()
  .regex(/^\/media\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);

export function getMediaUrl(mediaId: string): string {
  return MEDIA_URL_PREFIX + mediaId;
}

export function getMediaId(mediaUrl: string): string {
  return mediaUrl.slice(MEDIA_URL_PREFIX.length);
}

export const mediaEndpoints = {
  upload: {
    method: 'post',
    path: '/media',
    summary: 'Store a JPEG or PNG under a client-generated id',
    permission: 'uploadMedia',
    body: z.object({id: idSchema}),
    maxFileBytes: MAX_MEDIA_BYTES,
    status: 201,
    response: z.object({id: idSchema, url: mediaUrlSchema}),
  },
  get: {
    method: 'get',
    path: '/media/:id',
    summary: 'Read a photo or a signature',
    permission: 'readMedia',
    params: idParamsSchema,
    responseMediaType: 'image/*',
  },
} as const satisfies EndpointGroup;
