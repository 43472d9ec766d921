import { AxiosError, type AxiosRequestConfig } from 'axios';
import MockAdapter from 'axios-mock-adapter';
import { readFileSync } from 'node:fs';
import type { ErrorBody } from '@/services/api/generated';
import { client } from '@/services/api/generated/client.gen';
import type * as sdk from '@/services/api/generated/sdk.gen';

type OperationId = keyof typeof sdk;
type ResponseBody<Id extends OperationId> = NonNullable<
  Awaited<ReturnType<(typeof sdk)[Id]>>['data']
>;

interface RecordedRequest {
  path: string;
  query: Record<string, string>;
  headers: Record<string, unknown>;
  body: unknown;
}

type Reply = [status: number, body: unknown];
type Handler = (request: RecordedRequest) => Promise<Reply>;

const openApi: { paths: Record<string, Record<string, { operationId: OperationId }>> } = JSON.parse(
  readFileSync('server/openapi.json', 'utf8'),
);

const operations = Object.entries(openApi.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, { operationId }]) => ({
    operationId,
    method,
    pattern: new RegExp(`^${path.replace(/\{\w+\}/g, '[^/]+')}$`),
  })),
);

/** The server's routes behind axios, answering with fixtures. It repeats no business rule. */
class InMemoryBackend {
  isReachable = true;
  private readonly handlers = new Map<OperationId, Handler>();
  private readonly requests = new Map<OperationId, RecordedRequest[]>();

  constructor() {
    new MockAdapter(client.instance).onAny().reply((config) => this.handleRequest(config));
  }

  reset(): void {
    this.isReachable = true;
    this.handlers.clear();
    this.requests.clear();
  }

  /** `body` may be a function of the request, and may be asynchronous. */
  setResponse<Id extends OperationId>(
    operationId: Id,
    body?: ResponseBody<Id> | ((request: RecordedRequest) => Promise<ResponseBody<Id>>),
  ): void {
    this.handlers.set(operationId, async (request) => [
      200,
      body instanceof Function ? await body(request) : body,
    ]);
  }

  setDefaultResponse<Id extends OperationId>(operationId: Id, body: ResponseBody<Id>): void {
    if (!this.handlers.has(operationId)) {
      this.setResponse(operationId, body);
    }
  }

  setError(operationId: OperationId, status: number, body: ErrorBody): void {
    this.handlers.set(operationId, async () => [status, body]);
  }

  /** The request is received, but no response comes within the client's timeout. */
  setTimeout(operationId: OperationId): void {
    this.handlers.set(operationId, async () => {
      await new Promise((resolve) => setTimeout(resolve, client.getConfig().timeout));
      throw new AxiosError('timeout', AxiosError.ECONNABORTED);
    });
  }

  getRequests(operationId: OperationId): RecordedRequest[] {
    return this.requests.get(operationId) ?? [];
  }

  private async handleRequest(config: AxiosRequestConfig): Promise<Reply> {
    if (!this.isReachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }
    const { pathname: path, searchParams } = new URL(config.url ?? '');
    const operation = operations.find(
      ({ method, pattern }) => method === config.method && pattern.test(path),
    );
    if (!operation) {
      throw new Error(`openapi.json has no route for ${config.method} ${path}`);
    }

    const { operationId } = operation;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = {
      path,
      query: Object.fromEntries(searchParams),
      headers: { ...config.headers },
      body,
    };
    this.requests.set(operationId, [...this.getRequests(operationId), request]);
    const handler = this.handlers.get(operationId);
    return handler
      ? handler(request)
      : [501, { code: 'no_fixture', message: `No response is set for ${operationId}` }];
  }
}

export const backend = new InMemoryBackend();
