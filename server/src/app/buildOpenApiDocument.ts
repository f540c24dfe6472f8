import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
  type ZodContentObject,
} from '@asteasolutions/zod-to-openapi';
import {
  ACTOR_ROLES,
  errorResponseSchema,
  hasPermission,
  type Endpoint,
} from '@tramo/domain';
import {z} from 'zod';

const binarySchema = z.string().meta({format: 'binary'});

function describeRequestContent({
  body,
  maxFileBytes,
}: Endpoint): ZodContentObject | undefined {
  if (maxFileBytes) {
    return {
      'multipart/form-data': {
        schema: (body as z.ZodObject).extend({file: binarySchema}),
      },
    };
  }
  return body && {'application/json': {schema: body}};
}

function describeResponseContent({
  response,
  responseMediaType,
}: Endpoint): ZodContentObject | undefined {
  return responseMediaType
    ? {[responseMediaType]: {schema: binarySchema}}
    : response && {'application/json': {schema: response}};
}

function describeEndpoint(endpoint: Endpoint): RouteConfig {
  const {
    method,
    path,
    summary,
    permission,
    params,
    query,
    status = 200,
  } = endpoint;
  const requestContent = describeRequestContent(endpoint);
  const content = describeResponseContent(endpoint);

  return {
    method,
    path: path.replace(/:(\w+)/g, '{$1}'),
    summary,
    tags: path.split('/').slice(1, 2),
    ...(permission !== 'public' && {
      description: `Roles: ${ACTOR_ROLES.filter(role => hasPermission(role, permission)).join(', ')}.`,
      security: [{accessToken: []}],
    }),
    request: {
      params: params as z.ZodObject,
      query: query as z.ZodObject,
      body: requestContent && {content: requestContent},
    },
    responses: {
      [status]: {description: 'Success', content},
      ...(endpoint.isDeferred && {
        202: {description: 'Stored for review', content},
      }),
      default: {
        description: 'Error',
        content: {'application/json': {schema: errorResponseSchema}},
      },
    },
  };
}

/** Describes `endpoints` with the schemas that validate their requests. */
export function buildOpenApiDocument(endpoints: Endpoint[]): {openapi: string} {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'accessToken', {
    type: 'http',
    scheme: 'bearer',
  });
  endpoints.forEach(endpoint =>
    registry.registerPath(describeEndpoint(endpoint)),
  );
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: {title: 'Tramo API', version: '1.0.0'},
  });
}
