import { isAxiosError, isCancel, type AxiosError } from 'axios';
import { z } from 'zod';
import { AppError, createTimeoutError } from '../errors';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 15_000;

interface ApiClientOptions {
  apiUrl: string;
  getToken: () => string | undefined;
  onUnauthorized: () => void;
  onUnreachable: () => void;
}

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fieldErrors: z.record(z.string(), z.string()).optional(),
});

let getToken: ApiClientOptions['getToken'] = () => undefined;

export function getAuthHeaders(): { Authorization?: string } {
  const token = getToken();
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** For a file or image that is fetched outside axios. */
export function getApiUrl(path: string): string {
  return `${client.getConfig().baseURL}${path}`;
}

/** After this, every failed call of the generated client rejects with an `AppError`. */
export function configureApiClient(options: ApiClientOptions): void {
  getToken = options.getToken;
  client.setConfig({ baseURL: options.apiUrl, timeout: REQUEST_TIMEOUT_MS });
  const { request, response } = client.instance.interceptors;

  request.clear();
  request.use((config) => {
    config.headers.set(getAuthHeaders());
    return config;
  });

  response.clear();
  response.use(undefined, (error: unknown) => {
    if (!isAxiosError(error) || isCancel(error)) {
      throw error;
    }
    if (!error.response) {
      options.onUnreachable();
    } else if (isCurrentTokenRefused(error)) {
      options.onUnauthorized();
    }
    throw toAppError(error);
  });
}

// A late 401 for an earlier token must not end the session that replaced it.
function isCurrentTokenRefused(error: AxiosError): boolean {
  const { Authorization } = getAuthHeaders();
  return (
    error.response?.status === 401 &&
    Authorization !== undefined &&
    error.config?.headers.Authorization === Authorization
  );
}

function toAppError(error: AxiosError): AppError {
  const body = errorBodySchema.safeParse(error.response?.data).data;
  if (body) {
    return new AppError(body.code, body.message, body.fieldErrors);
  }
  if (error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT') {
    return createTimeoutError();
  }
  return new AppError(
    'unreachable',
    "We can't reach the server. Check your connection and try again.",
  );
}
