import express, { Router, type Request, type Response } from 'express';
import { z } from 'zod';
import type { Context } from '../context.ts';
import type { IdempotencyKey } from '../database/idempotency.ts';
import { InvalidInputError, type FieldErrors } from '../errors.ts';
import { hashText } from '../hashing.ts';
import { authorizeRequest } from './authentication.ts';
import { sendFile } from './file-response.ts';
import { runMiddleware } from './middleware.ts';
import type { Route, RouteSpec } from './route.ts';
import { idempotencyHeadersSchema } from './schemas.ts';
import { deleteUpload, receiveUpload } from './upload.ts';

const parseJsonBody = express.json({ limit: '100kb' });
// A test of 1,000 questions is the largest JSON body.
const parseStaffJsonBody = express.json({ limit: '4mb' });
const parseRawBody = express.raw({ type: () => true, limit: '100kb' });

export function createRouter(context: Context, routes: Route[]): Router {
  const router = Router();
  for (const route of routes.map(compileSchemas)) {
    const expressPath = route.spec.path.replace(/\{(\w+)\}/g, ':$1');
    router[route.spec.method](expressPath, async (request, response) => {
      response.locals.operationId = route.spec.operationId;
      try {
        const result = await callHandler(context, route, request, response);
        await sendResult(route.spec, result, response);
      } finally {
        await deleteUpload(request);
      }
    });
  }
  return router;
}

function compileSchemas({ spec, handle }: Route): Route {
  const body = spec.body && z.compile(spec.body);
  const response = spec.response && z.compile(spec.response);
  return { spec: { ...spec, body, response }, handle };
}

async function callHandler(
  context: Context,
  route: Route,
  request: Request,
  response: Response,
): Promise<unknown> {
  const { spec } = route;
  // Access is checked first, so that a refused request's body is never read.
  const user = await authorizeRequest(context, request, spec.access);
  response.locals.userId = user?.id;
  await readBody(spec, request, response);
  const file = spec.upload && (await receiveUpload(spec.upload, request, response));

  const params = parseInput(spec.params, request.params);
  const query = parseInput(spec.query, request.query);
  const body = parseInput(spec.body, request.body ?? {});
  const idempotencyKey = spec.isIdempotent && user && readIdempotencyKey(request, user.id, body);
  return route.handle({ context, request, user, params, query, body, file, idempotencyKey });
}

async function readBody(spec: RouteSpec, request: Request, response: Response): Promise<void> {
  if (spec.hasRawBody) {
    await runMiddleware(parseRawBody, request, response);
  } else if (spec.body && !spec.upload) {
    const isStaffRoute = spec.access === 'faculty' || spec.access === 'admin';
    await runMiddleware(isStaffRoute ? parseStaffJsonBody : parseJsonBody, request, response);
  }
}

function parseInput<Value>(
  schema: z.ZodType<Value> | undefined,
  input: unknown,
): Value | undefined {
  const result = schema?.safeParse(input);
  if (!result?.error) {
    return result?.data;
  }
  const fieldErrors: FieldErrors = {};
  for (const issue of result.error.issues) {
    fieldErrors[issue.path.join('.')] ??= issue.message;
  }
  throw new InvalidInputError('Some details are missing or not valid', fieldErrors);
}

function readIdempotencyKey(request: Request, userId: string, body: unknown): IdempotencyKey {
  const key = request.get('Idempotency-Key') ?? '';
  parseInput(idempotencyHeadersSchema, { 'Idempotency-Key': key });
  return { userId, key, requestHash: hashText(JSON.stringify([request.path, body])) };
}

async function sendResult(spec: RouteSpec, result: unknown, response: Response): Promise<void> {
  // Public data revalidates by ETag. Personal data stays out of the phone's HTTP cache.
  response.set('Cache-Control', spec.access === 'public' ? 'no-cache' : 'no-store');
  if (spec.response) {
    response.json(spec.response.parse(result));
  } else if (spec.produces) {
    await sendFile(result, response);
  } else {
    response.status(204).end();
  }
}
