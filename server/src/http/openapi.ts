import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import type { Access, Route, RouteSpec } from './route.ts';
import { errorSchema, idempotencyHeadersSchema } from './schemas.ts';

type RequestBody = NonNullable<RouteConfig['request']>['body'];

const binarySchema = z.string().meta({ format: 'binary' });

export function buildOpenApiDocument(routes: Route[]): object {
  const generator = new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'bearer',
      component: { type: 'http', scheme: 'bearer' },
    },
    ...routes.map(({ spec }) => ({ type: 'route' as const, route: describeOperation(spec) })),
  ]);
  return generator.generateDocument({
    openapi: '3.1.0',
    info: { title: 'Fairlead API', version: '1.0.0', description: 'Amounts are whole paise.' },
  });
}

function describeOperation(spec: RouteSpec): RouteConfig {
  return {
    method: spec.method,
    path: spec.path,
    operationId: spec.operationId,
    tags: [spec.access],
    security: describeSecurity(spec.access),
    request: {
      params: spec.params,
      query: spec.query,
      headers: spec.isIdempotent && idempotencyHeadersSchema,
      body: describeRequestBody(spec),
    },
    responses: {
      ...describeSuccess(spec),
      default: { description: 'Error', content: { 'application/json': { schema: errorSchema } } },
    },
  };
}

function describeSecurity(access: Access): RouteConfig['security'] {
  if (access === 'public') {
    return [];
  }
  return access === 'optional' ? [{ bearer: [] }, {}] : [{ bearer: [] }];
}

function describeRequestBody({ body, upload }: RouteSpec): RequestBody {
  if (upload) {
    const schema = z.object({ ...body?.shape, file: binarySchema });
    return { required: true, content: { 'multipart/form-data': { schema } } };
  }
  return body && { required: true, content: { 'application/json': { schema: body } } };
}

function describeSuccess({ response, produces }: RouteSpec): RouteConfig['responses'] {
  if (response) {
    return { 200: { description: 'OK', content: { 'application/json': { schema: response } } } };
  }
  if (produces) {
    const content = Object.fromEntries(produces.map((type) => [type, { schema: binarySchema }]));
    return { 200: { description: 'OK', content } };
  }
  return { 204: { description: 'No content' } };
}
