import axios, { isAxiosError } from 'axios';
import { createLocalError, createResponseError } from './AppError';
import type { HttpRequest } from './endpoints';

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
  try {
    const response = await axios.request<Response>({
      baseURL: serverUrl,
      method: request.method,
      url: request.url,
      params: request.query,
      data: request.body,
      headers: buildRequestHeaders(token, request.idempotencyKey),
      timeout: request.timeoutMs ?? DEFAULT_TIMEOUT_MS,
    });
    return response.data;
  } catch (error) {
    // A connection that breaks in the middle of a body is reported with the status of its headers.
    if (isAxiosError(error) && error.response && error.response.status >= 400) {
      throw createResponseError(error.response.status, error.response.data);
    }
    throw createLocalError('server_unreachable', error);
  }
}
