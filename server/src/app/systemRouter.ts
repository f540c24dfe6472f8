import {systemEndpoints, type Endpoint} from '@tramo/domain';
import {
  handlePublicEndpoint,
  type EndpointHandler,
} from '../platform/http/endpointHandler.ts';
import {buildOpenApiDocument} from './buildOpenApiDocument.ts';

export function createSystemRouter(
  resourceEndpoints: Endpoint[],
): EndpointHandler[] {
  let openApiDocument: {openapi: string} | undefined;

  return [
    handlePublicEndpoint(systemEndpoints.getHealth, async dependencies => {
      await dependencies.checkHealth();
      return {status: 'ok' as const};
    }),

    handlePublicEndpoint(systemEndpoints.getOpenApiDocument, () => {
      openApiDocument ??= buildOpenApiDocument([
        ...resourceEndpoints,
        ...Object.values(systemEndpoints),
      ]);
      return Promise.resolve(openApiDocument);
    }),
  ];
}
