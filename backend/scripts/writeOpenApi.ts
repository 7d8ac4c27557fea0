import { writeFile } from 'node:fs/promises';
import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import type { Route } from '../src/http/route.js';
import { errorBodySchema } from '../src/http/schemas.js';
import { pushDataSchema } from '../src/push/schemas.js';
import { realtimeMessageSchema } from '../src/realtime/schemas.js';
import { routes } from '../src/routes.js';

const OUTPUT_URL = new URL('../openapi.json', import.meta.url);
const JSON_TYPE = 'application/json';
const SECURITY_SCHEME = 'sessionToken';

function listErrorCodes(route: Route): Record<string, string[]> {
  const codesByStatus: Record<string, string[]> = {
    400: ['invalid_request', 'malformed_request'],
    ...(!route.isPublic && { 401: ['unauthorized'] }),
    413: ['body_too_large'],
    500: ['internal_error'],
  };
  for (const [status, codes] of Object.entries(route.errors ?? {})) {
    codesByStatus[status] = [...(codesByStatus[status] ?? []), ...codes];
  }
  return codesByStatus;
}

function describeResponses(route: Route): RouteConfig['responses'] {
  const { response: schema, contentType = JSON_TYPE } = route;
  const responses: RouteConfig['responses'] = schema
    ? { 200: { description: 'OK', content: { [contentType]: { schema } } } }
    : { 204: { description: 'No Content' } };
  for (const [status, codes] of Object.entries(listErrorCodes(route))) {
    responses[status] = {
      description: codes.join(', '),
      content: { [JSON_TYPE]: { schema: errorBodySchema } },
    };
  }
  return responses;
}

function describeRoute(route: Route): RouteConfig {
  return {
    method: route.method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    operationId: route.operationId,
    summary: route.summary,
    security: route.isPublic ? [] : [{ [SECURITY_SCHEME]: [] }],
    request: {
      params: route.params,
      query: route.query,
      body: route.body && { required: true, content: { [JSON_TYPE]: { schema: route.body } } },
    },
    responses: describeResponses(route),
  };
}

const registry = new OpenAPIRegistry();
registry.registerComponent('securitySchemes', SECURITY_SCHEME, { type: 'http', scheme: 'bearer' });
routes.forEach((route) => registry.registerPath(describeRoute(route)));

const generator = new OpenApiGeneratorV31(
  [...registry.definitions, realtimeMessageSchema, pushDataSchema],
  {
    sortComponents: 'alphabetically',
  },
);
const document = generator.generateDocument({
  openapi: '3.1.0',
  info: { title: 'Alongside API', version: '1.0.0' },
});
await writeFile(OUTPUT_URL, `${JSON.stringify(document, null, 2)}\n`);
