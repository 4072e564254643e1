import axios from 'axios';
import { AppError, createLocalError } from './AppError';
import type { HttpRequest } from './endpoints';
import type { ErrorBody } from './schema';

const DEFAULT_TIMEOUT_MS = 20_000;

/** Returns `serverUrl` without a trailing slash. Throws unless it uses the https scheme. */
export function parseServerUrl(serverUrl: string): string {
  if (!/^https:\/\/[^/\s]+/.test(serverUrl)) {
    throw createLocalError(
      'https_required',
      new Error(`serverUrl must use the https scheme; received ${serverUrl}`),
    );
  }
  return serverUrl.replace(/\/+$/, '');
}

export function buildRequestHeaders(token: string | null, idempotencyKey?: string): Record<string, string> {
  return {
    ...(token && { Authorization: `Bearer ${token}` }),
    ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
  };
}

/** Rejects only with an `AppError`. */
export async function sendHttpRequest<Response>(
  serverUrl: string,
  token: string | null,
  request: HttpRequest<Response>,
): Promise<Response> {
  const { status, data } = await axios
    .request<string>({
      baseURL: serverUrl,
      method: request.method,
      url: request.url,
      params: request.query,
      data: request.body,
      headers: buildRequestHeaders(token, request.idempotencyKey),
      timeout: request.timeoutMs ?? DEFAULT_TIMEOUT_MS,
      responseType: 'text',
      validateStatus: null,
    })
    .catch((error: unknown) => {
      throw createLocalError('server_unreachable', error);
    });
  return parseResponse(status, data) as Response;
}

/** Returns the JSON value of a successful response, and throws an `AppError` for any other. */
export function parseResponse(status: number, body: string): unknown {
  const data = parseJsonObject(body);
  if (status === 204 || (data && status < 300)) {
    return data;
  }
  if (data && isErrorBody(data)) {
    throw new AppError(data, status);
  }
  // A proxy produced this response, so only its size limit counts as a refusal.
  throw status === 413
    ? new AppError(createLocalError('payload_too_large').body, status)
    : createLocalError('server_unreachable', new Error(`Received status ${status} without an API body`));
}

function parseJsonObject(text: string): object | null {
  try {
    const value: unknown = JSON.parse(text);
    return typeof value === 'object' ? value : null;
  } catch {
    return null;
  }
}

function isErrorBody(data: object): data is ErrorBody {
  return 'code' in data && 'message' in data;
}
