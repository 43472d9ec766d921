import type { Request } from 'express';
import type { Readable } from 'node:stream';
import type { z } from 'zod';
import type { Context } from '../context.ts';
import type { IdempotencyKey } from '../database/idempotency.ts';
import type { SessionUser } from '../modules/auth/sessions.ts';
import type { UploadedFile, UploadLimit } from './upload.ts';

/** `optional` is public but identifies a signed-in caller. `faculty` admits admins too. */
export type Access = 'public' | 'optional' | 'user' | 'faculty' | 'admin';

export interface RouteSpec {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI form: `/courses/{courseId}`. */
  path: string;
  /** Becomes the function name in the app's generated client. */
  operationId: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** The JSON body, or the text fields of an upload. */
  body?: z.ZodObject;
  /** Accepts multipart form data with one part named `file`. */
  upload?: UploadLimit;
  /** Leaves the body unparsed, as a Buffer in `request.body`. */
  hasRawBody?: true;
  /** Requires the Idempotency-Key header. */
  isIdempotent?: true;
  /** The JSON response. Fields that it does not list are removed. */
  response?: z.ZodType;
  /** The media types of a file response. Without this or `response`, the status is 204. */
  produces?: readonly string[];
}

export interface FileResponse {
  contentType: string;
  fileName?: string;
  content: Buffer | Readable | string;
  status?: number;
}

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

interface UserByAccess {
  public: undefined;
  optional: SessionUser | undefined;
  user: SessionUser;
  faculty: SessionUser;
  admin: SessionUser;
}

interface RouteInput<Spec extends RouteSpec> {
  context: Context;
  request: Request;
  user: UserByAccess[Spec['access']];
  params: Parsed<Spec['params']>;
  query: Parsed<Spec['query']>;
  body: Parsed<Spec['body']>;
  file: Spec['upload'] extends UploadLimit ? UploadedFile : undefined;
  idempotencyKey: Spec['isIdempotent'] extends true ? IdempotencyKey : undefined;
}

type RouteOutput<Spec extends RouteSpec> = Spec['response'] extends z.ZodType
  ? z.input<Spec['response']>
  : Spec['produces'] extends readonly string[]
    ? FileResponse
    : unknown;

export interface Route {
  spec: RouteSpec;
  /** The router builds `input` from `spec`, which is what makes the handler's types true. */
  handle(input: Record<keyof RouteInput<RouteSpec>, unknown>): Promise<unknown>;
}

/** One declaration yields the validation, the access check, the handler's types and OpenAPI. */
export function defineRoute<const Spec extends RouteSpec>(
  spec: Spec,
  handle: (input: RouteInput<Spec>) => Promise<RouteOutput<Spec>>,
): Route {
  return { spec, handle };
}
